import { TILE_LAYERS } from '../../data/tileLayers';
import type { FileSystem } from '../../platform/storage';
import type { GeoBounds } from '../../types/geo';
import type { BoundaryShape } from '../../types/ground';
import { hasFreeSpace } from './tileFiles';
import { MAX_STORED_ZOOM, type Tile } from './tileGrid';
import {
  clipRanges,
  getShapeRanges,
  listRangeTiles,
  mergeRanges,
  type TileRange,
} from './tileRanges';

/** Typical for an aerial JPEG of 256 × 256 pixels. */
export const ESTIMATED_TILE_BYTES = 20_000;
export const MAX_AREA_BYTES = 150_000_000;

export interface AreaPlan {
  /** True when the ground exceeds `MAX_AREA_BYTES`, so that the plan has only its visible part. */
  isPartial: boolean;
  /** At `MAX_STORED_ZOOM`. */
  tileRanges: TileRange[];
  estimatedBytes: number;
}

export type PlanError = 'notVisible' | 'tooLarge' | 'noSpace';

/** Lists the coarsest level first. Every level has a margin of one tile around `tileRanges`. */
export function listAreaTiles(tileRanges: readonly TileRange[]): Tile[] {
  const tilesByLevel: Tile[][] = [];
  for (let z = TILE_LAYERS.orthophoto.minZoom; z <= MAX_STORED_ZOOM; z += 1) {
    const paddedRanges = tileRanges.flatMap(range => {
      const [y, minX, maxX] = range.map(index => Math.floor(index / 2 ** (MAX_STORED_ZOOM - z)));
      return [y - 1, y, y + 1].map((rowY): TileRange => [rowY, minX - 1, maxX + 1]);
    });
    tilesByLevel.push(listRangeTiles(mergeRanges(paddedRanges), z));
  }
  return tilesByLevel.flat();
}

function buildPlan(tileRanges: TileRange[], isPartial: boolean): AreaPlan {
  const estimatedBytes = listAreaTiles(tileRanges).length * ESTIMATED_TILE_BYTES;
  return { isPartial, tileRanges, estimatedBytes: Math.ceil(estimatedBytes / 1e6) * 1e6 };
}

/** A partial plan may be empty, or still exceed `MAX_AREA_BYTES`. */
export function planArea(shape: BoundaryShape, visibleBounds: GeoBounds): AreaPlan {
  const groundPlan = buildPlan(getShapeRanges(shape, MAX_STORED_ZOOM), false);
  return groundPlan.estimatedBytes <= MAX_AREA_BYTES
    ? groundPlan
    : buildPlan(clipRanges(groundPlan.tileRanges, visibleBounds, MAX_STORED_ZOOM), true);
}

export async function validatePlan(
  fileSystem: FileSystem,
  { estimatedBytes }: AreaPlan,
): Promise<PlanError | null> {
  if (estimatedBytes === 0) {
    return 'notVisible';
  }
  if (estimatedBytes > MAX_AREA_BYTES) {
    return 'tooLarge';
  }
  return (await hasFreeSpace(fileSystem, estimatedBytes)) ? null : 'noSpace';
}
