import type { EntryDetails } from '../../types/entry';
import type { Language } from '../../types/language';
import type { AnimalClass, ReferenceContent, Species } from '../../types/reference';

export function findSpecies(
  content: ReferenceContent,
  speciesId: string | null,
): Species | undefined {
  return content.species.find(species => species.id === speciesId);
}

export function getSpeciesName(species: Species, language: Language): string {
  return language === 'sl' ? species.nameSl : species.nameEn;
}

export function findAnimalClass(
  species: Species,
  { sex, ageClass }: EntryDetails,
): AnimalClass | undefined {
  return species.animalClasses?.find(
    animalClass => animalClass.sex === sex && animalClass.ageClass === ageClass,
  );
}
