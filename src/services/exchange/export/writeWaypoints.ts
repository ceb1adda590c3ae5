import { escapeUTF8 } from 'entities';
import { strToU8 } from 'fflate';
import { EXCHANGED_DETAILS } from '../fileFormat';
import { mapInChunks } from '../progress';
import { replaceInvalidUnicode } from '../text';
import type { ExportContext, ExportDocument, ExportedEntry } from './exportTypes';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const PROPERTY_FIELDS = [
  'speciesId',
  ...EXCHANGED_DETAILS,
  'ground',
  'groundCode',
  'media',
] as const;
/** XML 1.0 cannot represent control characters other than tab and line breaks. */
const CONTROL_CHARACTER = /[^\t\n\r -\uffff]/g;

function formatElement(name: string, text: string): string {
  const validText = replaceInvalidUnicode(text).replace(CONTROL_CHARACTER, ' ');
  return text === '' ? '' : `<${name}>${escapeUTF8(validText)}</${name}>`;
}

/** Both formats forbid exponent notation. Nine decimals are a tenth of a millimetre. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(9).replace(/\.?0+$/, '');
}

function formatProperties(
  entry: ExportedEntry,
  formatProperty: (name: string, text: string) => string,
): string {
  return PROPERTY_FIELDS.map(field => {
    const text = String(entry[field] ?? '');
    return text && formatProperty(field, text);
  }).join('');
}

function formatGpxWaypoint(entry: ExportedEntry): string {
  return [
    `<wpt lat="${formatDegrees(entry.lat)}" lon="${formatDegrees(entry.lon)}">`,
    formatElement('time', entry.occurredAt),
    formatElement('name', entry.title),
    formatElement('desc', entry.description),
    formatElement('type', entry.type),
    '<extensions>',
    formatProperties(entry, (name, text) => formatElement(`zalaz:${name}`, text)),
    '</extensions></wpt>',
  ].join('');
}

function formatKmlData(name: string, text: string): string {
  return `<Data name="${name}">${formatElement('value', text)}</Data>`;
}

function formatKmlPlacemark(entry: ExportedEntry): string {
  return [
    '<Placemark>',
    formatElement('name', entry.title),
    // Viewers render a description as HTML, so it is escaped once for HTML and once for XML.
    formatElement('description', escapeUTF8(entry.description).replace(/\r?\n/g, '<br>')),
    `<TimeStamp>${formatElement('when', entry.occurredAt)}</TimeStamp>`,
    `<ExtendedData>${formatKmlData('type', entry.type)}`,
    `${formatProperties(entry, formatKmlData)}</ExtendedData>`,
    `<Point><coordinates>${formatDegrees(entry.lon)},${formatDegrees(entry.lat)}</coordinates></Point>`,
    '</Placemark>',
  ].join('');
}

export async function writeGpx(
  { list, entries }: ExportDocument,
  { reportProgress }: ExportContext,
): Promise<Uint8Array> {
  const lines = [
    XML_DECLARATION,
    '<gpx version="1.1" creator="Zalaz" xmlns="http://www.topografix.com/GPX/1/1" xmlns:zalaz="urn:zalaz:entry:1">',
    `<metadata>${formatElement('name', list.name)}</metadata>`,
    ...(await mapInChunks(entries, formatGpxWaypoint, reportProgress)),
    '</gpx>',
  ];
  return strToU8(lines.join('\n'));
}

export async function writeKml(
  { list, entries }: ExportDocument,
  { reportProgress }: ExportContext,
): Promise<Uint8Array> {
  const lines = [
    XML_DECLARATION,
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    formatElement('name', list.name),
    ...(await mapInChunks(entries, formatKmlPlacemark, reportProgress)),
    '</Document></kml>',
  ];
  return strToU8(lines.join('\n'));
}
