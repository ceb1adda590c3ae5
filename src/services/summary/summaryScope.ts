import { set } from 'date-fns/set';
import type { Database } from '../../platform/storage';
import type { EntryFieldFilter } from '../entries/entryFilter';

/** A calendar year in the device's time zone, in one list or, without `listId`, in all. */
export interface SummaryScope {
  year: number;
  listId?: string;
}

/** `monthIndex` 12 is January of the next year. */
export function getMonthStart(year: number, monthIndex: number): Date {
  return set(new Date(2000, 0, 1), { year, month: monthIndex });
}

export function buildScopeFilter({ year, listId }: SummaryScope): EntryFieldFilter {
  return {
    listId,
    occurredFrom: getMonthStart(year, 0).toISOString(),
    occurredBefore: getMonthStart(year, 12).toISOString(),
  };
}

/** The years with an entry other than a facility or a plan, newest first. One index seek each. */
export async function getRecordedYears(database: Database, beforeYear = 9999): Promise<number[]> {
  const [latestEntry] = await database.executeQuery<{ occurredAt: string }>(
    `SELECT occurredAt FROM entries
      WHERE occurredAt < ? AND type NOT IN ('facility', 'plannedActivity')
      ORDER BY occurredAt DESC LIMIT 1`,
    [getMonthStart(beforeYear, 0).toISOString()],
  );
  if (!latestEntry) {
    return [];
  }
  const year = new Date(latestEntry.occurredAt).getFullYear();
  return [year, ...(await getRecordedYears(database, year))];
}
