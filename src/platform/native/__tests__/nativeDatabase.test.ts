import { createFakeSqliteModule } from '../../../../test/fakes/fakeSqliteModule';
import type { Database } from '../../storage';

const CREATE_TABLE = { sql: 'CREATE TABLE points (title TEXT NOT NULL UNIQUE, lat REAL)' };

function buildInsert(title: string, lat: number | null = null, verb = 'INSERT') {
  return { sql: `${verb} INTO points VALUES (?, ?)`, parameters: [title, lat] };
}

let sqliteModule: ReturnType<typeof createFakeSqliteModule>;
let database: Database;

beforeEach(() => {
  // The library keeps its open connections in module state.
  jest.resetModules();
  sqliteModule = createFakeSqliteModule();
  require('react-native').NativeModules.SQLite = sqliteModule;
  database = require('../nativeDatabase').createNativeDatabase();
});

test('opens one connection, in the directory that iOS backs up', async () => {
  await Promise.all([database.executeBatch([CREATE_TABLE]), database.executeQuery('SELECT 1')]);

  expect(sqliteModule.open).toHaveBeenCalledTimes(1);
  expect(sqliteModule.open.mock.calls[0][0]).toMatchObject({ dblocation: 'libs' });
});

test('returns text, doubles and null as they were written', async () => {
  await database.executeBatch([
    CREATE_TABLE,
    buildInsert('Preža', 45.924831234567),
    buildInsert(''),
  ]);

  expect(await database.executeQuery('SELECT * FROM points WHERE title <> ?', ['x'])).toEqual([
    { title: 'Preža', lat: 45.924831234567 },
    { title: '', lat: null },
  ]);
});

// OR ROLLBACK makes SQLite end the transaction itself, as a full disk does.
test.each(['INSERT', 'INSERT OR ROLLBACK'])('a failed %s discards its whole batch', async verb => {
  await database.executeBatch([CREATE_TABLE]);

  await expect(
    database.executeBatch([buildInsert('a'), buildInsert('a', 1, verb), buildInsert('b')]),
  ).rejects.toThrow('SQLite failed');

  await database.executeBatch([buildInsert('c')]);
  expect(await database.executeQuery('SELECT title FROM points')).toEqual([{ title: 'c' }]);
});

test('a concurrent query never sees part of a batch', async () => {
  await database.executeBatch([CREATE_TABLE]);

  const [, rows] = await Promise.all([
    database.executeBatch([buildInsert('a'), buildInsert('b'), buildInsert('c')]),
    database.executeQuery('SELECT title FROM points'),
  ]);

  expect(rows).toHaveLength(3);
});

test('accepts an empty batch', async () => {
  await expect(database.executeBatch([])).resolves.toBeUndefined();
});

test('rejects an invalid query with an Error and stays usable', async () => {
  await expect(database.executeQuery('SELECT * FROM missing')).rejects.toThrow('no such table');

  expect(await database.executeQuery('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test('opens again after a failure to open', async () => {
  sqliteModule.open.mockImplementationOnce(async (_options, _onSuccess, onError) =>
    onError('disk'),
  );

  await expect(database.executeQuery('SELECT 1')).rejects.toThrow('Could not open database');

  expect(await database.executeQuery('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
