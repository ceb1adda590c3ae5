import { screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { seedList } from '../support/factories';
import { getMapState, moveMap, openMapTab } from '../support/mapActions';
import { enterText, openDrawerItem, pressButton, renderApp } from '../support/renderApp';

const HIDE = { title: 'Hide 1', lat: 45.9281, lon: 14.9043 };
const CAMERA = { center: { lat: 45.925, lon: 14.9 }, zoom: 12 };

async function openMap(contents, deviceChanges = {}) {
  const platform = await createFakePlatform(deviceChanges);
  await seedList(platform.database, 'Hides', contents);
  await renderApp(platform);
  await openMapTab(CAMERA);
  return platform;
}

test('the marker sheet gives distance and bearing, and deleting removes the marker', async () => {
  await openMap([{ ...HIDE, type: 'facility' }], { permissions: { location: 'granted' } });
  await pressButton('Hide 1');
  expect(await screen.findByText('Facility · Hides · 436 m NE of you')).toBeVisible();
  await pressButton('Delete');
  await waitFor(() => expect(getMapState().markers).toMatchObject([{ label: 'Your position' }]));
  expect(screen.queryByRole('heading', { name: 'Hide 1' })).toBeNull();
});

test('a cluster zooms in, and entries at one position can each be opened', async () => {
  await openMap([HIDE, { title: 'Roebuck' }, { title: 'Fox' }]);
  await pressButton('3 entries');
  await screen.findByRole('button', { name: 'Hide 1' });
  for (const title of ['Roebuck', 'Fox']) {
    await pressButton('2 entries');
    await screen.findByText(title);
    expect(screen.queryByText('Hide 1')).toBeNull();
    await pressButton(new RegExp(title));
    expect(await screen.findByRole('heading', { name: title })).toBeVisible();
    await pressButton('Close');
  }
});

test('search finds an entry outside the viewport by its title', async () => {
  const position = { lat: 46.05, lon: 14.5 };
  await openMap([HIDE, { title: 'Preža pri žagi', ...position }]);
  await pressButton('Search the map');
  await enterText('Ground, code or entry', 'zagi');
  await waitFor(() => expect(screen.queryByText('Hide 1')).toBeNull());
  await pressButton(/Preža pri žagi/);
  expect(await screen.findByRole('heading', { name: 'Preža pri žagi' })).toBeVisible();
  expect(getMapState().viewport).toMatchObject({ center: position, zoom: 15 });
});

test('"Show on map" opens the same entry each time', async () => {
  await openMap([HIDE]);
  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex += 1) {
    await moveMap(CAMERA);
    await openDrawerItem('Lists');
    await pressButton(/^Hides/);
    await pressButton(/^Hide 1/);
    await pressButton('Show on map');
    await waitFor(() => expect(HIDE).toMatchObject(getMapState().viewport.center));
    expect(await screen.findByRole('heading', { name: 'Hide 1' })).toBeVisible();
    await pressButton('Close');
  }
});

test('markers that fail to load are reported and can be loaded again', async () => {
  const platform = await openMap([HIDE]);
  const executeQuery = jest
    .spyOn(platform.database, 'executeQuery')
    .mockRejectedValue(new Error('disk I/O error'));
  await moveMap({ ...CAMERA, zoom: 13 });
  expect(await screen.findByText('Your markers could not be loaded.')).toBeVisible();
  executeQuery.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByRole('button', { name: 'Hide 1' })).toBeVisible();
});
