import { subHours } from 'date-fns/subHours';
import type { Database } from '../../platform/storage';
import type { Entry } from '../../types/entry';
import { convertRowToEntry, SELECT_ENTRIES_SQL, type EntryRow } from '../entries/entryRows';
import { DEFAULT_DURATION_HOURS } from './planSchedule';

/** Earliest first. Plans that have just ended come last, so that their result can be recorded. */
export async function getUpcomingPlans(
  database: Database,
  now: Date,
  rowLimit: number,
): Promise<Entry[]> {
  const rows = await database.executeQuery<EntryRow>(
    `${SELECT_ENTRIES_SQL}
      WHERE type = 'plannedActivity' AND coalesce(endsAt, occurredAt) > ?
      ORDER BY coalesce(endsAt <= ?, 0), occurredAt, id LIMIT ${rowLimit}`,
    [subHours(now, DEFAULT_DURATION_HOURS).toISOString(), now.toISOString()],
  );
  return rows.map(convertRowToEntry);
}
