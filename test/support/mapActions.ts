import { act, screen } from '@testing-library/react-native';
import type { MapCamera, MapHandle, MapViewport, MapViewProps } from '../../src/platform/map';
import type { GeoPoint } from '../../src/types/geo';
import { flushUpdates, openTab } from './renderApp';

/** The current props and viewport of the visible `FakeMapView`. */
export function getMapState(): MapViewProps & MapHandle & { viewport: MapViewport } {
  return screen.getByTestId('map').props.mapState;
}

async function runMapAction(action: () => void) {
  await screen.findByTestId('map');
  await act(async () => action());
  await flushUpdates();
}

export function moveMap(camera: MapCamera) {
  return runMapAction(() => getMapState().moveCamera(camera));
}

export function pressMap(point: GeoPoint) {
  return runMapAction(() => getMapState().onPress(point));
}

export function longPressMap(point: GeoPoint) {
  return runMapAction(() => getMapState().onLongPress(point));
}

export async function openMapTab(camera?: MapCamera) {
  await openTab('Map');
  await runMapAction(() => camera && getMapState().moveCamera(camera));
}
