import type { PlatformServices } from '../../platform/PlatformServices';
import type { Database } from '../../platform/storage';
import type { Entry } from '../../types/entry';
import { joinConditions, type SqlCondition } from '../storage/sqlStatements';
import { buildFieldConditions, type EntryFieldFilter, type EntryFilter } from './entryFilter';
import { convertRowToEntry, SELECT_ENTRIES_SQL, type EntryRow } from './entryRows';
import { buildSearchConditions } from './entrySearch';

export const ENTRY_PAGE_SIZE = 40;

const NO_LIMIT = -1;

/** The sort key of the last entry of a page. */
export type EntryCursor = Pick<Entry, 'occurredAt' | 'id'>;

export interface EntryPage {
  entries: Entry[];
  /** Null on the last page. */
  nextCursor: EntryCursor | null;
}

async function selectEntries(
  database: Database,
  conditions: readonly SqlCondition[],
  rowLimit: number,
): Promise<Entry[]> {
  const { sql, parameters } = joinConditions(conditions);
  const rows = await database.executeQuery<EntryRow>(
    `${SELECT_ENTRIES_SQL} WHERE ${sql} ORDER BY occurredAt DESC, id DESC LIMIT ${rowLimit}`,
    parameters,
  );
  return rows.map(convertRowToEntry);
}

function buildCursorCondition({ occurredAt, id }: EntryCursor): SqlCondition {
  return {
    sql: 'occurredAt <= ? AND (occurredAt < ? OR id < ?)',
    parameters: [occurredAt, occurredAt, id],
  };
}

export async function getEntry(database: Database, entryId: string): Promise<Entry | null> {
  const [entry] = await selectEntries(database, [{ sql: 'id = ?', parameters: [entryId] }], 1);
  return entry ?? null;
}

/** All matching entries, newest first. */
export function getEntries(database: Database, filter: EntryFieldFilter): Promise<Entry[]> {
  return selectEntries(database, buildFieldConditions(filter), NO_LIMIT);
}

/** The matching entries that follow `cursor`, newest first. */
export async function getEntryPage(
  { database, referenceContent }: Pick<PlatformServices, 'database' | 'referenceContent'>,
  filter: EntryFilter,
  cursor: EntryCursor | null = null,
): Promise<EntryPage> {
  const conditions = [
    ...buildFieldConditions(filter),
    ...(cursor ? [buildCursorCondition(cursor)] : []),
    ...buildSearchConditions(referenceContent, filter.query),
  ];
  const entries = await selectEntries(database, conditions, ENTRY_PAGE_SIZE + 1);
  if (entries.length <= ENTRY_PAGE_SIZE) {
    return { entries, nextCursor: null };
  }
  const { occurredAt, id } = entries[ENTRY_PAGE_SIZE - 1];
  return { entries: entries.slice(0, ENTRY_PAGE_SIZE), nextCursor: { occurredAt, id } };
}
