/** Longitude and latitude in WGS84. */
export type Position = [number, number];

/** Closed: the last position repeats the first. */
export type Ring = Position[];

export interface SourceGround {
  code: string;
  name: string;
  districtCode: string;
  districtName: string;
  areaHectares: number;
  /** The outer ring of each polygon comes first, then its holes. */
  polygons: Ring[][];
}
