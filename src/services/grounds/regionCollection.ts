import { decode } from '@mapbox/polyline';
import Flatbush from 'flatbush';
import type { EncodedRegion, GroundData } from '../../platform/groundData';
import type { GeoBounds, GeoPoint } from '../../types/geo';
import type { BoundaryShape } from '../../types/ground';

/** All grounds or all districts, with a spatial index. */
export interface RegionCollection {
  regions: readonly EncodedRegion[];
  /** Indexes of the regions whose bounding box intersects `bounds`, in no particular order. */
  findRegionIndexes(bounds: GeoBounds): number[];
  /** Decodes the shape on the first call and returns the same object afterwards. */
  getShape(regionIndex: number, levelIndex: number): BoundaryShape;
}

function decodeRing(data: GroundData, arcIndexes: number[], levelIndex: number): GeoPoint[] {
  const arcs = data.arcsByLevel[levelIndex];
  const ring: GeoPoint[] = [];
  for (const arcIndex of arcIndexes) {
    const path =
      arcIndex < 0
        ? decode(arcs[-arcIndex - 1], data.precision).reverse()
        : decode(arcs[arcIndex], data.precision);
    // The first vertex of an arc repeats the last vertex of the previous one.
    for (let index = 1; index < path.length; index += 1) {
      ring.push({ lat: path[index][0], lon: path[index][1] });
    }
  }
  return ring;
}

export function createRegionCollection(
  data: GroundData,
  kind: BoundaryShape['kind'],
): RegionCollection {
  const regions = kind === 'ground' ? data.grounds : data.districts;
  const shapesByLevel = data.arcsByLevel.map(() => new Array<BoundaryShape>(regions.length));
  const spatialIndex = new Flatbush(regions.length);
  for (const { bounds } of regions) {
    spatialIndex.add(bounds.west, bounds.south, bounds.east, bounds.north);
  }
  spatialIndex.finish();

  function decodeShape(regionIndex: number, levelIndex: number): BoundaryShape {
    const { code, name, labelPoint, polygons } = regions[regionIndex];
    return {
      kind,
      code,
      name,
      labelPoint,
      polygons: polygons.map((rings, polygonIndex) => {
        const [outerRing, ...holes] = rings.map(ring => decodeRing(data, ring, levelIndex));
        return { id: `${kind}-${code}-${polygonIndex}`, outerRing, holes };
      }),
    };
  }

  return {
    regions,
    findRegionIndexes: ({ west, south, east, north }) =>
      spatialIndex.search(west, south, east, north),
    getShape: (regionIndex, levelIndex) =>
      (shapesByLevel[levelIndex][regionIndex] ??= decodeShape(regionIndex, levelIndex)),
  };
}
