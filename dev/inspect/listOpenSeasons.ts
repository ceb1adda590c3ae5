import { REFERENCE_CONTENT } from '../../src/data/referenceContent';
import { getSpeciesStatuses } from '../../src/services/seasons/speciesStatus';
import { parseDateArgument } from './parseDateArgument';

export function listOpenSeasons(date: string): object {
  const openSeasons = getSpeciesStatuses(REFERENCE_CONTENT, parseDateArgument(date)).flatMap(
    ({ species, seasonStatuses }) =>
      seasonStatuses
        .filter(status => status.isOpen)
        .map(({ season: { startMonthDay, endMonthDay } }) => ({
          latin: species.latin,
          startMonthDay,
          endMonthDay,
        })),
  );
  return { date, openSeasons };
}
