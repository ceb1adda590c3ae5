import { parseDecimal } from '../common/parseDecimal';

export const COORDINATE_SYSTEMS = ['wgs', 'gk'] as const;
export type CoordinateSystem = (typeof COORDINATE_SYSTEMS)[number];

export interface CoordinatePair {
  system: CoordinateSystem;
  /** Latitude and longitude, or easting and northing. Their ranges are not checked. */
  values: [number, number];
}

const MAX_TEXT_LENGTH = 4000;
const MIN_GK_MAGNITUDE = 1000;

const LINK_NUMBER = '(-?\\d+(?:\\.\\d+)?)';
const LINK_PAIR = `${LINK_NUMBER},[ +]?${LINK_NUMBER}`;
/** In order of priority: a link's marker comes before the centre of its viewport. */
const LINK_PATTERNS = [
  `!8m2!3d${LINK_NUMBER}!4d${LINK_NUMBER}(?!.*!8m2!3d)`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${LINK_PAIR}(?![\\d,]|\\.\\d)`,
  `[?&]mlat=${LINK_NUMBER}&mlon=${LINK_NUMBER}`,
  `/(?:search|place)/${LINK_PAIR}`,
  `\\bgeo:(?!0,0\\?)${LINK_PAIR}`,
  `(?:/@|[?&]ll=)${LINK_PAIR}`,
  `#map=\\d+/${LINK_NUMBER}/${LINK_NUMBER}`,
].map(source => new RegExp(source));

const NUMBER = '\\d+(?:[.,]\\d+)?';
const SEPARATOR = '(?:\\s*[,;/]\\s*|\\s+)';
const ANGLE = `(${NUMBER})\\s*(?:°\\s*(?:(${NUMBER})\\s*['′’]\\s*(?:(${NUMBER})\\s*(?:["″”]|'')\\s*)?)?)?`;
const HEMISPHERE_PAIR = new RegExp(`^${ANGLE}([NSJ])${SEPARATOR}${ANGLE}([EWVZ])$`);
const LABELLED_GK_PAIR = new RegExp(
  `^([XYEN])[\\s:=]*(${NUMBER})${SEPARATOR}([XYEN])[\\s:=]*(${NUMBER})$`,
);
/** A bare comma separates two values only where it cannot be a decimal comma. */
const PLAIN_PAIRS = [
  /^([^;/]+)[;/]([^;/]+)$/,
  /^(.+),\s+(.+)$/,
  /^(\S+)\s+(\S+)$/,
  /^([^,]+\.\d+),([^,]+\.\d+)$/,
  /^([^,]+,\d+),([^,]+,\d+)$/,
];

/** "46 15.123" and "46, 15" are one angle with minutes or with a stray space, not a pair. */
const WHOLE_DEGREE_PREFIX = /^\d{1,2}[.,]? /;

function parseMapLink(text: string): CoordinatePair | null {
  const link = text.replace(/%2C/gi, ',').replace(/%20|%2B/gi, ' ');
  const match = LINK_PATTERNS.map(pattern => pattern.exec(link)).find(Boolean);
  return match ? { system: 'wgs', values: [Number(match[1]), Number(match[2])] } : null;
}

function parseAngle(parts: readonly (string | undefined)[]): number | null {
  const [degrees, minutes, seconds] = parts.map(part => parseDecimal(part ?? '') ?? 0);
  return minutes < 60 && seconds <= 60 ? degrees + minutes / 60 + seconds / 3600 : null;
}

function parseHemispherePair(text: string): CoordinatePair | null {
  const match = HEMISPHERE_PAIR.exec(text.toUpperCase());
  if (!match) {
    return null;
  }
  const lat = parseAngle(match.slice(1, 4));
  const lon = parseAngle(match.slice(5, 8));
  // Beside the Slovenian V or Z, the letter S stands for "sever", which is north.
  const isSouth = match[4] === 'J' || (match[4] === 'S' && 'EW'.includes(match[8]));
  const isWest = 'WZ'.includes(match[8]);
  return lat === null || lon === null
    ? null
    : { system: 'wgs', values: [isSouth ? -lat : lat, isWest ? -lon : lon] };
}

function parseValues(texts: readonly string[]): CoordinatePair['values'] | null {
  const [first, second] = texts.map(parseDecimal);
  return first === null || second === null ? null : [first, second];
}

function parseLabelledGkPair(text: string): CoordinatePair | null {
  const match = LABELLED_GK_PAIR.exec(text.toUpperCase());
  if (!match || 'YE'.includes(match[1]) === 'YE'.includes(match[3])) {
    return null;
  }
  const values = parseValues('YE'.includes(match[1]) ? [match[2], match[4]] : [match[4], match[2]]);
  return values && { system: 'gk', values };
}

function parsePlainPair(text: string): CoordinatePair | null {
  const bareText = text.replace(/^\((.*)\)$/, '$1').replace(/°(?=[\s,;/]|$)/g, '');
  if (parseDecimal(bareText) !== null || WHOLE_DEGREE_PREFIX.test(bareText)) {
    return null;
  }
  const match = PLAIN_PAIRS.map(pattern => pattern.exec(bareText)).find(Boolean);
  const values = match && parseValues(match.slice(1));
  return values ? { system: Math.max(...values) >= MIN_GK_MAGNITUDE ? 'gk' : 'wgs', values } : null;
}

/** Parses two coordinates or a map link. A single number such as "46,0569" is never a pair. */
export function parseCoordinatePair(text: string): CoordinatePair | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const compactText = text.trim().replace(/\s+/g, ' ');
  return (
    parseMapLink(compactText) ??
    parseHemispherePair(compactText) ??
    parseLabelledGkPair(compactText) ??
    parsePlainPair(compactText)
  );
}
