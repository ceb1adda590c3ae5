import type { ReferenceContent, Species } from '../../types/reference';
import { getSearchTerms, normalizeSearchText } from '../common/searchText';
import { getSpeciesSeasons } from '../seasons/speciesStatus';

const searchTextsByContent = new WeakMap<ReferenceContent, string[]>();

function buildSearchText(content: ReferenceContent, species: Species): string {
  const localizedNames = [
    ...getSpeciesSeasons(content, species).map(season => season.subgroup),
    ...(species.animalClasses ?? []).map(animalClass => animalClass.name),
  ].flatMap(name => (name ? [name.sl, name.en] : []));
  return normalizeSearchText(
    [
      species.nameSl,
      species.nameEn,
      species.latin,
      ...(species.aliases ?? []),
      ...localizedNames,
    ].join('\n'),
  );
}

/** Matches Slovenian, English and Latin names, aliases and subgroups. An empty query matches all. */
export function searchSpecies(content: ReferenceContent, query: string): Species[] {
  const searchTexts =
    searchTextsByContent.get(content) ??
    content.species.map(species => buildSearchText(content, species));
  searchTextsByContent.set(content, searchTexts);
  const terms = getSearchTerms(query);
  return content.species.filter((_species, index) =>
    terms.every(term => searchTexts[index].includes(term)),
  );
}
