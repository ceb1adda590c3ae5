import CheapRuler from 'cheap-ruler';
import { SLOVENIA_BOUNDS } from '../../src/services/coordinates/coordinateRanges';
import type { Position } from './sourceGround';

/** The southern edge has the longest degree of longitude, so no distance is underestimated. */
export const ruler = new CheapRuler(SLOVENIA_BOUNDS.south, 'meters');

/** About 0.1 m. */
export const COORDINATE_PRECISION = 6;

export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 10 ** COORDINATE_PRECISION) / 10 ** COORDINATE_PRECISION;
}

export function projectToMeters([lon, lat]: Position): [number, number] {
  return [lon * ruler.kx, lat * ruler.ky];
}
