import CheapRuler from 'cheap-ruler';
import type { Wind } from '../../../contracts/weather';
import type { GeoBounds, GeoPoint } from '../../types/geo';

/** Below this speed, thermals and terrain determine the direction. */
const MIN_RELIABLE_SPEED_MPS = 1;
const SECTOR_ANGLE_DEGREES = 60;
const ARC_STEP_DEGREES = 5;
const MAX_RADIUS_METERS = 500;
const RADIUS_TO_MAP_RATIO = 0.4;

export type Downwind = { kind: 'sector'; bearingDegrees: number } | { kind: 'calm' | 'missing' };

export function getDownwind(wind: Wind | undefined): Downwind {
  if (!wind || wind.windSpeedMps === null) {
    return { kind: 'missing' };
  }
  if (wind.windSpeedMps < MIN_RELIABLE_SPEED_MPS) {
    return { kind: 'calm' };
  }
  return wind.windFromDegrees === null
    ? { kind: 'missing' }
    : { kind: 'sector', bearingDegrees: (wind.windFromDegrees + 180) % 360 };
}

/**
 * A sector with its apex at `origin`, or a circle in calm air. It shows a direction and not a range,
 * so its radius shrinks to fit a map of the size of `mapBounds` that is centred on `origin`.
 */
export function buildDownwindRing(
  { lat, lon }: GeoPoint,
  downwind: Downwind,
  { south, west, north, east }: GeoBounds,
): GeoPoint[] | null {
  const ruler = new CheapRuler(lat, 'meters');
  const mapSizeMeters = Math.min(
    ruler.distance([west, lat], [east, lat]),
    ruler.distance([lon, south], [lon, north]),
  );
  const radiusMeters = Math.min(mapSizeMeters * RADIUS_TO_MAP_RATIO, MAX_RADIUS_METERS);

  function buildArc(startDegrees: number, angleDegrees: number): GeoPoint[] {
    return Array.from({ length: angleDegrees / ARC_STEP_DEGREES + 1 }, (_, index) => {
      const bearingDegrees = startDegrees + index * ARC_STEP_DEGREES;
      const position = ruler.destination([lon, lat], radiusMeters, bearingDegrees);
      return { lat: position[1], lon: position[0] };
    });
  }

  if (downwind.kind === 'sector') {
    const startDegrees = downwind.bearingDegrees - SECTOR_ANGLE_DEGREES / 2;
    return [{ lat, lon }, ...buildArc(startDegrees, SECTOR_ANGLE_DEGREES)];
  }
  return downwind.kind === 'calm' ? buildArc(0, 360) : null;
}
