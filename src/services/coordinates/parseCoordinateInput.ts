import type { GeoPoint } from '../../types/geo';
import { hasAmbiguousSeparator, parseDecimal } from '../common/parseDecimal';
import { isValidGkEasting, isValidGkNorthing } from './coordinateRanges';
import { convertGkToWgs } from './gkConversion';
import { parseCoordinatePair, type CoordinatePair } from './parseCoordinatePair';

/** "86.741" groups thousands: a northing of 86 m would be far south of Slovenia. */
export function parseGkMeters(text: string): number | null {
  return parseDecimal(hasAmbiguousSeparator(text) ? text.replace(/[.,]/, '') : text);
}

/** Whether each value of the pair is within the range of its axis. NaN is not. */
export function checkCoordinateRanges({
  system,
  values: [first, second],
}: CoordinatePair): [boolean, boolean] {
  return system === 'wgs'
    ? [Math.abs(first) <= 90, Math.abs(second) <= 180]
    : [isValidGkEasting(first), isValidGkNorthing(second)];
}

/** Returns null when a value is out of range. */
export function convertPairToPoint(pair: CoordinatePair): GeoPoint | null {
  if (checkCoordinateRanges(pair).includes(false)) {
    return null;
  }
  const [first, second] = pair.values;
  return pair.system === 'wgs'
    ? { lat: first, lon: second }
    : convertGkToWgs({ gkE: first, gkN: second });
}

/** Parses a WGS84 pair, a D48/GK pair or a map link. Returns null for any other text. */
export function parseCoordinateInput(text: string): GeoPoint | null {
  const pair = parseCoordinatePair(text);
  return pair && convertPairToPoint(pair);
}
