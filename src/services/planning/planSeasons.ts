import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { EntryContent } from '../../types/entry';
import type { ReferenceContent } from '../../types/reference';
import { getHarvestNote } from '../editor/animalSelection';
import { getSpeciesStatuses, type SpeciesStatus } from '../seasons/speciesStatus';

export interface PlanSeasons {
  /** The start of the plan, on whose day every status is evaluated. */
  date: Date;
  selectedStatus: SpeciesStatus | undefined;
  otherOpenStatuses: SpeciesStatus[];
  warning: ReturnType<typeof getHarvestNote> | 'endingSeason';
}

function getWarning(status: SpeciesStatus, extraDayCount: number): PlanSeasons['warning'] {
  const hasEndingSeason = status.seasonStatuses.some(
    ({ isOpen, remainingDayCount }) => isOpen && (remainingDayCount ?? Infinity) < extraDayCount,
  );
  return hasEndingSeason ? 'endingSeason' : getHarvestNote(status);
}

export function getPlanSeasons(
  content: ReferenceContent,
  { speciesId, occurredAt, endsAt = occurredAt }: EntryContent,
): PlanSeasons {
  const date = new Date(occurredAt);
  const statuses = getSpeciesStatuses(content, date);
  const selectedStatus = statuses.find(({ species }) => species.id === speciesId);
  return {
    date,
    selectedStatus,
    otherOpenStatuses: statuses.filter(
      status => status !== selectedStatus && status.openSeasonCount > 0,
    ),
    warning: selectedStatus
      ? getWarning(selectedStatus, differenceInCalendarDays(endsAt, date))
      : null,
  };
}
