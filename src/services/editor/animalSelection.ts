import type { Entry } from '../../types/entry';
import type { AnimalClass, ReferenceContent, Species } from '../../types/reference';
import { getSpeciesStatus, type SpeciesStatus } from '../seasons/speciesStatus';
import { findSpecies } from '../species/speciesLookup';
import { getDetailNames } from './detailNames';
import type { EntryForm } from './entryForm';

const CLASS_FIELD_NAMES = ['sex', 'ageClass'] as const;

export interface AnimalSelection {
  species?: Species;
  animalClass?: AnimalClass;
  /** On the entry's date, limited to the seasons that the selected sex and age class allow. */
  status?: SpeciesStatus;
}

export function getAnimalSelection(
  content: ReferenceContent,
  form: Pick<EntryForm, 'type' | 'speciesId' | 'sex' | 'ageClass' | 'occurredAt'>,
  savedEntry: Entry | null,
): AnimalSelection {
  const { type, speciesId, occurredAt } = form;
  const species = findSpecies(content, speciesId);
  if (!species) {
    return {};
  }
  const detailNames = getDetailNames(type, savedEntry);
  const selectedNames = CLASS_FIELD_NAMES.filter(name => form[name] && detailNames.includes(name));
  const possibleClasses = species.animalClasses?.filter(candidate =>
    selectedNames.every(name => candidate[name] === form[name]),
  );
  const animalClass = possibleClasses?.length === 1 ? possibleClasses[0] : undefined;
  const seasons = content.seasons.filter(
    ({ id }) => possibleClasses?.some(({ seasonId }) => seasonId === id) ?? true,
  );
  const status = getSpeciesStatus({ ...content, seasons }, species, new Date(occurredAt));
  return { species, animalClass, status };
}

export function getHarvestNote({
  species,
  openSeasonCount,
}: SpeciesStatus): 'protectedSpecies' | 'closedSeason' | null {
  if (species.protected) {
    return 'protectedSpecies';
  }
  return openSeasonCount === 0 ? 'closedSeason' : null;
}
