import CheapRuler from 'cheap-ruler';
import type { GeoPoint } from '../../types/geo';
import { measurePath } from '../coordinates/measurePath';

export const MEASUREMENT_MODES = ['distance', 'area'] as const;

export interface Measurement {
  mode: (typeof MEASUREMENT_MODES)[number];
  points: readonly GeoPoint[];
}

type Edge = readonly [GeoPoint, GeoPoint];

function getRingEdges(ring: readonly GeoPoint[]): Edge[] {
  return ring.map((point, index) => [point, ring[(index + 1) % ring.length]]);
}

function getMiddleLatitude(points: readonly GeoPoint[]): number {
  const latitudes = points.map(point => point.lat);
  return (Math.min(...latitudes) + Math.max(...latitudes)) / 2;
}

export function measureLengthMeters(points: readonly GeoPoint[]): number {
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + measurePath(points[index], point).distanceMeters, 0);
}

/** True when the ends of `edge` lie on opposite sides of the line through `start` and `end`. */
function isSeparatedByLine(edge: Edge, [start, end]: Edge): boolean {
  const [firstSide, secondSide] = edge.map(
    ({ lat, lon }) =>
      (end.lon - start.lon) * (lat - start.lat) - (end.lat - start.lat) * (lon - start.lon),
  );
  return firstSide * secondSide < 0;
}

/** Rounded to whole square metres. Null when edges of `ring` cross, because its loops would cancel. */
export function measureAreaSquareMeters(ring: readonly GeoPoint[]): number | null {
  if (ring.length < 3) {
    return 0;
  }
  const edges = getRingEdges(ring);
  const hasCrossing = edges.some(edge =>
    edges.some(other => isSeparatedByLine(edge, other) && isSeparatedByLine(other, edge)),
  );
  const ruler = new CheapRuler(getMiddleLatitude(ring), 'meters');
  return hasCrossing ? null : Math.round(ruler.area([ring.map(({ lat, lon }) => [lon, lat])]));
}

/** Unlike the centroid, the result also lies inside a concave `ring`. Its area must be positive. */
export function getInteriorPoint(ring: readonly GeoPoint[]): GeoPoint {
  const lat = getMiddleLatitude(ring);
  const [west, east] = getRingEdges(ring)
    .filter(([start, end]) => start.lat > lat !== end.lat > lat)
    .map(
      ([start, end]) =>
        start.lon + ((lat - start.lat) / (end.lat - start.lat)) * (end.lon - start.lon),
    )
    .sort((left, right) => left - right);
  return { lat, lon: (west + east) / 2 };
}
