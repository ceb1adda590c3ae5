import type { Camera, LatLng } from 'react-native-maps';
import type { GeoPoint } from '../../../types/geo';
import type { MapCamera } from '../../map';

export function convertToLatLng({ lat, lon }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToGeoPoint({ latitude, longitude }: LatLng): GeoPoint {
  return { lat: latitude, lon: longitude };
}

/** Android throws when `heading` or `pitch` is missing from the initial camera. */
export function convertToNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}
