import { act, screen, waitFor } from '@testing-library/react-native';
import { getEntry } from '../../src/services/entries/entryRepository';
import { getEntryMedia } from '../../src/services/media/mediaRepository';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { seedList } from '../support/factories';
import { openDrawerItem, pressButton, renderApp, restartApp } from '../support/renderApp';
import { seedMedia } from '../support/seedMedia';

const HARVEST = {
  type: 'harvest',
  title: 'By the stream',
  description: 'Light wind from the north.',
  speciesId: 'red-deer',
  sex: 'female',
  ageClass: 'adult',
  weightKg: 71.25,
  tagNumber: '004711',
  accuracyMeters: 6,
};

async function createFixture() {
  const platform = await createFakePlatform();
  const { entries } = await seedList(platform.database, 'Log', [HARVEST]);
  const { media, filePaths } = await seedMedia(platform, entries[0]);
  const hasFile = () => platform.fileSystem.files.has(filePaths[0]);
  return { platform, entry: entries[0], media, hasFile };
}

async function openEntry(platform) {
  await renderApp(platform);
  await openDrawerItem('Lists');
  await pressButton('Log');
  await pressButton(HARVEST.title);
  await screen.findByText(HARVEST.description);
}

afterEach(() => jest.useRealTimers());

test('an entry opens with its details and coordinates, and Navigate opens the maps app', async () => {
  const { platform, entry } = await createFixture();
  await openEntry(platform);
  for (const expectedText of [
    'Harvest · Log',
    '7 Jan 2027, 07:24',
    /GPS ±6 m/,
    '45.924830, 14.901200',
    'Red deer',
    'Hind',
    '71.25 kg',
    '004711',
  ]) {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }

  platform.linkOpener.openMapsApp.mockRejectedValueOnce(new Error('no handler'));
  await pressButton('Navigate');
  expect(platform.linkOpener.openMapsApp).toHaveBeenCalledWith({
    lat: entry.lat,
    lon: entry.lon,
    label: entry.title,
  });
  expect(await screen.findByText('No app on this phone can show the way.')).toBeOnTheScreen();
});

test('"Show on map" opens the Map tab with the sheet of the entry', async () => {
  const { platform, entry } = await createFixture();
  await openEntry(platform);
  await pressButton('Show on map');
  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: entry.title })).toBeOnTheScreen();
});

test('Undo restores a deleted entry with its media, also after a failed attempt', async () => {
  const { platform, entry, media, hasFile } = await createFixture();
  await openEntry(platform);
  await pressButton('Delete');
  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();

  jest.spyOn(platform.database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Undo');
  await pressButton('Try again');
  expect(await screen.findByText(entry.title)).toBeOnTheScreen();

  await restartApp(platform);
  expect(await getEntry(platform.database, entry.id)).toEqual(entry);
  expect(await getEntryMedia(platform.database, entry.id)).toEqual(media);
  expect(hasFile()).toBe(true);
});

test('the files of a deleted entry are removed when Undo expires', async () => {
  const { platform, hasFile } = await createFixture();
  // A task of React's scheduler that is left on a fake queue would block the following tests.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await openEntry(platform);
  await pressButton('Delete');
  await screen.findByRole('button', { name: 'Undo' });
  expect(hasFile()).toBe(true);

  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  expect(hasFile()).toBe(false);
});

test('the files are removed at the next start when the app stops before Undo expires', async () => {
  const { platform, hasFile } = await createFixture();
  await openEntry(platform);
  await pressButton('Delete');
  await screen.findByRole('button', { name: 'Undo' });
  await restartApp(platform);
  await waitFor(() => expect(hasFile()).toBe(false));
});

test('a failed deletion is reported and keeps the entry open', async () => {
  const { platform, entry } = await createFixture();
  await openEntry(platform);
  jest.spyOn(platform.database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Delete');
  expect(await screen.findByText('The entry was not deleted. Try again.')).toBeOnTheScreen();
  expect(screen.getByText(entry.description)).toBeOnTheScreen();
  expect(await getEntry(platform.database, entry.id)).toEqual(entry);
});
