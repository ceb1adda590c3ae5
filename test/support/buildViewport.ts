import type { MapCamera, MapViewport } from '../../src/platform/map';
import { getDegreesPerPoint } from '../../src/services/map/mapCamera';

/** The viewport of a map of `size` points; the default is the map of a 390×844 phone. */
export function buildViewport(
  { center, zoom }: MapCamera,
  size = { width: 390, height: 720 },
): MapViewport {
  const scale = getDegreesPerPoint(zoom, center.lat);
  const latRadius = (scale.lat * size.height) / 2;
  const lonRadius = (scale.lon * size.width) / 2;
  const bounds = {
    south: center.lat - latRadius,
    west: center.lon - lonRadius,
    north: center.lat + latRadius,
    east: center.lon + lonRadius,
  };
  return { center: { lat: center.lat, lon: center.lon }, zoom, bounds };
}
