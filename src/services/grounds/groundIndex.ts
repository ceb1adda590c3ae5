import {
  LEVEL_TOLERANCES_METERS,
  type EncodedGround,
  type GroundData,
} from '../../platform/groundData';
import type { GeoPoint, LocationFix } from '../../types/geo';
import type { BoundaryShape, GroundPosition, HuntingGround } from '../../types/ground';
import { measureBoundaryProximity } from './boundaryProximity';
import { createRegionCollection } from './regionCollection';
import { createContainmentTest, getShapeRings, type ContainmentTest } from './shapeGeometry';
import { createViewportShapeSelector, type ShapeViewport } from './viewportShapes';

type PositionEstimate = Omit<LocationFix, 'timestampMs'>;

/** Hit tests and distances use the finest level of detail. */
export interface GroundIndex extends Pick<GroundData, 'isSample'> {
  /** In the order of their codes. */
  grounds: readonly HuntingGround[];
  findGroundAtPoint(point: GeoPoint): HuntingGround | null;
  getGroundPosition(fix: PositionEstimate): GroundPosition;
  /** At the finest level of detail. Null for an unknown `groundCode`. */
  getGroundShape(groundCode: string): BoundaryShape | null;
  /** Grounds, or districts below zoom 9. Returns the same array while its content is unchanged. */
  getViewportShapes(viewport: ShapeViewport): readonly BoundaryShape[];
}

function createHuntingGround(encodedGround: EncodedGround): HuntingGround {
  const { code, name, district, areaHectares, bounds, labelPoint } = encodedGround;
  return { groundCode: code, name, district, areaHectares, bounds, labelPoint };
}

export function createGroundIndex(data: GroundData): GroundIndex {
  if (data.grounds.length === 0) {
    throw new Error('data.grounds is empty: run `npm run build:geodata` and rebuild the app');
  }
  const grounds = data.grounds.map(createHuntingGround);
  const collection = createRegionCollection(data, 'ground');
  const containmentTests = new Array<ContainmentTest>(grounds.length);

  function findGroundAtPoint(point: GeoPoint): HuntingGround | null {
    const { lat, lon } = point;
    const groundIndex = collection
      .findRegionIndexes({ south: lat, west: lon, north: lat, east: lon })
      .find(index => {
        containmentTests[index] ??= createContainmentTest(
          getShapeRings(collection.getShape(index, 0)),
        );
        return containmentTests[index](point);
      });
    return groundIndex === undefined ? null : grounds[groundIndex];
  }

  function getGroundPosition(fix: PositionEstimate): GroundPosition {
    const ground = findGroundAtPoint(fix);
    const uncertaintyMeters = fix.accuracyMeters + LEVEL_TOLERANCES_METERS[0];
    const proximity = measureBoundaryProximity(collection, fix, uncertaintyMeters);
    return {
      ground,
      boundaryDistanceMeters: proximity.nearestDistanceMeters,
      isNearBoundary: proximity.nearbyIndexes.length > 0,
      nearbyGrounds: grounds.filter(
        (candidate, index) => candidate === ground || proximity.nearbyIndexes.includes(index),
      ),
    };
  }

  return {
    grounds,
    isSample: data.isSample,
    findGroundAtPoint,
    getGroundPosition,
    getGroundShape(groundCode) {
      const index = grounds.findIndex(ground => ground.groundCode === groundCode);
      return index < 0 ? null : collection.getShape(index, 0);
    },
    getViewportShapes: createViewportShapeSelector(
      collection,
      createRegionCollection(data, 'district'),
    ),
  };
}
