import type { GeoBounds, GeoPoint } from './geo';

export interface HuntingGround {
  groundCode: string;
  name: string;
  district: string;
  areaHectares: number;
  bounds: GeoBounds;
  /** The interior point farthest from the boundary. */
  labelPoint: GeoPoint;
}

/** Rings are open: the first vertex is not repeated at the end. */
export interface BoundaryPolygon {
  /** Unique among all grounds and districts, and the same at every level of detail. */
  id: string;
  outerRing: readonly GeoPoint[];
  holes: readonly (readonly GeoPoint[])[];
}

/** The outline of a ground or a district at one level of detail. */
export interface BoundaryShape {
  kind: 'ground' | 'district';
  code: string;
  name: string;
  labelPoint: GeoPoint;
  polygons: readonly BoundaryPolygon[];
}

export interface GroundPosition {
  /** The ground that contains the reported coordinates. Uncertain when `isNearBoundary`. */
  ground: HuntingGround | null;
  /** To the boundary of `ground` or, without one, to the nearest ground. */
  boundaryDistanceMeters: number;
  /** True when the real position may be on either side of the boundary. */
  isNearBoundary: boolean;
  /** Every ground in which the real position may be, in the order of their codes. */
  nearbyGrounds: readonly HuntingGround[];
}
