import type { GeoPoint } from '../types/geo';
import outline from './sloveniaOutlineCoordinates.json';

/** A closed ring, accurate to about 1 km. `npm run build:outline` writes the coordinates. */
export const SLOVENIA_OUTLINE: readonly GeoPoint[] = outline.latitudes.map((lat, index) => ({
  lat,
  lon: outline.longitudes[index],
}));
