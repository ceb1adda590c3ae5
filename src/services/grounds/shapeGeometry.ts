import CheapRuler from 'cheap-ruler';
import type { GeoPoint } from '../../types/geo';
import type { BoundaryShape } from '../../types/ground';

type Rings = readonly (readonly GeoPoint[])[];
export type ContainmentTest = (point: GeoPoint) => boolean;

/** Bands of about 220 m, each of which a few edges of a ground cross. */
const BANDS_PER_DEGREE = 500;

export function getShapeRings({ polygons }: BoundaryShape): Rings {
  return polygons.flatMap(({ outerRing, holes }) => [outerRing, ...holes]);
}

/**
 * Even-odd ray casting, which excludes holes. Edges are grouped by latitude band, so that a test
 * reads only the edges that the ray can cross.
 */
export function createContainmentTest(rings: Rings): ContainmentTest {
  const edgeEndsByBand = new Map<number, GeoPoint[]>();
  for (const ring of rings) {
    ring.forEach((start, index) => {
      const end = ring[(index + 1) % ring.length];
      // Both sides of a shared edge get identical operands, so a point on it has exactly one side.
      const southEnd = start.lat < end.lat ? start : end;
      const northEnd = start.lat < end.lat ? end : start;
      const lastBand = Math.floor(northEnd.lat * BANDS_PER_DEGREE);
      for (let band = Math.floor(southEnd.lat * BANDS_PER_DEGREE); band <= lastBand; band += 1) {
        const edgeEnds = edgeEndsByBand.get(band);
        if (edgeEnds) {
          edgeEnds.push(southEnd, northEnd);
        } else {
          edgeEndsByBand.set(band, [southEnd, northEnd]);
        }
      }
    });
  }

  return ({ lat, lon }) => {
    const edgeEnds = edgeEndsByBand.get(Math.floor(lat * BANDS_PER_DEGREE)) ?? [];
    let isInside = false;
    for (let index = 0; index < edgeEnds.length; index += 2) {
      const southEnd = edgeEnds[index];
      const northEnd = edgeEnds[index + 1];
      if (southEnd.lat <= lat && lat < northEnd.lat) {
        const fraction = (lat - southEnd.lat) / (northEnd.lat - southEnd.lat);
        if (lon < southEnd.lon + fraction * (northEnd.lon - southEnd.lon)) {
          isInside = !isInside;
        }
      }
    }
    return isInside;
  };
}

/** Metres from `point` to the nearest edge of `shape`, from inside or outside. */
export function measureBoundaryDistance(shape: BoundaryShape, point: GeoPoint): number {
  const ruler = new CheapRuler(point.lat, 'meters');
  const origin: [number, number] = [point.lon, point.lat];
  let distanceMeters = Infinity;
  for (const ring of getShapeRings(shape)) {
    const path = ring.map(({ lat, lon }): [number, number] => [lon, lat]);
    for (let index = 0; index < path.length; index += 1) {
      distanceMeters = Math.min(
        distanceMeters,
        ruler.pointToSegmentDistance(origin, path[index], path[(index + 1) % path.length]),
      );
    }
  }
  return distanceMeters;
}
