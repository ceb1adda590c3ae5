import { useMemo } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { getSpeciesStatuses, type SpeciesStatus } from '../../services/seasons/speciesStatus';
import { searchSpecies } from '../../services/species/speciesSearch';

/** The species that match `query`. Each item keeps its identity while `date` does. */
export function useSpeciesStatuses(date: Date, query: string): SpeciesStatus[] {
  const { referenceContent } = usePlatform();
  const statuses = useMemo(
    () => getSpeciesStatuses(referenceContent, date),
    [referenceContent, date],
  );
  const matchingSpecies = searchSpecies(referenceContent, query);
  return statuses.filter(status => matchingSpecies.includes(status.species));
}
