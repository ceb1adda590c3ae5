import type { AgeClass, EntryType, EventKind, Sex } from '../../types/entry';
import type { GeoBounds } from '../../types/geo';
import { buildPlaceholders, type SqlCondition } from '../storage/sqlStatements';

/** An entry must match every given field. Null matches the entries in which that field is unset. */
export interface EntryFieldFilter {
  listId?: string;
  excludedListIds?: readonly string[];
  /** Inclusive. */
  bounds?: GeoBounds;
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

/** Android binds numbers as text, and SQLite may parse that text to a neighbouring double. */
const BOUNDS_TOLERANCE_DEGREES = 1e-9;

function buildBoundsCondition({ south, west, north, east }: GeoBounds): SqlCondition {
  return {
    sql: 'lat >= ? AND lon >= ? AND lat <= ? AND lon <= ?',
    parameters: [
      ...[south, west].map(degrees => degrees - BOUNDS_TOLERANCE_DEGREES),
      ...[north, east].map(degrees => degrees + BOUNDS_TOLERANCE_DEGREES),
    ],
  };
}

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
  if (filter.excludedListIds?.length) {
    conditions.push({ sql: 'NOT instr(?, listId)', parameters: [filter.excludedListIds.join()] });
  }
  if (filter.bounds) {
    conditions.push(buildBoundsCondition(filter.bounds));
  }
  return conditions;
}
