import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { NativeMapView } from '../../src/platform/native/map/NativeMapView';
import type { FakePlatform } from '../fakes/createFakePlatform';
import { fakeReactNativeMaps, setNativeViewport } from '../fakes/fakeReactNativeMaps';
import { buildViewport } from './buildViewport';
import { openTab, renderApp, updateDevice } from './renderApp';

jest.mock('react-native-maps', () => require('../fakes/fakeReactNativeMaps').fakeReactNativeMaps);

const { Circle, Marker, Polygon } = fakeReactNativeMaps;

/** Opens the Map tab on the phone's adapter and counts the renders that `updateCount` fixes cause. */
export async function countGpsRenders(platform: FakePlatform, updateCount: number) {
  const { position } = platform.device.getState();
  platform.device.updateState({ permissions: { location: 'granted' } });
  await renderApp({ ...platform, MapView: NativeMapView });
  await openTab('Map');
  setNativeViewport(buildViewport({ center: position, zoom: 11 }));
  await fireEventAsync(await screen.findByTestId('MapView'), 'mapReady');
  await screen.findByTestId('Circle');
  await screen.findAllByLabelText(/^\d+ entries$/);
  const polygonCount = (await screen.findAllByTestId('Polygon')).length;
  // Each new marker renders once more when its tracking ends.
  await waitFor(() =>
    expect(screen.getAllByTestId('Marker').some(marker => marker.props.tracksViewChanges)).toBe(
      false,
    ),
  );

  [Circle, Marker, Polygon].forEach(component => component.mockClear());
  for (let stepCount = 1; stepCount <= updateCount; stepCount += 1) {
    await updateDevice(platform, {
      position: { ...position, lon: position.lon + stepCount * 0.01 },
    });
  }
  return {
    polygonCount,
    markerCount: screen.getAllByTestId('Marker').length,
    circleRenderCount: Circle.mock.calls.length,
    polygonRenderCount: Polygon.mock.calls.length,
    entryMarkerRenderCount: Marker.mock.calls.filter(
      ([props]) => props.identifier !== 'ownPosition',
    ).length,
  };
}
