/** A WGS84 position in decimal degrees. */
export interface GeoPoint {
  lat: number;
  lon: number;
}

/** A D48/GK (EPSG:3912) position in metres. Surveyors call the easting Y and the northing X. */
export interface GkPoint {
  gkE: number;
  gkN: number;
}

export interface GeoBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface LocationFix extends GeoPoint {
  accuracyMeters: number;
  timestampMs: number;
}

export const COORDINATE_FORMATS = ['wgs', 'gk', 'mapLink'] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];
