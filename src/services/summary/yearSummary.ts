import type { Database } from '../../platform/storage';
import { buildFieldConditions, type EntryFieldFilter } from '../entries/entryFilter';
import { joinConditions } from '../storage/sqlStatements';
import {
  groupBySpecies,
  sumHarvests,
  type ClassHarvest,
  type HarvestTotals,
  type SpeciesHarvest,
} from './harvestTotals';
import { buildScopeFilter, getMonthStart, type SummaryScope } from './summaryScope';

/** Clubs record losses, like harvests, in animals. */
export const COUNTED_CATEGORIES = [
  { name: 'observations', unit: 'entries', filter: { types: ['observation'] } },
  { name: 'damage', unit: 'entries', filter: { types: ['damage'] } },
  { name: 'roadkill', unit: 'animals', filter: { types: ['event'], eventKind: 'roadkill' } },
  { name: 'foundDead', unit: 'animals', filter: { types: ['event'], eventKind: 'foundDead' } },
] as const;

export interface YearSummary {
  scope: SummaryScope;
  harvest: HarvestTotals;
  speciesHarvests: SpeciesHarvest[];
  /** Harvested animals, January first. */
  monthlyCounts: number[];
  /** In the order of `COUNTED_CATEGORIES`. */
  categoryCounts: number[];
}

const COUNT_SQL = { entries: 'COUNT(*)', animals: 'TOTAL(IFNULL(animalCount, 1))' };

async function countMatches(
  database: Database,
  unit: keyof typeof COUNT_SQL,
  filter: EntryFieldFilter,
): Promise<number> {
  const { sql, parameters } = joinConditions(buildFieldConditions(filter));
  const [{ matchCount }] = await database.executeQuery<{ matchCount: number }>(
    `SELECT ${COUNT_SQL[unit]} AS matchCount FROM entries WHERE ${sql}`,
    parameters,
  );
  return matchCount;
}

function getClassHarvests(database: Database, filter: EntryFieldFilter): Promise<ClassHarvest[]> {
  const { sql, parameters } = joinConditions(buildFieldConditions(filter));
  return database.executeQuery<ClassHarvest>(
    `SELECT speciesId, sex, ageClass, ${COUNT_SQL.animals} AS animalCount,
      TOTAL(IFNULL(animalCount, 1) * (weightKg IS NOT NULL)) AS weighedCount,
      TOTAL(weightKg) AS weightKg
      FROM entries WHERE ${sql} GROUP BY speciesId, sex, ageClass`,
    parameters,
  );
}

export async function getYearSummary(
  database: Database,
  scope: SummaryScope,
): Promise<YearSummary> {
  const scopeFilter = buildScopeFilter(scope);
  const harvestFilter: EntryFieldFilter = { ...scopeFilter, types: ['harvest'] };
  const [classHarvests, monthlyCounts, categoryCounts] = await Promise.all([
    getClassHarvests(database, harvestFilter),
    Promise.all(
      Array.from({ length: 12 }, (_item, monthIndex) =>
        countMatches(database, 'animals', {
          ...harvestFilter,
          occurredFrom: getMonthStart(scope.year, monthIndex).toISOString(),
          occurredBefore: getMonthStart(scope.year, monthIndex + 1).toISOString(),
        }),
      ),
    ),
    Promise.all(
      COUNTED_CATEGORIES.map(({ unit, filter }) =>
        countMatches(database, unit, { ...scopeFilter, ...filter }),
      ),
    ),
  ]);
  return {
    scope,
    harvest: sumHarvests(classHarvests),
    speciesHarvests: groupBySpecies(classHarvests),
    monthlyCounts,
    categoryCounts,
  };
}

export function hasTotals({ harvest, categoryCounts }: YearSummary): boolean {
  return harvest.animalCount > 0 || categoryCounts.some(count => count > 0);
}
