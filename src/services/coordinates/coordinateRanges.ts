import type { GeoBounds, GeoPoint, GkPoint } from '../../types/geo';

export const SLOVENIA_BOUNDS: GeoBounds = { south: 45.3, west: 13.3, north: 47.0, east: 16.7 };

export function isValidGkEasting(gkE: number): boolean {
  return gkE >= 300_000 && gkE <= 700_000;
}

export function isValidGkNorthing(gkN: number): boolean {
  return gkN >= 0 && gkN <= 250_000;
}

export function isWithinGkRange({ gkE, gkN }: GkPoint): boolean {
  return isValidGkEasting(gkE) && isValidGkNorthing(gkN);
}

export function isWithinBounds({ lat, lon }: GeoPoint, bounds: GeoBounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}
