import type { ReferenceContent } from '../../types/reference';
import { getSearchTerms, matchesQuery } from '../common/searchText';
import { searchSpecies } from '../species/speciesSearch';
import type { SqlCondition } from '../storage/sqlStatements';

/** The keys share one parameter: one each would pass the limit for a query of many short words. */
function buildKeyConditions(keySql: string, keys: readonly string[]): SqlCondition[] {
  return keys.length > 0
    ? [{ sql: `instr(?, ',' || ${keySql} || ',')`, parameters: [`,${keys.join(',')},`] }]
    : [];
}

function buildTermCondition(content: ReferenceContent, term: string): SqlCondition {
  const speciesIds: string[] = [];
  const animalClassKeys: string[] = [];
  for (const species of searchSpecies(content, term)) {
    const { id, nameSl, nameEn, latin, aliases = [], animalClasses = [] } = species;
    if (matchesQuery([nameSl, nameEn, latin, ...aliases].join('\n'), term)) {
      speciesIds.push(id);
    } else {
      // "Hind" identifies red deer, but must not match the entry of a stag.
      animalClassKeys.push(
        ...animalClasses
          .filter(({ name }) => matchesQuery(`${name.sl}\n${name.en}`, term))
          .map(({ sex, ageClass }) => id + sex + ageClass),
      );
    }
  }
  const alternatives = [
    { sql: 'instr(searchText, ?)', parameters: [term] },
    ...buildKeyConditions('speciesId', speciesIds),
    ...buildKeyConditions('speciesId || sex || ageClass', animalClassKeys),
  ];
  return {
    sql: alternatives.map(({ sql }) => sql).join(' OR '),
    parameters: alternatives.flatMap(({ parameters }) => parameters),
  };
}

/** One condition for each distinct word of `query`. */
export function buildSearchConditions(content: ReferenceContent, query = ''): SqlCondition[] {
  return [...new Set(getSearchTerms(query))].map(term => buildTermCondition(content, term));
}
