import { readFileSync } from 'node:fs';
import { unzipSync, zipSync } from 'fflate';
import {
  createArchive,
  createEmptyStorage,
  createSeededStorage,
  ENTRY_CONTENTS,
  readUserData,
  restoreArchive,
  STORED_VALUES,
} from '../../../../test/support/backup';
import { seedList } from '../../../../test/support/factories';
import { deleteEntry } from '../../entries/entryDeletion';
import { getEntries, getEntry } from '../../entries/entryRepository';
import { buildEntryUpserts } from '../../entries/entryRows';
import { purgePendingFiles } from '../../entries/fileDeletions';
import { buildListUpserts, getLists } from '../../lists/listRepository';
import { CHUNK_BYTES } from '../zip/fileChunks';

const OLDER_TIME = '2026-01-01T00:00:00.000Z';
const NEWER_TIME = '2027-06-01T00:00:00.000Z';

async function createLargeStorage() {
  const source = await createSeededStorage();
  await seedList(source.database, 'Opažanja', new Array(1100).fill({}));
  const videoBytes = new Uint8Array(2 * CHUNK_BYTES + 7).map((_byte, index) => index % 251);
  await source.fileSystem.writeBytes(source.filePaths[0], new Uint8Array());
  await source.fileSystem.writeBytes(source.filePaths[1], videoBytes);
  return source;
}

test('an empty phone gets equal rows, files and settings, and restoring twice adds nothing', async () => {
  const source = await createLargeStorage();
  const archive = await createArchive(source);
  const target = await createEmptyStorage();
  const expectedData = await readUserData(source);
  const fractions = [];

  expect(await restoreArchive(target, archive, fraction => fractions.push(fraction))).toMatchObject(
    { addedListCount: 3, addedEntryCount: 1105, addedFileCount: 2, keptEntryCount: 0 },
  );
  expect(await readUserData(target)).toEqual(expectedData);
  expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
  expect(fractions.indexOf(1)).toBe(fractions.length - 1);

  expect(await restoreArchive(target, archive)).toMatchObject({
    addedListCount: 0,
    addedEntryCount: 0,
    updatedEntryCount: 0,
    addedFileCount: 0,
    keptEntryCount: 1105,
  });
  expect(await readUserData(target)).toEqual(expectedData);
  expect([...target.fileSystem.files.keys()]).toEqual(source.filePaths);
});

test('a backup that was unpacked and compressed again restores the same data', async () => {
  const source = await createLargeStorage();
  const target = await createEmptyStorage();
  const files = unzipSync(await createArchive(source));
  await restoreArchive(
    target,
    zipSync({ 'Moja kopija č': files, '__MACOSX/._zalaz-backup.json': new Uint8Array(4) }),
  );

  expect(await readUserData(target)).toEqual(await readUserData(source));
});

test('a backup without lists restores', async () => {
  const archive = await createArchive(await createEmptyStorage());

  expect(await restoreArchive(await createEmptyStorage(), archive)).toMatchObject({
    addedEntryCount: 0,
  });
});

test('the archive of format version 1 restores', async () => {
  const target = await createEmptyStorage();
  await restoreArchive(
    target,
    readFileSync(`${__dirname}/../../../../test/fixtures/backup-version-1.zip`),
  );
  const { lists, media, storedValues } = await readUserData(target);

  expect(lists.map(({ name }) => name).sort()).toEqual(['Lovišče', 'Prazen seznam']);
  expect(await getEntries(target.database, {})).toEqual(
    expect.arrayContaining(ENTRY_CONTENTS.map(content => expect.objectContaining(content))),
  );
  expect(media.map(({ kind }) => kind)).toEqual(['photo', 'video']);
  expect([...(await target.fileSystem.readBytes(`/app/documents/${media[1].localPath}`))]).toEqual([
    1, 2, 3,
  ]);
  expect(storedValues).toMatchObject(Object.values(STORED_VALUES));
});

describe('restoring over existing data', () => {
  let storage;
  let archive;

  beforeEach(async () => {
    storage = await createSeededStorage();
    archive = await createArchive(storage);
  });

  test('keeps the newer version of each row and deletes nothing', async () => {
    const { database, entries, list } = storage;
    const newerEntry = { ...entries[1], title: 'Newer', updatedAt: NEWER_TIME };
    const newerList = { ...list, name: 'Renamed', updatedAt: NEWER_TIME };
    const other = await seedList(database, 'Other', [{}]);
    await database.executeBatch([
      ...buildListUpserts([newerList]),
      ...buildEntryUpserts([{ ...entries[0], title: 'Older', updatedAt: OLDER_TIME }, newerEntry]),
      { sql: 'UPDATE media SET lat = 46' },
    ]);

    expect(await restoreArchive(storage, archive)).toMatchObject({
      addedEntryCount: 0,
      updatedEntryCount: 1,
      keptEntryCount: 4,
    });
    for (const expectedEntry of [entries[0], newerEntry, other.entries[0]]) {
      expect(await getEntry(database, expectedEntry.id)).toEqual(expectedEntry);
    }
    expect(await getLists(database)).toEqual(expect.arrayContaining([newerList, other.list]));
    expect((await readUserData(storage)).media).toEqual(storage.media);
  });

  test('a newer entry regains its lost file but not the photo that it removed', async () => {
    const { database, fileSystem, entries, media, filePaths } = storage;
    await database.executeBatch([
      ...buildEntryUpserts([{ ...entries[0], updatedAt: NEWER_TIME }]),
      { sql: 'DELETE FROM media WHERE id = ?', parameters: [media[0].id] },
    ]);
    await fileSystem.deletePath(fileSystem.documentsDirectory);
    await restoreArchive(storage, archive);

    expect((await readUserData(storage)).media).toEqual([media[1]]);
    expect([...fileSystem.files.keys()]).toEqual([filePaths[1]]);
  });

  test('never overwrites a file', async () => {
    await storage.fileSystem.writeBytes(storage.filePaths[0], new Uint8Array([9]));
    await restoreArchive(storage, archive);

    expect([...(await storage.fileSystem.readBytes(storage.filePaths[0]))]).toEqual([9]);
  });

  test('the files of a deleted entry survive a purge that starts during the restore', async () => {
    const expectedData = await readUserData(storage);
    await deleteEntry(storage.database, storage.entries[0].id);
    let purge;
    await restoreArchive(storage, archive, () => {
      purge ??= purgePendingFiles(storage);
    });
    await purge;

    expect(await readUserData(storage)).toEqual(expectedData);
  });

  test("keeps this phone's onboarding step, followed species and last notification date", async () => {
    const pref = { enabled: true, speciesIds: ['red-fox'], lastSentDate: '2027-01-15' };
    await storage.keyValueStore.setItem('settings', '{"onboardingStep":"complete"}');
    await storage.keyValueStore.setItem('notificationPref', JSON.stringify(pref));
    await restoreArchive(storage, archive);

    expect((await readUserData(storage)).storedValues).toEqual([
      { ...STORED_VALUES.settings, onboardingStep: 'complete' },
      { ...pref, speciesIds: ['red-fox', 'roe-deer'] },
      STORED_VALUES.mapLayers,
    ]);
  });
});
