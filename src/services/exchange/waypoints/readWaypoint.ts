import { RowRejection } from '../import/importErrors';
import { joinLines } from '../text';
import { convertHtmlToText } from './convertHtmlToText';
import { findChild, findDescendants, getChildText, type XmlElement } from './xmlTree';

/** The text of a GPX waypoint or KML placemark. An absent value is an empty string. */
export interface Waypoint {
  name: string;
  description: string;
  time: string;
  lat: string;
  lon: string;
  /** The type, species and details by entry field name. */
  properties: Map<string | undefined, string>;
}

function readGpxWaypoint(element: XmlElement): Waypoint {
  const name = getChildText(element, 'name');
  const description = getChildText(element, 'desc');
  const comment = getChildText(element, 'cmt');
  const extensions = findChild(element, 'extensions')?.children ?? [];
  return {
    name,
    // GPS receivers repeat the name or the description as the comment.
    description: joinLines([description, comment !== description && comment !== name && comment]),
    time: getChildText(element, 'time'),
    lat: element.attributes.lat ?? '',
    lon: element.attributes.lon ?? '',
    properties: new Map([
      ...extensions.map(extension => [extension.name, extension.text.trim()] as const),
      ['type', getChildText(element, 'type')],
    ]),
  };
}

function readKmlPlacemark(element: XmlElement, point: XmlElement): Waypoint {
  const coordinates = getChildText(point, 'coordinates');
  const [lon, lat = '', ...altitudes] = coordinates.split(',');
  if (altitudes.length > 1) {
    throw new RowRejection('invalidValue', 'coordinates', coordinates);
  }
  const data = findChild(element, 'ExtendedData')?.children ?? [];
  return {
    name: getChildText(element, 'name'),
    description: convertHtmlToText(getChildText(element, 'description')),
    time: getChildText(element, 'TimeStamp', 'when') || getChildText(element, 'TimeSpan', 'begin'),
    lat,
    lon,
    properties: new Map(data.map(item => [item.attributes.name, getChildText(item, 'value')])),
  };
}

/** Throws a `RowRejection` for anything but a single point. */
export function readWaypoint(element: XmlElement): Waypoint {
  if (element.name === 'wpt') {
    return readGpxWaypoint(element);
  }
  const points = findDescendants(element, 'Point');
  if (points.length === 1) {
    return readKmlPlacemark(element, points[0]);
  }
  if (findDescendants(element, 'LinearRing').length > 0 || findChild(element, 'Polygon')) {
    throw new RowRejection('polygon');
  }
  const isTrack =
    ['trk', 'rte'].includes(element.name) ||
    ['LineString', 'Track'].some(name => findDescendants(element, name).length > 0);
  throw new RowRejection(isTrack ? 'track' : 'notPoint');
}
