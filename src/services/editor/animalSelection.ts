import type { Entry } from '../../types/entry';
import type { AnimalClass, ReferenceContent, Species } from '../../types/reference';
import { getSpeciesStatus, type SpeciesStatus } from '../seasons/speciesStatus';
import { findAnimalClass, findSpecies } from '../species/speciesLookup';
import { getDetailNames } from './detailNames';
import type { EntryForm } from './entryForm';

export interface AnimalSelection {
  species?: Species;
  animalClass?: AnimalClass;
  /** On the entry's date, limited to the season of `animalClass` where one is selected. */
  status?: SpeciesStatus;
}

export function getAnimalSelection(
  content: ReferenceContent,
  form: Pick<EntryForm, 'type' | 'speciesId' | 'sex' | 'ageClass' | 'occurredAt'>,
  savedEntry: Entry | null,
): AnimalSelection {
  const { type, speciesId, sex, ageClass, occurredAt } = form;
  const species = findSpecies(content, speciesId);
  if (!species) {
    return {};
  }
  const hasClass = sex && ageClass && getDetailNames(type, savedEntry).includes('ageClass');
  const animalClass = hasClass ? findAnimalClass(species, { sex, ageClass }) : undefined;
  const seasons = content.seasons.filter(({ id }) => !animalClass || id === animalClass.seasonId);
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
