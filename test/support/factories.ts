import type { Database } from '../../src/platform/storage';
import { buildEntry } from '../../src/services/entries/buildEntry';
import { buildEntryUpserts } from '../../src/services/entries/entryRows';
import { buildList, buildListUpserts } from '../../src/services/lists/listRepository';
import { migrateDatabase } from '../../src/services/storage/migrateDatabase';
import type { EntryContent } from '../../src/types/entry';

const CREATION_TIME = new Date('2027-01-07T07:00:00Z');

export function buildEntryContent(overrides: Partial<EntryContent> = {}): EntryContent {
  return {
    type: 'observation',
    title: 'Tracks',
    description: '',
    speciesId: null,
    lat: 45.92483,
    lon: 14.9012,
    occurredAt: '2027-01-07T06:24:00.000Z',
    ...overrides,
  };
}

/** Stores a list with one entry for each item of `contents`, migrating the database if needed. */
export async function seedList(
  database: Database,
  name: string,
  contents: readonly Partial<EntryContent>[] = [],
) {
  await migrateDatabase(database);
  const list = buildList(name, CREATION_TIME);
  const entries = contents.map(content =>
    buildEntry(buildEntryContent(content), { listId: list.id }, CREATION_TIME),
  );
  await database.executeBatch([...buildListUpserts([list]), ...buildEntryUpserts(entries)]);
  return { list, entries };
}
