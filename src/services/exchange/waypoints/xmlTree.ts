import { Parser } from 'htmlparser2';
import { ImportRefusal } from '../import/importErrors';
import { MAX_ROW_COUNT, MAX_XML_DEPTH, MAX_XML_ELEMENT_COUNT } from '../limits';
import type { ReportProgress } from '../progress';

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Partial<Record<string, string>>;
  text: string;
  children: XmlElement[];
}

const CHUNK_LENGTH = 64 * 1024;
const ROW_ELEMENTS = ['wpt', 'trk', 'rte', 'Placemark', 'GroundOverlay', 'NetworkLink'];
/** The vertices of tracks, which can be most of a file and are never read. */
const DISCARDED_ELEMENTS = ['trkpt', 'rtept', 'coord'];

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find(child => child.name === name);
}

/** The trimmed text of the element at `path`, or an empty string. */
export function getChildText(element: XmlElement, ...path: string[]): string {
  return path.reduce<XmlElement | undefined>(findChild, element)?.text.trim() ?? '';
}

export function findDescendants(element: XmlElement, name: string): XmlElement[] {
  return element.children.flatMap(child =>
    child.name === name ? child : findDescendants(child, name),
  );
}

/** Parses GPX or KML. `rowElements` holds its waypoints, tracks and placemarks in file order. */
export async function parseXmlTree(
  xml: string,
  reportProgress: ReportProgress,
): Promise<{ root: XmlElement; rowElements: XmlElement[] }> {
  const document: XmlElement = { name: '', attributes: {}, text: '', children: [] };
  const openElements = [document];
  const rowElements: XmlElement[] = [];
  let elementCount = 0;

  function openElement(qualifiedName: string, attributes: XmlElement['attributes']): void {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    const element = { name, attributes, text: '', children: [] };
    elementCount += 1;
    if (elementCount === 1 && name !== 'gpx' && name !== 'kml') {
      throw new ImportRefusal('unknownFormat');
    }
    if (elementCount > MAX_XML_ELEMENT_COUNT || openElements.length > MAX_XML_DEPTH) {
      throw new ImportRefusal('tooComplex');
    }
    if (ROW_ELEMENTS.includes(name) && rowElements.push(element) > MAX_ROW_COUNT) {
      throw new ImportRefusal('tooManyRows');
    }
    if (!DISCARDED_ELEMENTS.includes(name)) {
      openElements[openElements.length - 1].children.push(element);
    }
    openElements.push(element);
  }

  const parser = new Parser(
    {
      onopentag: openElement,
      ontext: text => (openElements[openElements.length - 1].text += text),
      onclosetag: () => openElements.pop(),
    },
    { xmlMode: true },
  );
  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    await reportProgress(offset / xml.length);
    parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
  }
  if (openElements.length !== 1 || document.children.length === 0) {
    throw new ImportRefusal('damagedFile');
  }
  return { root: document.children[0], rowElements };
}
