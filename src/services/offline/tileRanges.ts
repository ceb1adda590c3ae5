import type { GeoBounds, GeoPoint } from '../../types/geo';
import type { BoundaryShape } from '../../types/ground';
import { createContainmentTest, getShapeRings } from '../grounds/shapeGeometry';
import { getTileAtPoint, projectToGrid, unprojectFromGrid, type Tile } from './tileGrid';

/** Adjacent tiles in one row of the grid, with both ends included. */
export type TileRange = [y: number, minX: number, maxX: number];

/** Sorts `ranges` and joins those that overlap or touch. */
export function mergeRanges(ranges: readonly TileRange[]): TileRange[] {
  const mergedRanges: TileRange[] = [];
  for (const [y, minX, maxX] of [...ranges].sort((a, b) => a[0] - b[0] || a[1] - b[1])) {
    const lastRange = mergedRanges[mergedRanges.length - 1];
    if (lastRange?.[0] === y && minX <= lastRange[2] + 1) {
      lastRange[2] = Math.max(lastRange[2], maxX);
    } else {
      mergedRanges.push([y, minX, maxX]);
    }
  }
  return mergedRanges;
}

export function listRangeTiles(ranges: readonly TileRange[], z: number): Tile[] {
  return ranges.flatMap(([y, minX, maxX]) =>
    Array.from({ length: maxX - minX + 1 }, (_, offset) => ({ x: minX + offset, y, z })),
  );
}

export function getBoundsRanges({ south, west, north, east }: GeoBounds, z: number): TileRange[] {
  const min = getTileAtPoint({ lat: north, lon: west }, z);
  const max = getTileAtPoint({ lat: south, lon: east }, z);
  return Array.from({ length: max.y - min.y + 1 }, (_, offset) => [min.y + offset, min.x, max.x]);
}

export function clipRanges(
  ranges: readonly TileRange[],
  bounds: GeoBounds,
  z: number,
): TileRange[] {
  const min = getTileAtPoint({ lat: bounds.north, lon: bounds.west }, z);
  const max = getTileAtPoint({ lat: bounds.south, lon: bounds.east }, z);
  return ranges
    .map(([y, minX, maxX]): TileRange => [y, Math.max(minX, min.x), Math.min(maxX, max.x)])
    .filter(([y, minX, maxX]) => min.y <= y && y <= max.y && minX <= maxX);
}

/** Samples each edge twice per tile, so it may omit a tile of which an edge cuts only a corner. */
function getRingRanges(ring: readonly GeoPoint[], z: number): TileRange[] {
  const positions = ring.map(point => projectToGrid(point, z));
  return positions.flatMap((start, index) => {
    const end = positions[(index + 1) % positions.length];
    const sampleCount = Math.ceil(2 * Math.hypot(end.x - start.x, end.y - start.y));
    return Array.from({ length: sampleCount }, (_, sampleIndex): TileRange => {
      const fraction = sampleIndex / sampleCount;
      const x = Math.floor(start.x + (end.x - start.x) * fraction);
      return [Math.floor(start.y + (end.y - start.y) * fraction), x, x];
    });
  });
}

/** The tiles on the boundary of `shape`, and the gaps between them that lie inside it. */
export function getShapeRanges(shape: BoundaryShape, z: number): TileRange[] {
  const rings = getShapeRings(shape);
  const containsPoint = createContainmentTest(rings);
  const boundaryRanges = mergeRanges(rings.flatMap(ring => getRingRanges(ring, z)));
  return mergeRanges(
    boundaryRanges.map(([y, minX, maxX], index) => {
      const [nextY, nextMinX] = boundaryRanges[index + 1] ?? [];
      const isGapInside =
        nextY === y &&
        containsPoint(unprojectFromGrid({ x: (maxX + 1 + nextMinX) / 2, y: y + 0.5, z }));
      return [y, minX, isGapInside ? nextMinX : maxX];
    }),
  );
}
