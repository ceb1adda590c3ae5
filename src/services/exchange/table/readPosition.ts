import type { GeoPoint, GkPoint } from '../../../types/geo';
import { parseDecimal } from '../../common/parseDecimal';
import {
  isWithinBounds,
  isWithinGkRange,
  SLOVENIA_BOUNDS,
} from '../../coordinates/coordinateRanges';
import { convertGkToWgs, convertWgsToGk } from '../../coordinates/gkConversion';
import { parseCoordinateInput, parseGkMeters } from '../../coordinates/parseCoordinateInput';
import { NO_GK_TEXT } from '../columns';
import { RowRejection } from '../import/importErrors';
import { readText, readValue, rejectCell, type TableRow } from './tableRow';

/** Covers degrees rounded to four decimals and the spread between D48 transformations. */
const MAX_DISAGREEMENT_METERS = 10;
/** A spreadsheet stores a typed "86.741" as a number, which is 87 km from 86741. */
const MIN_GK_METERS = 1000;

function readDegrees(row: TableRow, column: 'lat' | 'lon'): number {
  const value = readValue(row, column) ?? rejectCell(row, column, 'missingValue');
  const degrees = typeof value === 'number' ? value : parseDecimal(value.replace(/°$/, ''));
  return degrees !== null && Math.abs(degrees) <= (column === 'lat' ? 90 : 180)
    ? degrees
    : rejectCell(row, column, 'invalidValue');
}

function readWgsPoint(row: TableRow): GeoPoint | null {
  const lat = readValue(row, 'lat');
  const lon = readValue(row, 'lon');
  if (lat === undefined && lon === undefined) {
    return null;
  }
  const hasHemisphere = typeof lat === 'string' && /[NSJ]$/i.test(lat);
  return (
    (hasHemisphere && parseCoordinateInput(`${lat}; ${lon}`)) || {
      lat: readDegrees(row, 'lat'),
      lon: readDegrees(row, 'lon'),
    }
  );
}

function readMeters(row: TableRow, column: 'gkE' | 'gkN'): number {
  const value = readValue(row, column) ?? NaN;
  const meters = typeof value === 'number' ? value : (parseGkMeters(value) ?? NaN);
  return meters < MIN_GK_METERS ? NaN : meters;
}

/** The ranges of the two axes do not overlap, so exchanged columns are unambiguous. */
function readGkPoint(row: TableRow): GkPoint | undefined {
  const gkE = readMeters(row, 'gkE');
  const gkN = readMeters(row, 'gkN');
  return [
    { gkE, gkN },
    { gkE: gkN, gkN: gkE },
  ].find(isWithinGkRange);
}

function isSamePosition(point: GeoPoint, { gkE, gkN }: GkPoint): boolean {
  const converted = convertWgsToGk(point);
  return (
    converted !== null &&
    Math.hypot(converted.gkE - gkE, converted.gkN - gkN) <= MAX_DISAGREEMENT_METERS
  );
}

export function readPosition(row: TableRow): GeoPoint {
  const point = readWgsPoint(row);
  const gkPoint = readGkPoint(row);
  if (!point) {
    if (gkPoint) {
      return convertGkToWgs(gkPoint);
    }
    const hasGkValue = (readValue(row, 'gkE') ?? readValue(row, 'gkN')) !== undefined;
    throw new RowRejection(hasGkValue ? 'invalidGk' : 'missingPosition');
  }
  const isExportedAbroad =
    !gkPoint && readText(row, 'gkE') === NO_GK_TEXT && readValue(row, 'exportedDate') !== undefined;
  if (isExportedAbroad) {
    return point;
  }
  const swappedPoint = { lat: point.lon, lon: point.lat };
  if (isWithinBounds(swappedPoint, SLOVENIA_BOUNDS)) {
    if (gkPoint && isSamePosition(swappedPoint, gkPoint)) {
      return swappedPoint;
    }
    throw new RowRejection('swappedDegrees');
  }
  if (gkPoint && !isSamePosition(point, gkPoint)) {
    throw new RowRejection('conflictingPositions');
  }
  // Formulas over empty cells yield zeros.
  if (point.lat === 0 && point.lon === 0) {
    throw new RowRejection('missingPosition');
  }
  return point;
}
