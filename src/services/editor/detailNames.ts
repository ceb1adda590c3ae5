import type { Entry, EntryDetails, EntryType } from '../../types/entry';

export type DetailName = Exclude<keyof EntryDetails, 'accuracyMeters'>;

const DETAIL_NAMES_BY_TYPE: Record<EntryType, readonly DetailName[]> = {
  harvest: ['sex', 'ageClass', 'animalCount', 'weightKg', 'tagNumber'],
  damage: ['cropName', 'areaSquareMeters'],
  facility: ['facilityKind'],
  event: ['eventKind'],
  observation: ['animalCount'],
  plannedActivity: ['endsAt', 'groupCode'],
};

const DETAIL_NAMES = [...new Set(Object.values(DETAIL_NAMES_BY_TYPE).flat())];

/**
 * The details that the editor shows and saves. An imported entry can carry details of other types,
 * such as the weight of a roadkill; it keeps them until its type changes.
 */
export function getDetailNames(type: EntryType, savedEntry: Entry | null): DetailName[] {
  return DETAIL_NAMES.filter(
    name =>
      DETAIL_NAMES_BY_TYPE[type].includes(name) ||
      (savedEntry?.type === type && savedEntry[name] !== undefined),
  );
}
