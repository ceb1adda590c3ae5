import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { BoundingBox, Camera, default as MapView } from 'react-native-maps';
import type { MapViewport } from '../../src/platform/map';

/** The methods of the mounted map. Until a test resolves them, they reject as before it is ready. */
export const nativeMap = {
  getCamera: jest.fn().mockRejectedValue(new Error('map view is null')),
  getMapBoundaries: jest.fn().mockRejectedValue(new Error('map view is null')),
  animateCamera: jest.fn(),
} satisfies Partial<MapView>;

export function setNativeViewport({ center, zoom, bounds }: MapViewport) {
  const camera: Camera = {
    center: { latitude: center.lat, longitude: center.lon },
    zoom,
    heading: 0,
    pitch: 0,
  };
  const corners: BoundingBox = {
    southWest: { latitude: bounds.south, longitude: bounds.west },
    northEast: { latitude: bounds.north, longitude: bounds.east },
  };
  nativeMap.getCamera.mockResolvedValue(camera);
  nativeMap.getMapBoundaries.mockResolvedValue(corners);
}

/** A mock function, so that its calls count the renders. */
function createOverlay(testID: string) {
  return jest.fn(props => <View testID={testID} {...props} />);
}

/** The module that a test gives to `jest.mock('react-native-maps')`. */
export const fakeReactNativeMaps = {
  __esModule: true,
  default: function FakeGoogleMap({ ref, ...props }) {
    useImperativeHandle(ref, () => nativeMap);
    return <View testID="MapView" {...props} />;
  },
  PROVIDER_GOOGLE: 'google',
  Circle: createOverlay('Circle'),
  Marker: createOverlay('Marker'),
  Polygon: createOverlay('Polygon'),
  Polyline: createOverlay('Polyline'),
  UrlTile: createOverlay('UrlTile'),
  WMSTile: createOverlay('WMSTile'),
};
