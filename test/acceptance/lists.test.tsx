import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getEntries } from '../../src/services/entries/entryRepository';
import { getLists } from '../../src/services/lists/listRepository';
import { STORED_SETTINGS } from '../../src/services/settings/settings';
import { updateStoredValue } from '../../src/services/storage/storedValue';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { seedList } from '../support/factories';
import {
  enterText,
  openDrawerItem,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { seedMedia } from '../support/seedMedia';

const CONTENTS = [
  { title: 'Row preža', type: 'facility', occurredAt: '2026-05-01T10:00:00.000Z' },
  { title: 'Row fox', type: 'harvest', speciesId: 'red-fox' },
  { title: 'Row abroad', lat: 52.5, lon: 13.4, occurredAt: '2026-12-01T10:00:00.000Z' },
];

let platform;

async function openLists() {
  await renderApp(platform);
  await openDrawerItem('Lists');
}

async function expectRowTitles(expectedTitles) {
  await waitFor(() =>
    expect(screen.queryAllByText(/^Row /).map(text => text.props.children)).toEqual(expectedTitles),
  );
}

beforeEach(async () => {
  platform = await createFakePlatform();
});

test('acceptance check 1: a fresh install shows "Create your first list"', async () => {
  await openLists();
  expect(await screen.findByText('Create your first list')).toBeOnTheScreen();

  await pressButton('Create your first list');
  await enterText('List name', '  Hides ');
  await pressButton('Create');
  expect(await screen.findByRole('button', { name: '0 entries' })).toHaveTextContent(/Hides/);
  expect(screen.queryByText('Create your first list')).toBeNull();
  expect(await getLists(platform.database)).toMatchObject([{ name: 'Hides' }]);
});

test('an invalid name or a failed write is explained, and a double submit makes one list', async () => {
  await openLists();
  await pressButton('Create your first list');
  await enterText('List name', '   ');
  await pressButton('Create');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name for the list.');

  await enterText('List name', 'x'.repeat(61));
  await pressButton('Create');
  expect(screen.getByRole('alert')).toHaveTextContent(/60 characters/);

  jest.spyOn(platform.database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));
  await enterText('List name', 'x'.repeat(60));
  await pressButton('Create');
  expect(await screen.findByRole('alert')).toHaveTextContent(/was not saved/);

  const nameField = screen.getByDisplayValue('x'.repeat(60));
  await act(async () => {
    fireEvent(nameField, 'submitEditing');
    fireEvent(nameField, 'submitEditing');
  });
  await screen.findByText('0 entries');
  expect(await getLists(platform.database)).toHaveLength(1);
});

test('renaming a list keeps its entries and creation time', async () => {
  const { list } = await seedList(platform.database, 'Log', CONTENTS);
  await openLists();
  await pressButton('Options for Log');
  await pressButton('Rename list');
  await enterText('List name', 'Season 2027');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Season 2027' })).toHaveTextContent(/3 entries/);
  expect(await getLists(platform.database)).toEqual([
    { ...list, name: 'Season 2027', updatedAt: expect.stringMatching(/^2027-01-15/) },
  ]);
});

test('deleting a list asks first with its counts, then removes it with its files', async () => {
  const { entries } = await seedList(platform.database, 'Log', CONTENTS);
  await seedMedia(platform, entries[0], ['photo', 'photo', 'video']);
  await openLists();
  await pressButton('Log');
  await screen.findByText('Row fox');
  await pressButton('Options for Log');
  await pressButton('Delete list');
  for (const expectedText of ['3 entries', '2 photos', '1 video']) {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }

  jest.spyOn(platform.database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Delete');
  expect(await screen.findByRole('alert')).toHaveTextContent(/was not deleted/);
  expect(platform.fileSystem.files.size).toBe(3);

  await pressButton('Delete');
  expect(await screen.findByText('Create your first list')).toBeOnTheScreen();
  expect(platform.fileSystem.files.size).toBe(0);
});

test('List detail is sorted by date, and search and type filter narrow it', async () => {
  await seedList(platform.database, 'Log', CONTENTS);
  await seedList(platform.database, 'Other', [{ title: 'Row of another list' }]);
  await openLists();
  await pressButton('Log');
  await expectRowTitles(['Row fox', 'Row abroad', 'Row preža']);

  await enterText('Search entries', 'PREZA');
  await expectRowTitles(['Row preža']);
  await enterText('Search entries', 'lisica');
  await expectRowTitles(['Row fox']);
  await pressControl('checkbox', 'Facility');
  expect(await screen.findByText('No entries match')).toBeOnTheScreen();

  await pressButton('Show all entries');
  await pressControl('checkbox', 'Facility');
  await expectRowTitles(['Row preža']);
  await pressControl('checkbox', 'Observation');
  await screen.findByText('Row abroad');
  expect(screen.getAllByText(/^Row /)).toHaveLength(2);
});

test('an entry added in List detail is saved to that list and appears in it', async () => {
  await seedList(platform.database, 'First');
  const { list } = await seedList(platform.database, 'Log');
  await seedList(platform.database, 'Last');
  await openLists();
  await pressButton('Log');
  await pressButton('Add entry');
  await enterText('Title', 'Row added');
  await screen.findByText('WGS84');
  await pressButton('Save');
  await expectRowTitles(['Row added']);
  expect(await getEntries(platform.database, {})).toMatchObject([{ listId: list.id }]);
});

test('rows show the preferred coordinate form, or degrees where it does not apply', async () => {
  await seedList(platform.database, 'Log', CONTENTS.slice(1));
  await updateStoredValue(platform.keyValueStore, STORED_SETTINGS, settings => ({
    ...settings,
    coordinateFormat: 'gk',
  }));
  await openLists();
  await pressButton('Log');
  expect(await screen.findByText('Y 492708.0 X 86741.3')).toBeOnTheScreen();
  expect(screen.getByText('52.500000, 13.400000')).toBeOnTheScreen();
});

test('a failed read offers a retry instead of an empty state', async () => {
  await seedList(platform.database, 'Log', CONTENTS);
  await renderApp(platform);
  const executeQuery = jest.spyOn(platform.database, 'executeQuery');
  executeQuery.mockRejectedValue(new Error('I/O error'));
  await openDrawerItem('Lists');
  expect(await screen.findByText('Your data could not be opened')).toBeOnTheScreen();
  expect(screen.queryByText('Create your first list')).toBeNull();

  executeQuery.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByText('3 entries')).toBeOnTheScreen();
});
