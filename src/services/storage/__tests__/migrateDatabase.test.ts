import { seedList } from '../../../../test/support/factories';
import { createMigratedDatabase } from '../../../../test/support/testDatabase';
import { getEntry } from '../../entries/entryRepository';
import { buildEntryUpserts } from '../../entries/entryRows';
import { migrateDatabase } from '../migrateDatabase';
import { MIGRATIONS } from '../migrations';

let database;
let entry;

beforeEach(async () => {
  database = await createMigratedDatabase();
  [entry] = (await seedList(database, 'Hides', [{ weightKg: 12.5, tagNumber: '007' }])).entries;
});

test('concurrent upgrades run each migration once and keep stored entries', async () => {
  const migrations = [...MIGRATIONS, ['ALTER TABLE lists ADD COLUMN color TEXT']];
  await Promise.all([migrateDatabase(database, migrations), migrateDatabase(database, migrations)]);
  expect(await getEntry(database, entry.id)).toEqual(entry);
});

test('a failed migration leaves the database untouched', async () => {
  await expect(
    migrateDatabase(database, [...MIGRATIONS, ['DELETE FROM entries'], ['INVALID']]),
  ).rejects.toThrow();
  await migrateDatabase(database);
  expect(await getEntry(database, entry.id)).toEqual(entry);
});

test('a database from a newer release is refused', async () => {
  await migrateDatabase(database, [...MIGRATIONS, []]);
  await expect(migrateDatabase(database)).rejects.toThrow('schemaVersion must be at most');
});

test('an entry cannot be stored in a missing list', async () => {
  await expect(
    database.executeBatch(buildEntryUpserts([{ ...entry, listId: 'missing' }])),
  ).rejects.toThrow('listId');
});
