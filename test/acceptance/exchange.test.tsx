import { act, screen, waitFor } from '@testing-library/react-native';
import { getEntries } from '../../src/services/entries/entryRepository';
import { getLists } from '../../src/services/lists/listRepository';
import { createFakePlatform } from '../fakes/createFakePlatform';
import {
  buildJsonFile,
  buildTable,
  buildWorkbook,
  createPickedDocument,
} from '../support/exchange';
import { buildEntryContent, seedList } from '../support/factories';
import { flushUpdates, openDrawerItem, pressButton, renderApp } from '../support/renderApp';

const CONTENTS = [
  { type: 'harvest', title: 'Srnjak', speciesId: 'roe-deer', weightKg: 18.5 },
  { type: 'facility', title: 'Preža 3', occurredAt: '2026-10-25T01:30:00.000Z' },
  { title: '=Sledi', description: 'Ob\npotoku', occurredAt: '2026-07-01T18:00:12.345Z' },
];

async function openLists() {
  const platform = await createFakePlatform();
  const { entries } = await seedList(platform.database, 'Hides', CONTENTS);
  await renderApp(platform);
  await openDrawerItem('Lists');
  return { platform, entries };
}

async function importFile(platform, content) {
  platform.documentPicker.pickDocument.mockResolvedValueOnce(
    createPickedDocument(platform.fileSystem, 'DOC-0001', content),
  );
  await pressButton('Import');
}

async function waitForShareRequest(platform) {
  await waitFor(() => expect(platform.shareSheet.share).toHaveBeenCalledTimes(1));
  return platform.shareSheet.share.mock.calls[0][0];
}

function omitIdentity(entry) {
  return { ...entry, id: null, listId: null, createdAt: null, updatedAt: null };
}

test('acceptance check 5: an Excel export imports as a new list with identical fields', async () => {
  const { platform, entries } = await openLists();
  await pressButton(/^Hides/);
  await pressButton('Export');
  await pressButton(/^Excel/);
  await screen.findByText('File saved');
  const [[file]] = platform.documentPicker.saveDocument.mock.calls;
  await importFile(platform, await platform.fileSystem.readBytes(file.path));
  await screen.findByText('3 entries imported');
  await pressButton('Open list');
  await screen.findByRole('heading', { name: 'Hides (imported)' });
  const [list] = await getLists(platform.database);
  const importedEntries = await getEntries(platform.database, { listId: list.id });
  expect(list.name).toBe('Hides (imported)');
  expect(importedEntries.map(omitIdentity)).toEqual(entries.map(omitIdentity));
});

test('acceptance check 6: a JSON entry without lat is skipped and the others are imported', async () => {
  const { platform } = await openLists();
  const entries = [{ title: 'First' }, { lat: undefined }, { title: 'Third' }];
  await importFile(platform, buildJsonFile('Club', entries.map(buildEntryContent)));
  await screen.findByText('1 rows skipped');
  expect(screen.getByText('Row 2')).toBeVisible();
  expect(screen.getByText('“lat” is missing.')).toBeVisible();
  await pressButton('Open list');
  expect(await screen.findAllByText(/^(First|Third)$/)).toHaveLength(2);
});

test('a position outside Slovenia is imported with a warning', async () => {
  const { platform } = await openLists();
  await importFile(platform, buildWorkbook({ A: buildTable({}, { lat: 4.592483 }) }));
  await screen.findByText('2 entries imported');
  expect(screen.getByText(/^Entries outside Slovenia: 1\./)).toBeVisible();
});

test('Share sends the chosen format with a note for the recipient', async () => {
  const { platform } = await openLists();
  await pressButton(/^Hides/);
  await pressButton('Share');
  expect(screen.getByText(/^The file holds exact locations/)).toBeVisible();
  expect(platform.shareSheet.share).not.toHaveBeenCalled();
  await pressButton(/^GPX/);
  expect(await waitForShareRequest(platform)).toMatchObject({
    message: expect.stringContaining('“Hides”, 3 entries.'),
    files: [{ path: expect.stringMatching(/\/cache\/.+\/Hides\.gpx$/) }],
  });
});

test('a failed save is reported', async () => {
  const { platform } = await openLists();
  platform.documentPicker.saveDocument.mockRejectedValue(new Error('ENOSPC'));
  await pressButton(/^Hides/);
  await pressButton('Export');
  await pressButton(/^JSON/);
  await screen.findByText(/^The file was not created/);
  expect(screen.queryByText('File saved')).toBeNull();
});

test('a failed export is reported and shares nothing', async () => {
  const { platform } = await openLists();
  jest.spyOn(platform.fileSystem, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));
  await pressButton(/^Hides/);
  await pressButton('Share');
  await pressButton(/^GPX/);
  await screen.findByText(/^The file was not created/);
  expect(platform.shareSheet.share).not.toHaveBeenCalled();
});

test('a refusal names the missing column and offers another file', async () => {
  const { platform } = await openLists();
  await importFile(platform, buildWorkbook({ A: buildTable({}).map(row => row.slice(1)) }));
  await screen.findByText(/^Missing columns: title\./);
  await pressButton('Choose another file');
  expect(platform.documentPicker.pickDocument).toHaveBeenCalledTimes(2);
});

test('progress appears before the file is read, and Cancel stores nothing', async () => {
  const { platform } = await openLists();
  const { readBytes } = platform.fileSystem;
  let resumeReading;
  platform.fileSystem.readBytes = path =>
    new Promise(resolve => (resumeReading = () => resolve(readBytes(path))));
  await importFile(platform, buildJsonFile('Club', [buildEntryContent()]));
  await waitFor(() => expect(resumeReading).toBeDefined());
  expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
  const [{ value: restoreAutoLock }] = platform.keepScreenAwake.mock.results;
  expect(restoreAutoLock).not.toHaveBeenCalled();
  await pressButton('Cancel');
  await act(async () => resumeReading());
  await flushUpdates();
  expect(await getLists(platform.database)).toHaveLength(1);
  expect(screen.queryByText(/imported/)).toBeNull();
  expect(restoreAutoLock).toHaveBeenCalledTimes(1);
});

test('only the visible part of a long list of skipped rows is rendered', async () => {
  const { platform } = await openLists();
  await importFile(platform, buildJsonFile('Club', new Array(2000).fill({})));
  await screen.findByText('2,000 rows skipped');
  expect(screen.getByText('Nothing was imported')).toBeVisible();
  expect((await screen.findAllByText(/^Row \d+$/)).length).toBeLessThan(100);
});
