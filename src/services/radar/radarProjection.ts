import type { GeoBounds, GeoPoint } from '../../types/geo';

/** Slovenia with a margin in which approaching precipitation is visible. */
const RADAR_VIEW_BOUNDS: GeoBounds = { south: 45.15, west: 12.95, north: 47.15, east: 16.85 };

/** Width over height, at which a kilometre has the same length on both axes at 46.15° N. */
export const RADAR_VIEW_ASPECT_RATIO = 1.35;

interface Size {
  width: number;
  height: number;
}

/** The projection of the frames: linear in latitude and longitude, with the origin at the top left. */
export function projectPoint(
  { lat, lon }: GeoPoint,
  { width, height }: Size,
  { south, west, north, east }: GeoBounds = RADAR_VIEW_BOUNDS,
): { x: number; y: number } {
  return {
    x: ((lon - west) / (east - west)) * width,
    y: ((north - lat) / (north - south)) * height,
  };
}

/** The rectangle of a frame within a view of `viewSize`. */
export function projectBounds(
  { south, west, north, east }: GeoBounds,
  viewSize: Size,
): Size & { left: number; top: number } {
  const topLeft = projectPoint({ lat: north, lon: west }, viewSize);
  const bottomRight = projectPoint({ lat: south, lon: east }, viewSize);
  return {
    left: topLeft.x,
    top: topLeft.y,
    width: bottomRight.x - topLeft.x,
    height: bottomRight.y - topLeft.y,
  };
}
