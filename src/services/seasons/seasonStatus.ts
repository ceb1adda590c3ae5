import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import type { Season } from '../../types/reference';

export interface SeasonStatus {
  season: Season;
  isOpen: boolean;
  /** Days until the last open day when open, or the first when closed; null for all-year seasons. */
  remainingDayCount: number | null;
}

function getMonthDay(date: Date): string {
  return lightFormat(date, 'MM-dd');
}

/** The start of the local day `monthDay` ("MM-DD") in `year`. */
export function getDateInYear(monthDay: string, year: number): Date {
  const [month, day] = monthDay.split('-').map(Number);
  return new Date(year, month - 1, day);
}

export function isAllYearSeason(season: Season): boolean {
  return season.startMonthDay === '01-01' && season.endMonthDay === '12-31';
}

/** Evaluates `season` on the local calendar day of `date`. */
export function getSeasonStatus(season: Season, date: Date): SeasonStatus {
  const { startMonthDay, endMonthDay } = season;
  const monthDay = getMonthDay(date);
  const isOpen =
    startMonthDay <= endMonthDay
      ? monthDay >= startMonthDay && monthDay <= endMonthDay
      : monthDay >= startMonthDay || monthDay <= endMonthDay;
  if (isAllYearSeason(season)) {
    return { season, isOpen, remainingDayCount: null };
  }
  const nextMonthDay = isOpen ? endMonthDay : startMonthDay;
  const nextDate = getDateInYear(
    nextMonthDay,
    date.getFullYear() + (nextMonthDay < monthDay ? 1 : 0),
  );
  return { season, isOpen, remainingDayCount: differenceInCalendarDays(nextDate, date) };
}
