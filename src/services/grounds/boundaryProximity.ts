import CheapRuler from 'cheap-ruler';
import type { GeoPoint } from '../../types/geo';
import type { RegionCollection } from './regionCollection';
import { measureBoundaryDistance } from './shapeGeometry';

interface BoundaryProximity {
  nearestDistanceMeters: number;
  /** The regions whose boundary is within `radiusMeters`. */
  nearbyIndexes: number[];
}

/** Measures on the finest level, and decodes only the regions that can affect the result. */
export function measureBoundaryProximity(
  collection: RegionCollection,
  point: GeoPoint,
  radiusMeters: number,
): BoundaryProximity {
  const { kx, ky } = new CheapRuler(point.lat, 'meters');
  const boxDistances = collection.regions.map(({ bounds }) =>
    Math.hypot(
      Math.max(bounds.west - point.lon, 0, point.lon - bounds.east) * kx,
      Math.max(bounds.south - point.lat, 0, point.lat - bounds.north) * ky,
    ),
  );
  const proximity: BoundaryProximity = { nearestDistanceMeters: Infinity, nearbyIndexes: [] };

  // Visits regions by the distance of their bounding box, a lower bound of the boundary distance.
  for (let visitCount = 0; visitCount < boxDistances.length; visitCount += 1) {
    const boxDistance = Math.min(...boxDistances);
    if (boxDistance > Math.max(proximity.nearestDistanceMeters, radiusMeters)) {
      break;
    }
    const regionIndex = boxDistances.indexOf(boxDistance);
    boxDistances[regionIndex] = Infinity;
    const distanceMeters = measureBoundaryDistance(collection.getShape(regionIndex, 0), point);
    proximity.nearestDistanceMeters = Math.min(proximity.nearestDistanceMeters, distanceMeters);
    if (distanceMeters <= radiusMeters) {
      proximity.nearbyIndexes.push(regionIndex);
    }
  }
  return proximity;
}
