import { z } from 'zod';
import {
  MAP_TILE_SIZE,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type MapCamera,
  type MapViewport,
} from '../../platform/map';
import type { GeoBounds, GeoPoint } from '../../types/geo';
import type { StoredValueDefinition } from '../storage/storedValue';

/** The share of the map's shorter side that fitted bounds take up. */
const FIT_RATIO = 0.75;
/** The highest zoom level of saved tiles. */
export const MAX_FITTING_ZOOM = 17;
/** Shows a typical ground. Further out, a fingertip covers over 500 m. */
export const GROUND_ZOOM = 13;

/** The last camera of the Map tab. The default shows all of Slovenia on a phone. */
export const STORED_MAP_CAMERA: StoredValueDefinition<MapCamera> = {
  key: 'mapCamera',
  schema: z.object({
    center: z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }),
    zoom: z.number().transform(clampZoom),
  }),
  defaultValue: { center: { lat: 46.12, lon: 14.97 }, zoom: 7.2 },
};

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_MAP_ZOOM), MAX_MAP_ZOOM);
}

/** The degrees of latitude and longitude that one screen point covers at latitude `lat`. */
export function getDegreesPerPoint(zoom: number, lat: number): GeoPoint {
  const lonDegrees = 360 / (MAP_TILE_SIZE * 2 ** zoom);
  return { lat: lonDegrees * Math.cos((lat * Math.PI) / 180), lon: lonDegrees };
}

export function getBoundsCenter({ south, west, north, east }: GeoBounds): GeoPoint {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function getScreenSize(bounds: GeoBounds, zoom: number): [width: number, height: number] {
  const scale = getDegreesPerPoint(zoom, getBoundsCenter(bounds).lat);
  return [
    Math.abs(bounds.east - bounds.west) / scale.lon,
    (bounds.north - bounds.south) / scale.lat,
  ];
}

/** The distance from `origin` to `target` in screen points, rightwards and downwards. */
export function getScreenOffset(
  origin: GeoPoint,
  target: GeoPoint,
  zoom: number,
): [x: number, y: number] {
  const scale = getDegreesPerPoint(zoom, origin.lat);
  return [(target.lon - origin.lon) / scale.lon, (origin.lat - target.lat) / scale.lat];
}

/**
 * The zoom at which `bounds` fit into a centred square, so that they stay visible when a panel
 * shortens the map. It is infinite for a single point.
 */
export function getFittingZoom(bounds: GeoBounds, viewport: MapViewport): number {
  const availableSize = Math.min(...getScreenSize(viewport.bounds, viewport.zoom)) * FIT_RATIO;
  return Math.log2(availableSize / Math.max(...getScreenSize(bounds, 0)));
}

/** True for the default camera, allowing for the map's rounding to whole pixels. */
export function isDefaultCamera({ center, zoom }: MapCamera): boolean {
  const { defaultValue } = STORED_MAP_CAMERA;
  return [
    zoom - defaultValue.zoom,
    center.lat - defaultValue.center.lat,
    center.lon - defaultValue.center.lon,
  ].every(difference => Math.abs(difference) < 0.02);
}
