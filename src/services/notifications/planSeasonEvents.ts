import { addYears } from 'date-fns/addYears';
import { setHours } from 'date-fns/setHours';
import type { Season } from '../../types/reference';
import { formatIsoDate } from '../common/isoDate';
import { getDateInYear, isAllYearSeason } from '../seasons/seasonStatus';
import type { NotificationPref } from './notificationPref';

const NOTIFICATION_HOUR = 8;
const PLANNED_YEAR_COUNT = 2;
/** Below the platform limits of 50 (Android) and 64 (iOS) pending triggers. */
const MAX_TRIGGER_COUNT = 48;

/** A date on which followed seasons open or have their last day. */
export interface SeasonEvent {
  date: string;
  time: Date;
  openingSeasons: Season[];
  endingSeasons: Season[];
}

/** Lists the events that are still to be notified, earliest first. */
export function planSeasonEvents(
  seasons: readonly Season[],
  pref: NotificationPref,
  now: Date,
): SeasonEvent[] {
  const followedSeasons = seasons.filter(
    season =>
      pref.enabled && pref.speciesIds.includes(season.speciesId) && !isAllYearSeason(season),
  );
  const monthDays = [
    ...new Set(followedSeasons.flatMap(season => [season.startMonthDay, season.endMonthDay])),
  ].sort();
  const years = Array.from(
    { length: PLANNED_YEAR_COUNT + 1 },
    (_item, offset) => now.getFullYear() + offset,
  );
  const lastTime = addYears(now, PLANNED_YEAR_COUNT);

  return years
    .flatMap(year =>
      monthDays.map(monthDay => {
        const time = setHours(getDateInYear(monthDay, year), NOTIFICATION_HOUR);
        return {
          date: formatIsoDate(time),
          time,
          openingSeasons: followedSeasons.filter(season => season.startMonthDay === monthDay),
          endingSeasons: followedSeasons.filter(season => season.endMonthDay === monthDay),
        };
      }),
    )
    .filter(({ date, time }) => time > now && time <= lastTime && date > (pref.lastSentDate ?? ''))
    .slice(0, MAX_TRIGGER_COUNT);
}
