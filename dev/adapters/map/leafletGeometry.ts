import type { LatLng, LatLngTuple, Map as LeafletMap } from 'leaflet';
import type { MapViewport } from '../../../src/platform/map';
import type { GeoPoint } from '../../../src/types/geo';

export function convertToLatLng({ lat, lon }: GeoPoint): LatLngTuple {
  return [lat, lon];
}

export function convertToGeoPoint(latLng: LatLng): GeoPoint {
  return { lat: latLng.lat, lon: latLng.wrap().lng };
}

export function readViewport(map: LeafletMap): MapViewport {
  const bounds = map.getBounds();
  return {
    center: convertToGeoPoint(map.getCenter()),
    zoom: map.getZoom(),
    bounds: {
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    },
  };
}
