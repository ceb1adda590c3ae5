import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { getMapState, moveMap, openMapTab } from '../support/mapActions';
import { openTab, pressButton, renderApp, restartApp, updateDevice } from '../support/renderApp';

const POSITION = { lat: 45.92483, lon: 14.9012 };
const LOCATION_GRANTED = { permissions: { location: 'granted' } };

async function openMap(deviceChanges = {}) {
  const platform = await createFakePlatform(deviceChanges);
  await renderApp(platform);
  await openMapTab();
  return platform;
}

test('acceptance check 12: with location denied, "Locate me" offers the settings', async () => {
  const platform = await openMap({ permissionResponse: 'blocked' });
  await pressButton('Locate me');
  expect(await screen.findByText('Location is not allowed')).toBeVisible();
  await pressButton('Open settings');
  expect(platform.onOpenSettings).toHaveBeenCalledTimes(1);

  await updateDevice(platform, LOCATION_GRANTED);
  expect(await screen.findByText('Bukov Gaj · 9001')).toBeVisible();
});

test.each([
  ['servicesDisabled', 'Location is turned off'],
  ['noFix', 'No GPS signal'],
])('the failure %s has its own message', async (locationFailure, expectedTitle) => {
  await openMap({ locationFailure });
  await pressButton('Locate me');
  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
});

test('"Locate me" shows the accuracy circle, the ground and the boundary distance', async () => {
  const platform = await openMap();
  await pressButton('Locate me');
  expect(await screen.findByText('Boundary 1.5 km · GPS ±6 m')).toBeVisible();
  expect(getMapState().viewport).toMatchObject({ center: POSITION, zoom: 13 });
  expect(getMapState().circles).toMatchObject([{ center: POSITION, radiusMeters: 6 }]);

  await updateDevice(platform, { locationFailure: 'noFix' });
  expect(screen.queryByText(/Bukov Gaj/)).toBeNull();
  expect(getMapState().circles).toEqual([]);
});

test('claims no side within the GPS error of a boundary, and no ground outside all', async () => {
  const nearBoundary = { lat: 45.925, lon: 14.9196 };
  const platform = await openMap(LOCATION_GRANTED);
  await updateDevice(platform, { position: { ...nearBoundary, accuracyMeters: 5 } });
  expect(await screen.findByText('Boundary 31 m · GPS ±5 m')).toBeVisible();

  await updateDevice(platform, { position: { ...nearBoundary, accuracyMeters: 40 } });
  expect(screen.getByText('Near the boundary')).toBeVisible();
  expect(screen.getByText('Bukov Gaj / Črni Vrh')).toBeVisible();
  expect(screen.queryByText('Bukov Gaj · 9001')).toBeNull();

  await updateDevice(platform, { position: { lat: 45.9, lon: 14.9, accuracyMeters: 5 } });
  expect(screen.getByText('Outside hunting grounds')).toBeVisible();
});

test('the GPS runs only while the map is visible', async () => {
  const platform = await openMap(LOCATION_GRANTED);
  await screen.findByLabelText('Your position');
  await updateDevice(platform, { isForeground: false });
  expect(platform.device.getLocationWatchCount()).toBe(0);
  await updateDevice(platform, { isForeground: true });
  expect(platform.device.getLocationWatchCount()).toBe(1);
  await openTab('Seasons');
  expect(platform.device.getLocationWatchCount()).toBe(0);
});

test('the map first opens at the position, and afterwards where it was left', async () => {
  const platform = await openMap(LOCATION_GRANTED);
  await screen.findByText('Bukov Gaj · 9001');
  expect(getMapState().viewport.center).toEqual(POSITION);

  const camera = { center: { lat: 46.05, lon: 14.5 }, zoom: 12.5 };
  await openMapTab(camera);
  await restartApp(platform);
  await openMapTab();
  await screen.findByText('Bukov Gaj · 9001');
  expect(getMapState().viewport).toMatchObject(camera);
});

test('after "Locate me", the map follows a walk until it is moved away', async () => {
  const platform = await openMap();
  const walkTo = lon =>
    updateDevice(platform, { position: { ...POSITION, lon, accuracyMeters: 6 } });
  await pressButton('Locate me');
  await screen.findByText('Bukov Gaj · 9001');
  await moveMap({ center: POSITION, zoom: 17 });
  await walkTo(14.9013);
  expect(getMapState().viewport.center).toEqual(POSITION);
  await walkTo(14.905);
  expect(getMapState().viewport).toMatchObject({ center: { lon: 14.905 }, zoom: 17 });

  await moveMap({ center: POSITION, zoom: 17 });
  await walkTo(14.91);
  expect(getMapState().viewport.center).toEqual(POSITION);
});
