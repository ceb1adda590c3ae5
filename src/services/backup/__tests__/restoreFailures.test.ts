import { strToU8 } from 'fflate';
import {
  createArchive,
  createEmptyStorage,
  createSeededStorage,
  editArchive,
  readUserData,
  restoreArchive,
} from '../../../../test/support/backup';
import { buildJsonFile, buildTable, buildWorkbook } from '../../../../test/support/exchange';
import { buildEntryUpserts } from '../../entries/entryRows';
import { purgePendingFiles } from '../../entries/fileDeletions';
import { buildListUpserts } from '../../lists/listRepository';

let source;
let archive;

beforeAll(async () => {
  source = await createSeededStorage();
  await source.fileSystem.writeBytes(source.filePaths[1], strToU8('video content'));
  archive = await createArchive(source);
});

/** Holds an older version of one entry of the backup. */
async function createTarget() {
  const target = await createEmptyStorage();
  await target.database.executeBatch([
    ...buildListUpserts([source.list]),
    ...buildEntryUpserts([
      { ...source.entries[0], title: 'Older', updatedAt: '2026-01-01T00:00:00.000Z' },
    ]),
  ]);
  await target.keyValueStore.setItem('settings', '{"language":"en"}');
  return target;
}

function editRows(tableName, fields) {
  return editArchive(archive, {
    [`rows/${tableName}-1.json`]: ([row, ...rows]) => [...rows, { ...row, ...fields }],
  });
}

function addFile(path) {
  return editArchive(archive, { [path]: new Uint8Array(1) });
}

test.each([
  ['an empty file', 'damaged', () => new Uint8Array()],
  ['half an archive', 'damaged', () => archive.slice(0, archive.length / 2)],
  ['an archive without its last byte', 'damaged', () => archive.slice(0, -1)],
  [
    'a changed byte in the last media file',
    'damaged',
    () => archive.with(Buffer.from(archive).indexOf('video content'), 0),
  ],
  [
    'a missing media file',
    'damaged',
    () => editArchive(archive, { [source.media[1].localPath]: null }),
  ],
  ['a missing page', 'damaged', () => editArchive(archive, { 'rows/media-1.json': null })],
  ['an oversized page', 'damaged', () => editRows('lists', { padding: ' '.repeat(9e6) })],
  ['invalid settings', 'damaged', () => editArchive(archive, { 'settings.json': () => [] })],
  ['an invalid entry', 'damaged', () => editRows('entries', { lat: 91 })],
  ['an entry without its list', 'damaged', () => editRows('entries', { listId: 'absent' })],
  ['media without its entry', 'damaged', () => editRows('media', { entryId: 'absent' })],
  [
    'a newer version',
    'newerVersion',
    () => editArchive(archive, { 'zalaz-backup.json': () => ({ version: 2 }) }),
  ],
  ['a parent directory path', 'unsafePath', () => addFile('media/../../zalaz.db')],
  ['a backslash path', 'unsafePath', () => addFile('..\\zalaz.db')],
  ['an absolute path', 'unsafePath', () => addFile('/app/zalaz.db')],
  [
    'a row with an outside path',
    'unsafePath',
    () => editRows('media', { localPath: '../zalaz.db' }),
  ],
  [
    'a row with the media directory as its path',
    'unsafePath',
    () => editRows('media', { localPath: 'media/.' }),
  ],
  ['a JSON export', 'notBackup', () => strToU8(buildJsonFile('Hides', []))],
  ['an Excel export', 'notBackup', () => buildWorkbook({ Hides: buildTable({}) })],
])('%s is refused as %s and changes nothing', async (_name, reason, buildFile) => {
  const target = await createTarget();
  const expectedData = await readUserData(target);

  await expect(restoreArchive(target, buildFile())).rejects.toMatchObject({ reason });
  expect(await readUserData(target)).toEqual(expectedData);
  expect(target.fileSystem.files.size).toBe(0);
  expect(
    await target.database.executeQuery("SELECT name FROM sqlite_master WHERE name LIKE 'staged%'"),
  ).toEqual([]);
});

test.each([
  ['copying', [0]],
  ['unpacking', [8e9, 20e6]],
])('too little space for %s the archive is refused', async (_name, freeByteCounts) => {
  const target = await createTarget();
  const expectedData = await readUserData(target);
  target.fileSystem.getFreeBytes = async () => freeByteCounts.shift();

  await expect(restoreArchive(target, archive)).rejects.toMatchObject({
    reason: 'insufficientSpace',
  });
  expect(await readUserData(target)).toEqual(expectedData);
});

/** Restores into a new target whose storage calls reject when `isFailing(callIndex)`. */
async function restoreWithFailures(isFailing) {
  const target = await createTarget();
  let callCount = 0;
  const wrapMember = member =>
    typeof member === 'function'
      ? (...parameters) =>
          isFailing(callCount++)
            ? Promise.reject(new Error('storage failure'))
            : member(...parameters)
      : member;
  const services = Object.entries(target).map(([name, service]) => [
    name,
    new Proxy(service, { get: (object, key) => wrapMember(object[key]) }),
  ]);
  const [{ status }] = await Promise.allSettled([
    restoreArchive(Object.fromEntries(services), archive),
  ]);
  return { target, callCount, isRestored: status === 'fulfilled' };
}

describe('with failing storage', () => {
  let oldData;
  let newData;
  let callIndexes;

  beforeAll(async () => {
    const { target, callCount } = await restoreWithFailures(() => false);
    oldData = await readUserData(await createTarget());
    newData = await readUserData(target);
    callIndexes = [...new Array(callCount).keys()];
  });

  test('failing each call in turn leaves the data wholly old or wholly new', async () => {
    expect(newData).toEqual(await readUserData(source));
    for (const failingIndex of callIndexes) {
      const { target, isRestored } = await restoreWithFailures(index => index === failingIndex);

      expect(await readUserData(target)).toEqual(isRestored ? newData : oldData);
    }
  });

  test('after a crash at any call, start-up leaves no stray file and a restore succeeds', async () => {
    for (const crashIndex of callIndexes) {
      const { target, isRestored } = await restoreWithFailures(index => index >= crashIndex);
      await purgePendingFiles(target);

      expect(await readUserData(target)).toEqual(
        isRestored ? newData : { ...oldData, storedValues: expect.anything() },
      );
      await restoreArchive(target, archive);
      expect(await readUserData(target)).toEqual(newData);
    }
  });
});
