import type { CoordinateFormat, GeoPoint } from '../../types/geo';
import { convertWgsToGk } from './gkConversion';

/** Six decimals of a degree and one of a metre keep all three forms within 1 m of each other. */
export const DEGREE_DECIMALS = 6;
export const GK_DECIMALS = 1;

export function formatWgs({ lat, lon }: GeoPoint, separator = ', '): string {
  return `${lat.toFixed(DEGREE_DECIMALS)}${separator}${lon.toFixed(DEGREE_DECIMALS)}`;
}

export function formatMapLink(point: GeoPoint): string {
  return `https://www.google.com/maps?q=${formatWgs(point, ',')}`;
}

function formatGk(point: GeoPoint): string | null {
  const gkPoint = convertWgsToGk(point);
  return gkPoint && `Y ${gkPoint.gkE.toFixed(GK_DECIMALS)} X ${gkPoint.gkN.toFixed(GK_DECIMALS)}`;
}

/** Returns null for `gk` outside the D48/GK range. */
export function formatCoordinates(point: GeoPoint, format: CoordinateFormat): string | null {
  return { wgs: formatWgs, gk: formatGk, mapLink: formatMapLink }[format](point);
}

/** For the screen: a link has no scheme, and WGS84 replaces `gk` outside the D48/GK range. */
export function formatDisplayedCoordinates(point: GeoPoint, format: CoordinateFormat): string {
  return (formatCoordinates(point, format) ?? formatWgs(point))
    .replace('https://www.', '')
    .replace(/([XY]) /g, '$1\u00a0');
}
