import { createMemoryFileSystem } from '../../../../test/fakes/memoryFileSystem';
import {
  buildJsonFile,
  buildTable,
  buildWorkbook,
  createPickedDocument,
  IMPORT_CONTEXT,
} from '../../../../test/support/exchange';
import { buildEntryContent, seedList } from '../../../../test/support/factories';
import { createMigratedDatabase } from '../../../../test/support/testDatabase';
import { getEntries } from '../../entries/entryRepository';
import { getLists } from '../../lists/listRepository';
import { importDocument } from '../import/importDocument';

const LONG_FILE = buildJsonFile('Hides', new Array(100).fill(buildEntryContent()));

async function createPlatform() {
  const database = await createMigratedDatabase();
  await seedList(database, 'Existing', [{ title: 'Existing entry' }]);
  const { referenceContent, now } = IMPORT_CONTEXT;
  return {
    database,
    fileSystem: createMemoryFileSystem(),
    referenceContent,
    clock: { now: () => now },
  };
}

function importContent(platform, content, { name = 'file', ...options } = {}) {
  const document = createPickedDocument(platform.fileSystem, name, content);
  return importDocument(platform, document, { ...IMPORT_CONTEXT, ...options });
}

async function readState({ database }) {
  return { lists: await getLists(database), entries: await getEntries(database, {}) };
}

test('regenerates ids, drops a group code and leaves existing rows unchanged', async () => {
  const platform = await createPlatform();
  const { lists, entries } = await readState(platform);
  const file = {
    version: 1,
    list: lists[0],
    entries: [{ ...entries[0], title: 'Changed', groupCode: 'ABCDEF', sex: null }],
  };
  const { list } = await importContent(platform, JSON.stringify(file));
  const [importedEntry] = await getEntries(platform.database, { listId: list.id });
  expect(list.name).toBe('Existing (imported)');
  expect(importedEntry.title).toBe('Changed');
  expect(importedEntry).not.toHaveProperty('groupCode');
  expect(await getEntries(platform.database, { listId: lists[0].id })).toEqual(entries);
  expect(platform.fileSystem.files.size).toBe(0);
});

test.each([
  ['Odstrel 2027.xlsx', 'Odstrel 2027 (imported)'],
  ['Odstrel 7.1.2027', 'Odstrel 7.1.2027 (imported)'],
  ['.xlsx', 'List (imported)'],
  ['x'.repeat(70), `${'x'.repeat(48)}… (imported)`],
])('names the list after the file %s', async (name, expectedName) => {
  const { list } = await importContent(
    await createPlatform(),
    buildWorkbook({ A: buildTable({}) }),
    { name },
  );
  expect(list.name).toBe(expectedName);
});

test('creates no list when every row is skipped', async () => {
  const platform = await createPlatform();
  const expectedState = await readState(platform);
  const entryWithOnlyGk = { ...buildEntryContent({ lat: undefined }), gkE: 492_708, gkN: 86_741 };
  const result = await importContent(platform, buildJsonFile('A', [entryWithOnlyGk, null, 7, []]));
  expect(result.list).toBeNull();
  expect(result.skippedRows).toHaveLength(4);
  expect(await readState(platform)).toEqual(expectedState);
});

test('refuses a large file of unreported size without reading it', async () => {
  const platform = await createPlatform();
  const readBytes = jest.spyOn(platform.fileSystem, 'readBytes');
  const document = createPickedDocument(platform.fileSystem, 'video', new Uint8Array(6e6));
  await expect(
    importDocument(platform, { ...document, sizeBytes: null }, IMPORT_CONTEXT),
  ).rejects.toMatchObject({ reason: 'fileTooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
  expect(platform.fileSystem.files.size).toBe(0);
});

test('a failure of each storage call, statement or progress report in turn stores nothing', async () => {
  const platform = await createPlatform();
  const expectedState = await readState(platform);
  let remainingStepCount = 0;
  const isFailingStep = () => remainingStepCount-- === 0;
  const injectFault =
    run =>
    async (...parameters) => {
      if (isFailingStep()) {
        throw new Error('injected fault');
      }
      return run(...parameters);
    };
  const faultyPlatform = {
    ...platform,
    fileSystem: Object.fromEntries(
      Object.entries(platform.fileSystem).map(([name, member]) => [
        name,
        typeof member === 'function' ? injectFault(member) : member,
      ]),
    ),
    database: {
      executeBatch: statements =>
        platform.database.executeBatch(
          statements.map(statement =>
            isFailingStep() ? { sql: 'DELETE FROM injected' } : statement,
          ),
        ),
    },
  };

  let faultCount = 0;
  for (; ; faultCount += 1) {
    remainingStepCount = faultCount;
    const error = await importContent(faultyPlatform, LONG_FILE, {
      reportProgress: injectFault(() => {}),
    }).then(
      () => null,
      failure => failure.message,
    );
    if (!error) {
      break;
    }
    expect(error).toContain('injected');
    expect(await readState(platform)).toEqual(expectedState);
  }
  expect(faultCount).toBeGreaterThan(8);
  expect((await readState(platform)).entries).toHaveLength(101);
});
