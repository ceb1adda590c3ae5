import type { ReferenceContent, Season, Species } from '../../types/reference';
import { getSeasonStatus, isAllYearSeason, type SeasonStatus } from './seasonStatus';

export interface SpeciesStatus {
  species: Species;
  /** Empty for a protected species. */
  seasonStatuses: SeasonStatus[];
  openSeasonCount: number;
}

export function getSpeciesSeasons(content: ReferenceContent, species: Species): Season[] {
  return content.seasons.filter(season => season.speciesId === species.id);
}

export function getSpeciesStatus(
  content: ReferenceContent,
  species: Species,
  date: Date,
): SpeciesStatus {
  const seasonStatuses = getSpeciesSeasons(content, species).map(season =>
    getSeasonStatus(season, date),
  );
  return {
    species,
    seasonStatuses,
    openSeasonCount: seasonStatuses.filter(status => status.isOpen).length,
  };
}

export function getSpeciesStatuses(content: ReferenceContent, date: Date): SpeciesStatus[] {
  return content.species.map(species => getSpeciesStatus(content, species, date));
}

export function isOpenAllYear(content: ReferenceContent, species: Species): boolean {
  return !species.protected && getSpeciesSeasons(content, species).every(isAllYearSeason);
}
