import type { GeoBounds, GeoPoint } from '../types/geo';

/** The maximum deviation from the source boundary at each level of detail, finest first. */
export const LEVEL_TOLERANCES_METERS = [5, 25, 100, 200, 400] as const;

/** A ground or a district. */
export interface EncodedRegion {
  code: string;
  name: string;
  bounds: GeoBounds;
  labelPoint: GeoPoint;
  /** Arc indexes by polygon and ring, outer ring first. As in TopoJSON, `~index` is reversed. */
  polygons: number[][][];
  /** By level of detail. */
  vertexCounts: number[];
}

export interface EncodedGround extends EncodedRegion {
  district: string;
  areaHectares: number;
}

/** The output of `npm run build:geodata`. */
export interface GroundData {
  /** In the order of their codes. */
  grounds: EncodedGround[];
  districts: EncodedRegion[];
  /** The number of decimal places of the coordinates in `arcsByLevel`. */
  precision: number;
  /** Encoded polylines. An arc is a stretch of boundary, stored once for both of its sides. */
  arcsByLevel: string[][];
  /** The grounds are invented, which the map then says instead of crediting a source. */
  isSample?: boolean;
}

export interface GroundDataSource {
  loadGroundData(): Promise<GroundData>;
}
