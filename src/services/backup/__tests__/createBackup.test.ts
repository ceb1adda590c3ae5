import { unzipSync } from 'fflate';
import {
  createArchive,
  createEmptyStorage,
  createSeededStorage,
  readUserData,
  restoreArchive,
} from '../../../../test/support/backup';
import { createBackup } from '../createBackup';
import { CHUNK_BYTES } from '../zip/fileChunks';

function listCache({ fileSystem }) {
  return [...fileSystem.files.keys()].filter(path => path.startsWith(fileSystem.cacheDirectory));
}

test('another ZIP reader finds the rows, settings and media, and nothing else', async () => {
  const source = await createSeededStorage();
  await source.fileSystem.writeBytes('/app/documents/media/draft.jpg', new Uint8Array(1));
  const files = unzipSync(await createArchive(source));

  expect(Object.keys(files)).toEqual([
    'settings.json',
    'rows/lists-1.json',
    'rows/entries-1.json',
    'rows/media-1.json',
    ...source.media.map(({ localPath }) => localPath),
    'zalaz-backup.json',
  ]);
  expect(Object.keys(JSON.parse(Buffer.from(files['settings.json']).toString()))).toEqual([
    'settings',
    'notificationPref',
    'mapLayers',
  ]);
  expect([...files[source.media[0].localPath]]).toEqual([1, 2, 3]);
});

test('a media file that is missing on disk is reported by the backup and by its restore', async () => {
  const source = await createSeededStorage();
  await source.fileSystem.deletePath(source.filePaths[0]);
  const { path, info } = await createBackup(source, () => {});
  const target = await createEmptyStorage();

  expect(info.missingFileCount).toBe(1);
  expect(await restoreArchive(target, await source.fileSystem.readBytes(path))).toMatchObject({
    addedFileCount: 1,
    missingFileCount: 1,
  });
  expect(await readUserData(target)).toEqual(await readUserData(source));
});

test('a backup replaces the previous archive in the cache', async () => {
  const source = await createSeededStorage();
  await createBackup({ ...source, clock: { now: () => new Date(0) } }, () => {});
  const { path } = await createBackup(source, () => {});

  expect(listCache(source)).toEqual([path]);
});

test('too little space is refused before anything is written', async () => {
  const source = await createSeededStorage();
  source.fileSystem.getFreeBytes = async () => 1e6;

  await expect(createArchive(source)).rejects.toMatchObject({ reason: 'insufficientSpace' });
  expect(listCache(source)).toEqual([]);
});

test.each([
  ['the user cancels', () => Promise.reject(new Error('cancelled')), 'cancelled'],
  ['the OS empties the cache', fileSystem => fileSystem.deletePath('/app/cache'), 'must have'],
])('no partial archive remains when %s', async (_name, interruptBackup, expectedMessage) => {
  const source = await createSeededStorage();
  await source.fileSystem.writeBytes(source.filePaths[1], new Uint8Array(4 * CHUNK_BYTES));
  const reportProgress = fraction => fraction > 0.5 && interruptBackup(source.fileSystem);

  await expect(createBackup(source, reportProgress)).rejects.toThrow(expectedMessage);
  expect(listCache(source)).toEqual([]);
});
