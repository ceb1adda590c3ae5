import CheapRuler from 'cheap-ruler';
import type { GeoPoint } from '../../types/geo';

export interface PathMeasurement {
  distanceMeters: number;
  /** Clockwise from north, from -180 to 180. */
  bearingDegrees: number;
}

/** Accurate to 0.1% over distances of up to 500 km. */
export function measurePath(origin: GeoPoint, target: GeoPoint): PathMeasurement {
  const ruler = new CheapRuler((origin.lat + target.lat) / 2, 'meters');
  return {
    distanceMeters: ruler.distance([origin.lon, origin.lat], [target.lon, target.lat]),
    bearingDegrees: ruler.bearing([origin.lon, origin.lat], [target.lon, target.lat]),
  };
}
