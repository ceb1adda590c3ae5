import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { getStoredEntries, openNewEntry, saveAndCloseEditor } from '../support/editorActions';
import { pressMap } from '../support/mapActions';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  updateDevice,
} from '../support/renderApp';

async function openEditor(deviceChanges = {}) {
  const platform = await createFakePlatform(deviceChanges);
  await renderApp(platform);
  await openNewEntry();
  return platform;
}

test('acceptance check 4: a GK easting of 12 gets an inline error and nothing is saved', async () => {
  const platform = await openEditor();
  await pressButton('Change');
  await pressControl('radio', 'D48/GK');
  await enterText('Easting (Y)', '12');
  await pressButton('Save');

  await screen.findByText(/^Check the easting \(Y\)/);
  expect(await getStoredEntries(platform)).toEqual([]);
  expect(await platform.database.executeQuery('SELECT id FROM lists')).toEqual([]);

  await enterText('Easting (Y)', '462131,5');
  expect(screen.queryByRole('alert')).toBeNull();
  await saveAndCloseEditor();
  const [entry] = await getStoredEntries(platform);
  expect(entry.gkE).toBeCloseTo(462131.5, 1);
  expect(entry.accuracyMeters).toBeUndefined();
});

test('without the location permission, a pasted map link gives the position', async () => {
  const platform = await openEditor({ permissions: { location: 'blocked' } });
  await screen.findByText('Location is not allowed');
  await pressButton('Save');
  await screen.findByText(/^The entry needs a location/);

  await pressButton('Type in');
  await pressButton('Use my location');
  await pressButton('Open settings');
  expect(platform.onOpenSettings).toHaveBeenCalled();
  await enterText('Latitude', 'https://www.google.com/maps?q=46.0569,14.5058');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('14.5058');
  await saveAndCloseEditor();
  expect(await getStoredEntries(platform)).toMatchObject([{ lat: 46.0569, lon: 14.5058 }]);
});

test('a pair that is typed key by key is split when the field loses focus', async () => {
  await openEditor({ locationFailure: 'noFix' });
  await pressButton('Type in');
  for (const character of '46,05 14,5') {
    await enterText('Latitude', screen.getByLabelText('Latitude').props.value + character);
  }
  fireEvent(screen.getByLabelText('Latitude'), 'blur');
  expect(await screen.findByDisplayValue('14.5')).toHaveAccessibleName('Longitude');
});

test('reversed degrees get a warning, no GK form and an offer to swap', async () => {
  const platform = await openEditor();
  await pressButton('Change');
  await enterText('Latitude', '14,5058');
  await enterText('Longitude', '46,0569');
  await screen.findByText(/^This point is outside Slovenia/);
  expect(screen.queryByLabelText(/^Copy D48\/GK/)).toBeNull();

  await pressButton('Swap them');
  await screen.findByLabelText(/^Copy D48\/GK/);
  await saveAndCloseEditor();
  expect(await getStoredEntries(platform)).toMatchObject([{ lat: 46.0569, lon: 14.5058 }]);
});

test('a better fix refines the position, but the entry does not follow the user', async () => {
  const platform = await openEditor({ position: { lat: 46, lon: 15, accuracyMeters: 80 } });
  await screen.findByText(/GPS ±80 m/);
  await updateDevice(platform, { position: { lat: 46.0002, lon: 15, accuracyMeters: 20 } });
  await screen.findByText(/GPS ±20 m/);
  await updateDevice(platform, { position: { lat: 46.01, lon: 15, accuracyMeters: 4 } });
  await saveAndCloseEditor();
  expect(await getStoredEntries(platform)).toMatchObject([{ lat: 46.0002, accuracyMeters: 20 }]);
  expect(platform.device.getLocationWatchCount()).toBe(0);
});

test('a stale fix is not used', async () => {
  const platform = await createFakePlatform();
  const timestampMs = platform.clock.now().getTime() - 600_000;
  const watchPosition = jest.spyOn(platform.location, 'watchPosition').mockImplementation(onFix => {
    onFix({ lat: 46, lon: 15, accuracyMeters: 5, timestampMs });
    return () => {};
  });
  await renderApp(platform);
  await openNewEntry();
  await pressButton('Save');

  await screen.findByText(/^The entry needs a location/);
  expect(watchPosition).toHaveBeenCalled();
  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
});

test('an entry begun without a signal does not get the position of a much later fix', async () => {
  const platform = await openEditor({ now: '2027-01-15T06:00', locationFailure: 'noFix' });
  await screen.findByText('No GPS signal yet');
  await updateDevice(platform, { now: '2027-01-15T09:00', locationFailure: null });
  await pressButton('Save');

  await screen.findByText(/^The entry needs a location/);
  expect(await getStoredEntries(platform)).toEqual([]);
  expect(platform.device.getLocationWatchCount()).toBe(0);
});

test('without the location permission, the position is picked on the map', async () => {
  const platform = await openEditor({ permissions: { location: 'blocked' } });
  await pressButton('Pick on the map');
  expect(await screen.findByLabelText('Zoom in to pick a point')).toBeDisabled();
  await pressMap({ lat: 46.0569, lon: 14.5058 });
  await pressButton('Use this point');
  await saveAndCloseEditor();
  expect(await getStoredEntries(platform)).toMatchObject([{ lat: 46.0569, lon: 14.5058 }]);
});

test('confirming the map without moving it keeps the position and its accuracy', async () => {
  const position = { lat: 46, lon: 15, accuracyMeters: 8 };
  const platform = await openEditor({ position });
  await pressButton('Change');
  await pressButton('Pick on the map');
  await pressMap({ lat: 46.000005, lon: 15 });
  await pressButton('Use this point');
  await saveAndCloseEditor();
  expect(await getStoredEntries(platform)).toMatchObject([position]);
});
