import type { Database } from '../../platform/storage';
import type { Entry } from '../../types/entry';
import { convertRowToEntry, SELECT_ENTRIES_SQL, type EntryRow } from './entryRows';

export async function getEntry(database: Database, entryId: string): Promise<Entry | null> {
  const [row] = await database.executeQuery<EntryRow>(`${SELECT_ENTRIES_SQL} WHERE id = ?`, [
    entryId,
  ]);
  return row ? convertRowToEntry(row) : null;
}
