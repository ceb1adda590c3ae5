import { LEVEL_TOLERANCES_METERS } from '../../platform/groundData';
import type { MapViewport } from '../../platform/map';
import type { BoundaryShape } from '../../types/ground';
import type { RegionCollection } from './regionCollection';

export type ShapeViewport = Pick<MapViewport, 'bounds' | 'zoom'>;

const MAX_VERTEX_COUNT = 12_000;
const MIN_GROUND_ZOOM = 9;
/** At the latitude of Slovenia. */
const METERS_PER_POINT_AT_ZOOM_0 = 108_700;
const MAX_DEVIATION_POINTS = 1.5;

/** The coarsest level that looks exact at `zoom`, or a coarser one if that exceeds the limit. */
function selectLevelIndex(
  { regions }: RegionCollection,
  regionIndexes: readonly number[],
  zoom: number,
): number {
  const maxDeviationMeters = (MAX_DEVIATION_POINTS * METERS_PER_POINT_AT_ZOOM_0) / 2 ** zoom;
  const countVertices = (levelIndex: number): number =>
    regionIndexes.reduce((sum, index) => sum + regions[index].vertexCounts[levelIndex], 0);

  let levelIndex = 0;
  while (
    levelIndex + 1 < LEVEL_TOLERANCES_METERS.length &&
    (LEVEL_TOLERANCES_METERS[levelIndex + 1] <= maxDeviationMeters ||
      countVertices(levelIndex) > MAX_VERTEX_COUNT)
  ) {
    levelIndex += 1;
  }
  return levelIndex;
}

/** All shapes of one result have the same level of detail, so that shared edges coincide. */
export function createViewportShapeSelector(
  grounds: RegionCollection,
  districts: RegionCollection,
): (viewport: ShapeViewport) => readonly BoundaryShape[] {
  let currentShapes: readonly BoundaryShape[] = [];
  return ({ bounds, zoom }) => {
    const collection = zoom < MIN_GROUND_ZOOM ? districts : grounds;
    const regionIndexes = collection.findRegionIndexes(bounds).sort((left, right) => left - right);
    const levelIndex = selectLevelIndex(collection, regionIndexes, zoom);
    const shapes = regionIndexes.map(index => collection.getShape(index, levelIndex));
    if (
      shapes.length !== currentShapes.length ||
      shapes.some((shape, index) => shape !== currentShapes[index])
    ) {
      currentShapes = shapes;
    }
    return currentShapes;
  };
}
