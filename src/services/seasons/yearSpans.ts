import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getDaysInYear } from 'date-fns/getDaysInYear';
import type { Season } from '../../types/reference';
import { getDateInYear } from './seasonStatus';

/** A part of the calendar year; both values are fractions from 0 to 1. */
interface YearSpan {
  start: number;
  end: number;
}

export function getDaySpan(date: Date): YearSpan {
  const dayNumber = getDayOfYear(date);
  const dayCount = getDaysInYear(date);
  return { start: (dayNumber - 1) / dayCount, end: dayNumber / dayCount };
}

/** Returns two spans for a season that wraps past new year. */
export function getSeasonSpans(season: Season, year: number): YearSpan[] {
  const { start } = getDaySpan(getDateInYear(season.startMonthDay, year));
  const { end } = getDaySpan(getDateInYear(season.endMonthDay, year));
  return start < end
    ? [{ start, end }]
    : [
        { start: 0, end },
        { start, end: 1 },
      ];
}
