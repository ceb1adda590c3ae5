import { fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { nativeMap, setNativeViewport } from '../../../../../test/fakes/fakeReactNativeMaps';
import { buildViewport } from '../../../../../test/support/buildViewport';
import { NativeMapView } from '../NativeMapView';

jest.mock(
  'react-native-maps',
  () => require('../../../../../test/fakes/fakeReactNativeMaps').fakeReactNativeMaps,
);

const POINT = { lat: 45.9, lon: 14.9 };
const LAT_LNG = { latitude: 45.9, longitude: 14.9 };
const CAMERA = { center: POINT, zoom: 14 };
const MARKER = { id: 'hide', position: POINT, label: 'Hide', zIndex: 1, content: <View /> };
const STORED_LAYER = {
  id: 'stored',
  minZoom: 9,
  maxNativeZoom: 17,
  source: { kind: 'stored', pathTemplate: '/Application Support/{z}/{x}_{y}.jpg' },
};
const WMS_LAYER = {
  id: 'wms',
  minZoom: 9,
  maxNativeZoom: 19,
  source: { kind: 'wms', urlTemplate: 'https://tiles.test/wms?BBOX={minX},{minY},{maxX},{maxY}' },
};

function renderMap(overrides = {}) {
  const props = {
    label: 'Map',
    initialCamera: CAMERA,
    tileLayers: [],
    polygons: [],
    polylines: [],
    circles: [],
    markers: [],
    onViewportChange: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  return props;
}

function getProps(componentName) {
  return screen.getByTestId(componentName).props;
}

function emitMapEvent(eventName, nativeEvent = {}) {
  return fireEventAsync(screen.getByTestId('MapView'), eventName, { nativeEvent });
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('uses the Google provider and passes complete cameras', () => {
  const { ref } = renderMap({ ref: createRef() });
  const expectedCamera = { center: LAT_LNG, zoom: 14, heading: 0, pitch: 0 };
  expect(getProps('MapView')).toMatchObject({ provider: 'google', initialCamera: expectedCamera });
  ref.current.moveCamera(CAMERA);
  expect(nativeMap.animateCamera).toHaveBeenCalledWith(expectedCamera, expect.anything());
});

test('reads the boundaries and reports the viewport only once the map is ready', async () => {
  const { onViewportChange } = renderMap();
  await emitMapEvent('layout');
  expect(nativeMap.getMapBoundaries).not.toHaveBeenCalled();
  setNativeViewport(buildViewport(CAMERA, { width: 0, height: 0 }));
  await emitMapEvent('mapReady');
  setNativeViewport(buildViewport(CAMERA));
  await emitMapEvent('regionChangeComplete');
  expect(onViewportChange.mock.calls).toEqual([[buildViewport(CAMERA)]]);
});

test.each([
  ['press', 'onPress'],
  ['poiClick', 'onPress'],
  ['markerPress', 'onPress'],
  ['longPress', 'onLongPress'],
])('reports the %s event through %s', async (eventName, handlerName) => {
  const props = renderMap({ markers: [MARKER] });
  await emitMapEvent(eventName, { id: MARKER.id, coordinate: LAT_LNG });
  expect(props[handlerName].mock.calls).toEqual([[POINT]]);
});

test('a marker handles its own press and stops tracking view changes', async () => {
  const onMarkerPress = jest.fn();
  const { onPress } = renderMap({ markers: [{ ...MARKER, onPress: onMarkerPress }] });
  expect(getProps('Marker').tracksViewChanges).toBe(true);
  await emitMapEvent('markerPress', { id: MARKER.id });
  expect(onMarkerPress).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
  await waitFor(() => expect(getProps('Marker').tracksViewChanges).toBe(false));
});

test('converts shapes and leaves their presses to the map', () => {
  renderMap({
    polygons: [{ id: 'ground', outerRing: [POINT], holes: [[POINT]] }],
    polylines: [{ id: 'path', points: [POINT] }],
    circles: [{ id: 'accuracy', center: POINT, radiusMeters: 12 }],
  });
  const expectedPath = { coordinates: [LAT_LNG], tappable: false };
  expect(getProps('Polygon')).toMatchObject({ ...expectedPath, holes: [[LAT_LNG]] });
  expect(getProps('Polyline')).toMatchObject(expectedPath);
  expect(getProps('Circle')).toMatchObject({ center: LAT_LNG, radius: 12 });
});

test('draws tile layers in order below the polygons, stored ones from an encoded file URL', () => {
  renderMap({ tileLayers: [STORED_LAYER, WMS_LAYER] });
  expect(getProps('UrlTile').urlTemplate).toBe('file:///Application%20Support/{z}/{x}_{y}.jpg');
  expect(getProps('WMSTile').urlTemplate).toBe(WMS_LAYER.source.urlTemplate);
  expect(getProps('UrlTile').zIndex).toBeLessThan(getProps('WMSTile').zIndex);
  expect(getProps('WMSTile').zIndex).toBeLessThan(0);
});

test.each([
  ['ios', 17],
  ['android', 19],
])('with only stored tiles, %s zooms in to level %i', (os, expectedZoom) => {
  jest.replaceProperty(Platform, 'OS', os);
  renderMap({ tileLayers: [STORED_LAYER] });
  expect(getProps('MapView').maxZoomLevel).toBe(expectedZoom);
});

test.each([
  ['ios', 768, 2],
  ['android', 256, 6],
])('converts the sizes that %s takes in pixels', (os, expectedTileSize, expectedStrokeWidth) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  renderMap({
    tileLayers: [WMS_LAYER],
    circles: [{ id: 'accuracy', center: POINT, strokeWidth: 2 }],
  });
  expect(getProps('WMSTile').tileSize).toBe(expectedTileSize);
  expect(getProps('Circle').strokeWidth).toBe(expectedStrokeWidth);
});
