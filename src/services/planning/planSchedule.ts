import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import type { EntryContent } from '../../types/entry';
import type { Formatters } from '../common/formatters';
import { formatEntryTime } from '../entries/formatEntry';

/** The assumed duration of a plan without `endsAt`. */
export const DEFAULT_DURATION_HOURS = 12;

export type PlanSchedule = Pick<EntryContent, 'occurredAt' | 'endsAt'>;

export function getPlanEnd({ occurredAt, endsAt }: PlanSchedule): Date {
  return endsAt ? new Date(endsAt) : addHours(occurredAt, DEFAULT_DURATION_HOURS);
}

export function getPlanPhase(plan: PlanSchedule, now: Date): 'upcoming' | 'started' | 'ended' {
  if (now < new Date(plan.occurredAt)) {
    return 'upcoming';
  }
  return now < getPlanEnd(plan) ? 'started' : 'ended';
}

export function formatCountdown(plan: PlanSchedule, now: Date, t: TFunction): string {
  const phase = getPlanPhase(plan, now);
  if (phase !== 'upcoming') {
    return t(`planning.countdown.${phase}`);
  }
  const dayCount = differenceInCalendarDays(plan.occurredAt, now);
  return dayCount > 1
    ? t('planning.countdown.inDays', { count: dayCount })
    : t(`planning.countdown.${dayCount === 0 ? 'today' : 'tomorrow'}`);
}

/** "Saturday, 16 Jan 2027, 06:30 – 10:00" */
export function formatSchedule(plan: EntryContent, formatters: Formatters): string {
  const weekday = formatters.formatDatePattern(plan.occurredAt, 'EEEE');
  return `${weekday}, ${formatEntryTime(plan, formatters)}`;
}
