import type { HuntingGround } from '../../types/ground';
import { getSearchTerms } from '../common/searchText';

/** Hunters put these before a name ("LD Trebnje"), but the names in the data lack them. */
const GENERIC_PREFIX = /^(ld|lovska druzina|lovisce) /;

const searchNames = new WeakMap<HuntingGround, string>();

function normalizeName(text: string): string {
  return getSearchTerms(text.replace(/[-–.,()]/g, ' ')).join(' ');
}

function getSearchName(ground: HuntingGround): string {
  const searchName = searchNames.get(ground) ?? normalizeName(ground.name);
  searchNames.set(ground, searchName);
  return searchName;
}

/** The data abbreviates "Sv. Ana" and "Sl. Bistrica", which users also type in full. */
function expandAbbreviations(searchName: string): string {
  return searchName.replace(/^sv /, 'sveti sveta ').replace(/^sl /, 'slovenska ');
}

/** Finds grounds by name or code, the best match first. A blank `query` finds none. */
export function searchGrounds(grounds: readonly HuntingGround[], query: string): HuntingGround[] {
  const phrase = normalizeName(query).replace(GENERIC_PREFIX, '');
  if (phrase === '') {
    return [];
  }
  const terms = phrase.split(' ');

  function getMatchRank(ground: HuntingGround): number {
    const searchName = getSearchName(ground);
    if (searchName === phrase || Number(ground.groundCode) === Number(phrase)) {
      return 0;
    }
    if (searchName.startsWith(phrase) || ground.groundCode.startsWith(phrase)) {
      return 1;
    }
    return searchName.includes(` ${phrase}`) ? 2 : 3;
  }

  return grounds
    .filter(ground => {
      const text = `${expandAbbreviations(getSearchName(ground))} ${ground.groundCode}`;
      return terms.every(term => text.includes(term));
    })
    .map((ground, index) => ({ ground, index, rank: getMatchRank(ground) }))
    .sort((left, right) => left.rank - right.rank || left.index - right.index)
    .map(({ ground }) => ground);
}
