import type { GeoPoint, LocationFix } from '../../types/geo';
import { parseDecimal } from '../common/parseDecimal';
import { isWithinBounds, SLOVENIA_BOUNDS } from '../coordinates/coordinateRanges';
import { DEGREE_DECIMALS, GK_DECIMALS } from '../coordinates/formatCoordinates';
import { convertWgsToGk } from '../coordinates/gkConversion';
import { measurePath } from '../coordinates/measurePath';
import {
  checkCoordinateRanges,
  convertPairToPoint,
  parseGkMeters,
} from '../coordinates/parseCoordinateInput';
import { parseCoordinatePair, type CoordinatePair } from '../coordinates/parseCoordinatePair';
import type { LocationInput, Position } from './entryForm';

/** A map reports its centre rounded to a pixel, which is up to this far at the picker's zoom. */
const MAP_ROUNDING_METERS = 2;

/** The contents of the two coordinate fields. */
export function getCoordinateTexts({ texts, position, system }: LocationInput): [string, string] {
  if (texts) {
    return texts;
  }
  if (position && system === 'wgs') {
    return [position.lat.toFixed(DEGREE_DECIMALS), position.lon.toFixed(DEGREE_DECIMALS)];
  }
  const gkPoint = position && convertWgsToGk(position);
  return gkPoint ? [gkPoint.gkE.toFixed(GK_DECIMALS), gkPoint.gkN.toFixed(GK_DECIMALS)] : ['', ''];
}

export function setCoordinateText(
  location: LocationInput,
  axisIndex: number,
  text: string,
): LocationInput {
  const [first, second] = getCoordinateTexts(location);
  return {
    ...location,
    isAutomatic: false,
    texts: axisIndex === 0 ? [text, second] : [first, text],
  };
}

/** Distributes a pair or map link that one field contains over both fields. */
export function splitPastedPair(location: LocationInput): LocationInput {
  const pair = location.texts?.map(parseCoordinatePair).find(Boolean);
  return pair
    ? { ...location, system: pair.system, texts: [String(pair.values[0]), String(pair.values[1])] }
    : location;
}

function parseTypedPair(location: LocationInput): CoordinatePair {
  const splitLocation = splitPastedPair(location);
  const { system } = splitLocation;
  const [first, second] = getCoordinateTexts(splitLocation).map(
    system === 'gk' ? parseGkMeters : parseDecimal,
  );
  return { system, values: [first ?? NaN, second ?? NaN] };
}

/** Returns null while there is no position or the typed coordinates are invalid. */
export function resolvePosition(location: LocationInput): Position | null {
  return location.texts ? convertPairToPoint(parseTypedPair(location)) : location.position;
}

/** Whether each of the two fields is valid. Fields that the user has not typed in are. */
export function checkCoordinateTexts(location: LocationInput): [boolean, boolean] {
  return location.texts ? checkCoordinateRanges(parseTypedPair(location)) : [true, true];
}

/** Converts valid coordinates. Invalid text stays, because it may be meant for the new system. */
export function setCoordinateSystem(
  location: LocationInput,
  system: LocationInput['system'],
): LocationInput {
  const position = resolvePosition(location);
  return position ? { ...location, system, position, texts: null } : { ...location, system };
}

function isInSlovenia(location: LocationInput): boolean {
  const position = resolvePosition(location);
  return position !== null && isWithinBounds(position, SLOVENIA_BOUNDS);
}

/** The input with its values exchanged, or null unless that moves the position into Slovenia. */
export function findSwappedLocation(location: LocationInput): LocationInput | null {
  const splitLocation = splitPastedPair(location);
  const [first, second] = getCoordinateTexts(splitLocation);
  const swappedLocation: LocationInput = {
    ...splitLocation,
    isAutomatic: false,
    texts: [second, first],
  };
  return !isInSlovenia(location) && isInSlovenia(swappedLocation) ? swappedLocation : null;
}

export function applyFix(
  location: LocationInput,
  { lat, lon, accuracyMeters }: LocationFix,
): LocationInput {
  return { ...location, position: { lat, lon, accuracyMeters }, texts: null };
}

/** Confirming a map that was not moved keeps the position and its accuracy. */
export function applyMapPoint(location: LocationInput, { lat, lon }: GeoPoint): LocationInput {
  const position = resolvePosition(location);
  return position && measurePath(position, { lat, lon }).distanceMeters < MAP_ROUNDING_METERS
    ? location
    : { ...location, position: { lat, lon }, isAutomatic: false, texts: null };
}

/** A later fix may make a position more accurate, but must not follow a user who walks away. */
export function isRefinement(fix: LocationFix, position: Position): boolean {
  const { accuracyMeters = 0 } = position;
  return (
    fix.accuracyMeters < accuracyMeters &&
    measurePath(position, fix).distanceMeters <= accuracyMeters + fix.accuracyMeters
  );
}
