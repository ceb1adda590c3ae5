import type { AgeClass, EntryType, EventKind, Sex } from '../../types/entry';
import { buildPlaceholders, type SqlCondition } from '../storage/sqlStatements';

/** An entry must match every given field. Null matches the entries in which that field is unset. */
export interface EntryFieldFilter {
  listId?: string;
  /** An empty array matches every type. */
  types?: readonly EntryType[];
  speciesId?: string | null;
  sex?: Sex | null;
  ageClass?: AgeClass | null;
  eventKind?: EventKind | null;
  /** Inclusive, as a `Date.toISOString()` string. */
  occurredFrom?: string;
  /** Exclusive, as a `Date.toISOString()` string. */
  occurredBefore?: string;
}

export interface EntryFilter extends EntryFieldFilter {
  /**
   * Each word must occur in the title, description, tag number, crop, a name of the species or the
   * hunters' term for the sex and age class, ignoring case and diacritics.
   */
  query?: string;
}

const COMPARISONS = [
  ['listId', 'listId = ?'],
  ['speciesId', 'speciesId = ?'],
  ['sex', 'sex = ?'],
  ['ageClass', 'ageClass = ?'],
  ['eventKind', 'eventKind = ?'],
  ['occurredFrom', 'occurredAt >= ?'],
  ['occurredBefore', 'occurredAt < ?'],
] as const;

export function buildFieldConditions(filter: EntryFieldFilter): SqlCondition[] {
  const conditions: SqlCondition[] = [];
  for (const [fieldName, sql] of COMPARISONS) {
    const value = filter[fieldName];
    if (value === null) {
      conditions.push({ sql: `${fieldName} IS NULL`, parameters: [] });
    } else if (value !== undefined) {
      conditions.push({ sql, parameters: [value] });
    }
  }
  if (filter.types?.length) {
    conditions.push({
      sql: `type IN ${buildPlaceholders(filter.types.length)}`,
      parameters: filter.types,
    });
  }
  return conditions;
}
