import { entries as englishLabels } from '../../../i18n/en/entries';
import { entries as slovenianLabels } from '../../../i18n/sl/entries';
import type { EntryContent } from '../../../types/entry';
import { normalizeSearchText } from '../../common/searchText';

const MAX_CACHE_SIZE = 1000;

/** Returns the meaning of a term, or undefined for an unknown term. */
export type LookUpTerm<Meaning> = (term: string) => Meaning | undefined;

type LabelGroup = 'types' | 'sexes' | 'ageClasses' | 'facilityKinds' | 'eventKinds';
type LabelKey<Group extends LabelGroup> = keyof (typeof englishLabels)[Group] & string;

/** Ignores case, diacritics, spacing and punctuation. */
export function normalizeTerm(term: string): string {
  return normalizeSearchText(term.replace('²', '2')).replace(/[^a-z0-9]/g, '');
}

/** Of two definitions of one term, the later applies. */
export function createVocabulary<Meaning>(
  definitions: readonly (readonly [term: string, meaning: Meaning])[],
): LookUpTerm<Meaning> {
  const meanings = new Map(definitions.map(([term, meaning]) => [normalizeTerm(term), meaning]));
  // A column repeats a few spellings, and Unicode normalization is a slow native call on Hermes.
  const normalizedTerms = new Map<string, string>();
  return term => {
    let normalizedTerm = normalizedTerms.get(term);
    if (normalizedTerm === undefined) {
      normalizedTerm = normalizeTerm(term);
      if (normalizedTerms.size >= MAX_CACHE_SIZE) {
        normalizedTerms.clear();
      }
      normalizedTerms.set(term, normalizedTerm);
    }
    return meanings.get(normalizedTerm);
  };
}

function listDefinitions<Group extends LabelGroup>(
  group: Group,
  synonyms: Partial<Record<LabelKey<Group>, string[]>> = {},
): (readonly [string, LabelKey<Group>])[] {
  const labelSets: Record<string, string>[] = [englishLabels[group], slovenianLabels[group]];
  return (Object.keys(labelSets[0]) as LabelKey<Group>[]).flatMap(key =>
    [key, ...labelSets.map(labels => labels[key]), ...(synonyms[key] ?? [])].map(
      term => [term, key] as const,
    ),
  );
}

const FACILITY_DEFINITIONS = listDefinitions('facilityKinds', {
  hide: ['visoka preža'],
  cabin: ['koča'],
});
const EVENT_DEFINITIONS = listDefinitions('eventKinds');
const TYPE_DEFINITIONS = listDefinitions('types', {
  harvest: ['uplenitev'],
  facility: ['objekt'],
  observation: ['opazovanje'],
  plannedActivity: ['planned', 'načrtovano', 'načrt'],
});

export const lookUpFacilityKind = createVocabulary(FACILITY_DEFINITIONS);
export const lookUpEventKind = createVocabulary(EVENT_DEFINITIONS);
export const lookUpSex = createVocabulary(
  listDefinitions('sexes', { male: ['m', 'moški'], female: ['f', 'ž', 'ženski'] }),
);
export const lookUpAgeClass = createVocabulary(
  listDefinitions('ageClasses', {
    firstYear: ['mladič'],
    secondYear: ['yearling', 'enoletni', 'enoletna'],
    adult: ['odrasel', 'odrasla'],
  }),
);

/** A kind such as "preža" or "povoz" also names its type. */
export const lookUpType = createVocabulary<
  Pick<EntryContent, 'type' | 'facilityKind' | 'eventKind'>
>([
  ...FACILITY_DEFINITIONS.map(
    ([term, facilityKind]) => [term, { type: 'facility', facilityKind }] as const,
  ),
  ...EVENT_DEFINITIONS.map(([term, eventKind]) => [term, { type: 'event', eventKind }] as const),
  ...TYPE_DEFINITIONS.map(([term, type]) => [term, { type }] as const),
]);
