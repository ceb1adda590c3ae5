import { screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { createArchive, createSeededStorage, editArchive } from '../support/backup';
import { buildJsonFile, createPickedDocument } from '../support/exchange';
import { seedList } from '../support/factories';
import { openDrawerItem, pressButton, renderApp, restartApp } from '../support/renderApp';
import { seedMedia } from '../support/seedMedia';

const ARCHIVE_FILE = {
  path: '/app/cache/backup/Zalaz-backup-2027-01-15-1000.zip',
  mimeType: 'application/zip',
};

let platform;
let archive;

beforeAll(async () => {
  archive = await createArchive(await createSeededStorage());
});

beforeEach(async () => {
  platform = await createFakePlatform({ permissions: { notifications: 'requestable' } });
});

async function openScreen(name) {
  await renderApp(platform);
  await openDrawerItem(name);
}

async function pickFile(buttonName, content, fileName = 'DOC-0001') {
  platform.documentPicker.pickDocument.mockResolvedValueOnce(
    createPickedDocument(platform.fileSystem, fileName, content),
  );
  await pressButton(buttonName);
}

test('only a backup that left through the share sheet counts as the last one', async () => {
  platform.shareSheet.share.mockResolvedValueOnce('dismissed');
  await openScreen('Settings');
  await pressButton('Back up now');
  await pressButton('Share');
  expect(await platform.keyValueStore.getItem('lastBackup')).toBeNull();

  await pressButton('Share');
  await screen.findByText('Last backup');
  expect(platform.shareSheet.share).toHaveBeenLastCalledWith({
    title: 'Zalaz backup',
    files: [ARCHIVE_FILE],
  });
  await restartApp(platform);
  await openDrawerItem('Settings');
  expect(await screen.findByText(/^15 Jan 2027, 10:00 · \d+ kB$/)).toBeVisible();
});

test('a failed save can be repeated, and a missing photo is reported', async () => {
  const { entries } = await seedList(platform.database, 'Log', [{}]);
  const { filePaths } = await seedMedia(platform, entries[0]);
  await platform.fileSystem.deletePath(filePaths[0]);
  platform.documentPicker.saveDocument.mockRejectedValueOnce(new Error('ENOSPC'));
  await openScreen('Settings');
  await pressButton('Back up now');
  await pressButton('Save to a file');
  await screen.findByText(/^The backup was not saved/);
  await pressButton('Save to a file');
  await screen.findByText('Last backup');
  await waitFor(() => expect(screen.queryByText('Now save the backup')).toBeNull());

  expect(platform.documentPicker.saveDocument).toHaveBeenLastCalledWith(ARCHIVE_FILE);
  expect(screen.getByText(/^1 photo or video was no longer on the phone/)).toBeVisible();
});

test('a discarded backup is deleted', async () => {
  await openScreen('Settings');
  await pressButton('Back up now');
  await pressButton('Discard');

  expect(await screen.findByText('No backup made on this phone yet')).toBeVisible();
  expect(await platform.fileSystem.getFileInfo(ARCHIVE_FILE.path)).toBeNull();
});

test('a full phone is told how much space to free', async () => {
  platform.fileSystem.getFreeBytes = async () => 5e6;
  await openScreen('Settings');
  await pressButton('Back up now');

  expect(await screen.findByText(/Free up at least 15 MB/)).toBeVisible();
});

test('restored lists, language and notifications apply without a restart', async () => {
  await openScreen('Lists');
  await pressButton('Back');
  await openDrawerItem('Settings');
  await pickFile('Restore from a backup', archive);
  await screen.findByText('Podatki so obnovljeni');
  await waitFor(() => expect(platform.seasonNotifier.getPendingNotifications()).not.toEqual([]));
  await pressButton('Zapri');
  await pressButton('Nazaj');
  await openDrawerItem('Seznami');

  expect(await screen.findByText('5 vnosov')).toBeVisible();
});

test('each refusal says what to do next', async () => {
  await openScreen('Settings');
  await pickFile('Restore from a backup', buildJsonFile('Hides', []));
  expect(await screen.findByText(/under Lists › Import\.$/)).toBeVisible();
  await pickFile('Choose another file', archive.slice(0, 900));
  expect(await screen.findByText(/^The backup is incomplete/)).toBeVisible();
  await pickFile(
    'Choose another file',
    editArchive(archive, { 'zalaz-backup.json': () => ({ version: 2 }) }),
  );
  expect(await screen.findByText(/Update the app/)).toBeVisible();
});

test.each([
  ['small', 'DOC-0001', () => archive],
  ['large', 'Zalaz-backup-2027-01-15-1000.zip', () => new Uint8Array(6e6)],
])('a %s backup picked in Import points to Settings', async (_size, fileName, getContent) => {
  await openScreen('Lists');
  await pickFile('Import', getContent(), fileName);

  expect(await screen.findByText(/Settings › Restore from a backup/)).toBeVisible();
});
