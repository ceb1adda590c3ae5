import { createMemoryFileSystem } from '../../../../test/fakes/memoryFileSystem';
import { seedList } from '../../../../test/support/factories';
import { seedMedia } from '../../../../test/support/seedMedia';
import { createMigratedDatabase } from '../../../../test/support/testDatabase';
import { countListContents, deleteList } from '../../lists/listDeletion';
import { deleteEntry, restoreEntry } from '../entryDeletion';
import { buildFileDeletionInserts, purgePendingFiles } from '../fileDeletions';

async function readState({ database, fileSystem }) {
  const readTable = table => database.executeQuery(`SELECT * FROM ${table} ORDER BY 1`);
  return {
    lists: await readTable('lists'),
    entries: await readTable('entries'),
    media: await readTable('media'),
    queuedFiles: await readTable('pendingFileDeletions'),
    filePaths: [...fileSystem.files.keys()].sort(),
  };
}

/** `state` less everything that belongs to the lists and entries with these ids. */
function omitRecords(state, ids) {
  const isRetained = record => ids.every(id => !JSON.stringify(record).includes(id));
  return Object.fromEntries(
    Object.entries(state).map(([name, records]) => [name, records.filter(isRetained)]),
  );
}

async function createFixture() {
  const storage = {
    database: await createMigratedDatabase(),
    fileSystem: createMemoryFileSystem(),
  };
  const { list, entries } = await seedList(storage.database, 'Log', [{}, {}]);
  const other = await seedList(storage.database, 'Other', [{}]);
  await seedMedia(storage, entries[0], ['photo', 'video']);
  await seedMedia(storage, entries[1]);
  await seedMedia(storage, other.entries[0]);
  return { storage, list, entries, oldState: await readState(storage) };
}

/** Fails the storage call at `faultIndex`. Each statement of a batch counts as one call. */
function injectFault({ database, fileSystem }, faultIndex) {
  let callCount = 0;
  const isFaultDue = () => callCount++ === faultIndex;
  const wrapMethod =
    method =>
    (...methodArguments) =>
      isFaultDue() ? Promise.reject(new Error('injected fault')) : method(...methodArguments);
  return {
    hasFailed: () => callCount > faultIndex,
    fileSystem: { ...fileSystem, deletePath: wrapMethod(fileSystem.deletePath) },
    database: {
      executeQuery: wrapMethod(database.executeQuery),
      executeBatch: statements =>
        database.executeBatch(
          statements.map(statement => (isFaultDue() ? { sql: 'injected fault' } : statement)),
        ),
    },
  };
}

test.each([
  {
    recordName: 'an entry',
    getDeletedIds: ({ entries }) => [entries[0].id],
    async runDeletion(storage, { entries }) {
      const { localPaths } = await deleteEntry(storage.database, entries[0].id);
      await purgePendingFiles(storage, localPaths);
    },
  },
  {
    recordName: 'a list',
    getDeletedIds: ({ list, entries }) => [list, ...entries].map(({ id }) => id),
    runDeletion: (storage, { list }) => deleteList(storage, list.id),
  },
])(
  'failing each storage call in turn while deleting $recordName leaves the old or the new state',
  async ({ getDeletedIds, runDeletion }) => {
    const statuses = [];
    let faultyStorage;
    do {
      const fixture = await createFixture();
      faultyStorage = injectFault(fixture.storage, statuses.length);
      const [{ status }] = await Promise.allSettled([runDeletion(faultyStorage, fixture)]);
      statuses.push(status);

      // The cleanup of the next start.
      await purgePendingFiles(fixture.storage);
      const deletedIds = status === 'fulfilled' ? getDeletedIds(fixture) : [];
      expect(await readState(fixture.storage)).toEqual(omitRecords(fixture.oldState, deletedIds));
    } while (faultyStorage.hasFailed());
    expect(new Set(statuses.slice(0, -1))).toEqual(new Set(['rejected', 'fulfilled']));
  },
);

test('restoring a deleted entry gives the old state', async () => {
  const { storage, entries, oldState } = await createFixture();
  await restoreEntry(storage.database, await deleteEntry(storage.database, entries[0].id));
  await purgePendingFiles(storage);
  expect(await readState(storage)).toEqual(oldState);
});

test('purging one deletion keeps the files of a later one that can still be undone', async () => {
  const { storage, entries, oldState } = await createFixture();
  const firstDeletion = await deleteEntry(storage.database, entries[0].id);
  const secondDeletion = await deleteEntry(storage.database, entries[1].id);
  await purgePendingFiles(storage, firstDeletion.localPaths);
  await purgePendingFiles(storage, []);
  await restoreEntry(storage.database, secondDeletion);
  expect(await readState(storage)).toEqual(omitRecords(oldState, [entries[0].id]));
});

test('only the first of two concurrent deletions of an entry can be undone', async () => {
  const { storage, entries } = await createFixture();
  const deletions = await Promise.all(
    [1, 2].map(() => deleteEntry(storage.database, entries[0].id)),
  );
  expect(deletions).toEqual([expect.objectContaining({ entry: entries[0] }), null]);
});

test('a queued file that a media row refers to is not deleted', async () => {
  const { storage, oldState } = await createFixture();
  await storage.database.executeBatch(
    buildFileDeletionInserts(oldState.media.map(({ localPath }) => localPath)),
  );
  await purgePendingFiles(storage);
  expect((await readState(storage)).filePaths).toEqual(oldState.filePaths);
});

test('counts the entries, photos and videos of one list', async () => {
  const { storage, list } = await createFixture();
  expect(await countListContents(storage.database, list.id)).toEqual({
    entryCount: 2,
    photoCount: 2,
    videoCount: 1,
  });
});
