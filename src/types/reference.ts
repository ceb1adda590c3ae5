import type { AgeClass, Sex } from './entry';
import type { LocalizedText } from './language';

export const SPECIES_CATEGORIES = ['hoofedGame', 'smallGame', 'birds', 'predators'] as const;
export type SpeciesCategory = (typeof SPECIES_CATEGORIES)[number];

/** The hunters' term for one sex and age class of a species, and the season that covers it. */
export interface AnimalClass {
  sex: Sex;
  ageClass: AgeClass;
  name: LocalizedText;
  seasonId: string;
}

export interface Species {
  id: string;
  nameSl: string;
  nameEn: string;
  latin: string;
  category: SpeciesCategory;
  iconKey: string;
  protected: boolean;
  description: LocalizedText;
  size: LocalizedText;
  habitat: LocalizedText;
  matingSeason: LocalizedText;
  /** Further search terms, such as the collective "srnjad". */
  aliases?: readonly string[];
  /** Ids of the protected species that can be mistaken for this game species. */
  lookAlikeIds?: readonly string[];
  /** Present for hoofed game: one item for each combination of sex and age class. */
  animalClasses?: readonly AnimalClass[];
}

export interface Season {
  id: string;
  speciesId: string;
  subgroup: LocalizedText | null;
  /** First open day, "MM-DD". */
  startMonthDay: string;
  /** Last open day, "MM-DD". Earlier than `startMonthDay` when the season wraps past new year. */
  endMonthDay: string;
  note: LocalizedText | null;
  /** A short restriction that is part of every "Open" badge of this season. */
  qualifier?: LocalizedText;
}

export interface RegulationLink {
  id: string;
  kind: 'legislation' | 'resource';
  title: LocalizedText;
  summary: LocalizedText;
  url: string;
  order: number;
}

export interface ReferenceContent {
  /** The date on which the content was compiled, "YYYY-MM-DD". It also serves as the version. */
  version: string;
  seasonsDecree: string;
  species: readonly Species[];
  seasons: readonly Season[];
  regulationLinks: readonly RegulationLink[];
}
