import type { GeoPoint } from '../../types/geo';

/** A position in the XYZ grid of zoom level `z`. Whole numbers identify a tile. */
export interface Tile {
  x: number;
  y: number;
  z: number;
}

/** The highest zoom level of stored tiles. One pixel covers 0.83 m in Slovenia. */
export const MAX_STORED_ZOOM = 17;

const WORLD_SIZE_METERS = 2 * Math.PI * 6_378_137;

/** The result has fractional `x` and `y`. */
export function projectToGrid({ lat, lon }: GeoPoint, z: number): Tile {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lon / 360 + 0.5) * 2 ** z, y: (0.5 - mercatorY / (2 * Math.PI)) * 2 ** z, z };
}

export function unprojectFromGrid({ x, y, z }: Tile): GeoPoint {
  const mercatorY = (0.5 - y / 2 ** z) * 2 * Math.PI;
  return { lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI, lon: (x / 2 ** z - 0.5) * 360 };
}

export function getTileAtPoint(point: GeoPoint, z: number): Tile {
  const { x, y } = projectToGrid(point, z);
  return { x: Math.floor(x), y: Math.floor(y), z };
}

export function getTileCorners({ x, y, z }: Tile): GeoPoint[] {
  return [x, x + 1].flatMap(cornerX =>
    [y, y + 1].map(cornerY => unprojectFromGrid({ x: cornerX, y: cornerY, z })),
  );
}

/** In EPSG:3857 metres. */
export function getTileExtent({
  x,
  y,
  z,
}: Tile): [minX: number, minY: number, maxX: number, maxY: number] {
  const convertToMeters = (index: number): number => (index / 2 ** z - 0.5) * WORLD_SIZE_METERS;
  return [convertToMeters(x), -convertToMeters(y + 1), convertToMeters(x + 1), -convertToMeters(y)];
}
