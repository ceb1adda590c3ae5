import type { SqlStatement, SqlValue } from '../../platform/storage';
import type { Entry, EntryDetails } from '../../types/entry';
import { normalizeSearchText } from '../common/searchText';
import { buildUpsertStatements } from '../storage/sqlStatements';

export const DETAIL_COLUMNS = [
  'sex',
  'ageClass',
  'animalCount',
  'weightKg',
  'tagNumber',
  'facilityKind',
  'eventKind',
  'cropName',
  'areaSquareMeters',
  'accuracyMeters',
  'endsAt',
  'groupCode',
] as const satisfies readonly (keyof EntryDetails)[];

const BASE_COLUMNS = [
  'id',
  'listId',
  'type',
  'title',
  'description',
  'speciesId',
  'lat',
  'lon',
  'gkE',
  'gkN',
  'occurredAt',
  'createdAt',
  'updatedAt',
] as const satisfies readonly (keyof Entry)[];

const ENTRY_COLUMNS = [...BASE_COLUMNS, ...DETAIL_COLUMNS];

export const SELECT_ENTRIES_SQL = `SELECT ${ENTRY_COLUMNS.join(',')} FROM entries`;

export type EntryRow = Record<keyof Entry, SqlValue>;

export function convertRowToEntry(row: EntryRow): Entry {
  const presentColumns = [
    ...BASE_COLUMNS,
    ...DETAIL_COLUMNS.filter(column => row[column] !== null),
  ];
  return Object.fromEntries(
    presentColumns.map(column => [column, row[column]]),
  ) as unknown as Entry;
}

/** The entries' lists must exist, or be inserted earlier in the same batch. */
export function buildEntryUpserts(entries: readonly Entry[], table = 'entries'): SqlStatement[] {
  const rows = entries.map(entry => ({
    ...entry,
    searchText: normalizeSearchText(
      [entry.title, entry.tagNumber, entry.cropName, entry.description].join('\n'),
    ),
  }));
  return buildUpsertStatements(table, [...ENTRY_COLUMNS, 'searchText'], rows);
}
