import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';
import { getMoonIllumination, getMoonTimes, getTimes } from 'suncalc';
import type { GeoPoint } from '../../types/geo';
import { getMoonPhase, type MoonPhase } from './moonPhase';

/** An event is null on a day on which it does not occur. */
export interface SkyDay {
  civilDawn: Date | null;
  sunrise: Date | null;
  sunset: Date | null;
  civilDusk: Date | null;
  moonrise: Date | null;
  moonset: Date | null;
  /** The illuminated fraction of the disc at 12:00 UTC, from 0 to 1. */
  moonIllumination: number;
  isMoonWaxing: boolean;
  moonPhase: MoonPhase;
}

/** Minutes east of UTC at `instant`. */
type GetUtcOffset = (instant: Date) => number;

function getDeviceUtcOffset(instant: Date): number {
  return -instant.getTimezoneOffset();
}

/**
 * `isoDate` is "YYYY-MM-DD". `getUtcOffset` defines the time zone of that day: it is a function
 * because Hermes cannot reliably resolve the offset of a named zone.
 */
export function getSkyDay(
  isoDate: string,
  { lat, lon }: GeoPoint,
  getUtcOffset: GetUtcOffset = getDeviceUtcOffset,
): SkyDay {
  const utcNoon = new Date(`${isoDate}T12:00:00Z`);
  const [dayStart, noon, dayEnd] = [-12, 0, 12].map(hourCount => {
    const wallTime = addHours(utcNoon, hourCount);
    return subMinutes(wallTime, getUtcOffset(subMinutes(wallTime, getUtcOffset(wallTime))));
  });
  const sunTimes = getTimes(noon, lat, lon, 0, getUtcOffset(noon));
  const illumination = getMoonIllumination(utcNoon);

  // suncalc scans 24 hours, but the day of a clock change has 23 or 25.
  const utcOffsets = new Set([getUtcOffset(dayStart), getUtcOffset(dayEnd)]);
  const moonTimes = Array.from(utcOffsets, offset => getMoonTimes(noon, lat, lon, offset));
  const findMoonEvent = (eventName: 'rise' | 'set'): Date | null =>
    moonTimes
      .map(times => times[eventName])
      .find(instant => instant && instant >= dayStart && instant < dayEnd) ?? null;

  return {
    civilDawn: sunTimes.dawn,
    sunrise: sunTimes.sunrise,
    sunset: sunTimes.sunset,
    civilDusk: sunTimes.dusk,
    moonrise: findMoonEvent('rise'),
    moonset: findMoonEvent('set'),
    moonIllumination: illumination.fraction,
    isMoonWaxing: illumination.waxing,
    moonPhase: getMoonPhase(dayStart, dayEnd),
  };
}
