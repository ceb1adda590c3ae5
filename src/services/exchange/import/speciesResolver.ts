import type { EntryContent } from '../../../types/entry';
import type { Species } from '../../../types/reference';
import { MAX_DESCRIPTION_LENGTH } from '../../entries/entrySchema';
import { joinLines, truncateText } from '../text';
import type { ImportContext } from './importTypes';
import { createVocabulary } from './vocabulary';

type SpeciesFields = Pick<EntryContent, 'speciesId' | 'sex' | 'ageClass'>;
type Definition = readonly [term: string, fields: SpeciesFields];

/** For an unknown species, appends `speciesText` to the description. */
export type ResolveSpecies = (
  speciesText: string,
  description: string,
) => SpeciesFields & { description: string };

/**
 * Words that name exactly one species on their own. "Lanščak" and "zajec" fit several, and "ovca"
 * or "svinja" may be livestock.
 */
const SHORT_NAMES: Partial<Record<string, string[]>> = {
  'roe-deer': ['srnjak', 'roebuck'],
  'red-deer': ['jelen', 'košuta', 'stag', 'hind'],
  'alpine-ibex': ['kozorog', 'ibex'],
  'wild-boar': ['merjasec', 'ozimec', 'lanščakinja', 'boar'],
  'red-fox': ['lisjak', 'fox'],
  'golden-jackal': ['jackal'],
  'brown-bear': ['medved', 'bear'],
  'eurasian-lynx': ['lynx'],
  'edible-dormouse': ['polh'],
  'alpine-marmot': ['svizec', 'marmot'],
  'red-squirrel': ['veverica'],
  'common-pheasant': ['pheasant'],
  beaver: ['bober'],
  mallard: ['mlakarica'],
};

/** Search aliases that cover a whole family. */
const GENERIC_ALIASES = ['raca', 'duck'];

const MAX_UNKNOWN_SPECIES_LENGTH = 200;

function listClassDefinitions({ id: speciesId, animalClasses = [] }: Species): Definition[] {
  return animalClasses.flatMap(({ name, sex, ageClass }): Definition[] => [
    // "Ozimec" without "(samec)" gives only the age class.
    [name.sl.replace(/ \(.*/, ''), { speciesId, ageClass }],
    [name.sl, { speciesId, sex, ageClass }],
    [name.en, { speciesId, sex, ageClass }],
  ]);
}

function listDefinitions(species: Species): Definition[] {
  const speciesFields = { speciesId: species.id };
  const aliases = (species.aliases ?? []).filter(alias => !GENERIC_ALIASES.includes(alias));
  const names = [species.id, species.nameSl, species.nameEn, species.latin, ...aliases];
  const shortNames = SHORT_NAMES[species.id] ?? [];
  const classDefinitions = listClassDefinitions(species);
  const fieldsByClassTerm = new Map(classDefinitions);
  return [
    ...[...names, ...shortNames].flatMap(name =>
      classDefinitions.map(([term, fields]): Definition => [`${name} ${term}`, fields]),
    ),
    ...shortNames.map((name): Definition => {
      // "Jelen" is both the stag and the name of the species, so it implies no sex.
      const isSpeciesName = species.nameSl.endsWith(name);
      return [name, (!isSpeciesName && fieldsByClassTerm.get(name)) || speciesFields];
    }),
    ...names.map((name): Definition => [name, speciesFields]),
  ];
}

export function createSpeciesResolver({ referenceContent, t }: ImportContext): ResolveSpecies {
  const lookUpSpecies = createVocabulary(referenceContent.species.flatMap(listDefinitions));
  const label = t('exchange.unknownSpeciesLabel');
  return (speciesText, description) => {
    const fields = speciesText === '' ? { speciesId: null } : lookUpSpecies(speciesText);
    if (fields || description.length > MAX_DESCRIPTION_LENGTH) {
      return { speciesId: null, description, ...fields };
    }
    const note = `${label}: ${truncateText(speciesText, MAX_UNKNOWN_SPECIES_LENGTH)}`;
    const maxLength = MAX_DESCRIPTION_LENGTH - note.length - 1;
    return {
      speciesId: null,
      description: joinLines([truncateText(description, maxLength), note]),
    };
  };
}
