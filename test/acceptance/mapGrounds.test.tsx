import { screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { seedList } from '../support/factories';
import { getMapState, openMapTab, pressMap } from '../support/mapActions';
import { enterText, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';

const CAMERA = { center: { lat: 45.925, lon: 14.92 }, zoom: 13 };

function waitForPolygonCount(expectedCount) {
  return waitFor(() => expect(getMapState().polygons).toHaveLength(expectedCount));
}

test('a tap shows the ground, also inside a hole, and a tap outside closes the sheet', async () => {
  await renderApp(await createFakePlatform());
  await openMapTab(CAMERA);
  await waitForPolygonCount(3);
  await pressMap({ lat: 45.915, lon: 14.94 });
  for (const expectedText of ['Črni Vrh', 'Hunting ground 9002', 'Vzhodno', '948 ha']) {
    expect(screen.getByText(expectedText)).toBeVisible();
  }
  await pressMap({ lat: 45.925, lon: 14.94 });
  expect(screen.getByText('Hunting ground 9003')).toBeVisible();
  await pressMap({ lat: 45.9, lon: 14.94 });
  expect(screen.queryByText(/^Hunting ground/)).toBeNull();
});

test.each(['sumberk', '9004'])('searching for "%s" shows the whole ground', async query => {
  await renderApp(await createFakePlatform());
  await openMapTab(CAMERA);
  await pressButton('Search the map');
  await enterText('Ground, code or entry', 'zzz');
  expect(await screen.findByText('Nothing matches')).toBeVisible();
  await enterText('Ground, code or entry', query);
  await pressButton(/Šumberk pri Potoku/);
  expect(screen.getByText('Hunting ground 9004')).toBeVisible();
  const { viewport, polygons } = getMapState();
  expect(polygons).toMatchObject([{ isRaised: true }]);
  expect(viewport.bounds).toMatchObject({
    west: expect.closeTo(14.46),
    east: expect.closeTo(14.56),
  });
});

test('offline, the banner shows with the boundaries, markers and position', async () => {
  const platform = await createFakePlatform({
    isOnline: false,
    permissions: { location: 'granted' },
  });
  await seedList(platform.database, 'Hides', [{ title: 'Hide 1' }]);
  await renderApp(platform);
  await openMapTab(CAMERA);
  expect(screen.getByText('Offline – layers may be missing')).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Hide 1' })).toBeVisible();
  expect(await screen.findByText('Bukov Gaj · 9001')).toBeVisible();
  expect(getMapState().polygons).not.toEqual([]);
});

test('hidden boundaries and lists stay hidden after a restart', async () => {
  const platform = await createFakePlatform();
  await seedList(platform.database, 'Hides', [{ title: 'Hide 1' }]);
  await seedList(platform.database, 'Log', [{ title: 'Tracks' }]);
  await renderApp(platform);
  await openMapTab(CAMERA);
  await screen.findByRole('button', { name: '2 entries' });
  expect(screen.getByText('Vir: Zavod za gozdove Slovenije')).toBeVisible();
  await pressButton('Layers');
  await pressControl('switch', /Hunting-ground boundaries/);
  await pressControl('switch', 'Log');

  await restartApp(platform);
  await openMapTab();
  await screen.findByRole('button', { name: 'Hide 1' });
  expect(getMapState()).toMatchObject({ polygons: [], markers: [{ label: 'Hide 1' }] });
});

test('tile layers are credited and remembered, and relief replaces the orthophoto', async () => {
  const platform = await createFakePlatform();
  await renderApp(platform);
  await openMapTab(CAMERA);
  await pressButton('Layers');
  for (const title of [/Orthophoto/, /relief/i, /parcels/i]) {
    await pressControl('switch', title);
  }
  expect(screen.getByRole('switch', { name: /Orthophoto/ })).not.toBeChecked();
  expect(screen.getByText('Zoom in to see this layer.')).toBeVisible();

  await restartApp(platform);
  await openMapTab({ ...CAMERA, zoom: 17 });
  expect(screen.getByText(/GURS/)).toBeVisible();
  expect(getMapState().tileLayers.flatMap(layer => layer.source.urlTemplate ?? [])).toEqual([
    expect.stringContaining('LIDAR'),
    expect.stringContaining('PARCELE'),
  ]);
});

test('boundaries that fail to load are reported and can be loaded again', async () => {
  const platform = await createFakePlatform();
  const loadGroundData = jest
    .spyOn(platform.groundDataSource, 'loadGroundData')
    .mockRejectedValue(new Error('read failed'));
  await renderApp(platform);
  await openMapTab(CAMERA);
  expect(await screen.findByText('The ground boundaries could not be loaded.')).toBeVisible();
  loadGroundData.mockRestore();
  await pressButton('Try again');
  await waitForPolygonCount(3);
});
