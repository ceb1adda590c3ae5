import { millisecondsInHour } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getRemainingSteps, type ForecastStep } from '../../../contracts/weather';
import type { GeoPoint } from '../../types/geo';
import { formatIsoDate } from '../common/isoDate';
import { getSkyDay } from '../sky/skyDay';

export const TIMELINE_HOUR_COUNT = 48;

export interface TwilightMark {
  event: 'civilDawn' | 'civilDusk';
  time: Date;
  /** 0 at the start of the timeline and 1 at its end. It may be outside that range. */
  fraction: number;
}

/** The index of the timeline's hour that contains `time`, or 0 when there is none. */
export function getHourIndex(startTime: Date, time: Date): number {
  const hourIndex = Math.floor((time.getTime() - startTime.getTime()) / millisecondsInHour);
  return hourIndex >= 0 && hourIndex <= TIMELINE_HOUR_COUNT ? hourIndex : 0;
}

export function findStepAt(steps: readonly ForecastStep[], time: Date): ForecastStep | undefined {
  return getRemainingSteps(steps, time.getTime()).find(step => new Date(step.time) <= time);
}

/** Dawn and dusk of each local day that the timeline touches. */
export function getDaylightSpans(
  startTime: Date,
  point: GeoPoint,
): [dawn: TwilightMark, dusk: TwilightMark][] {
  const durationMs = TIMELINE_HOUR_COUNT * millisecondsInHour;
  const days = eachDayOfInterval({ start: startTime, end: startTime.getTime() + durationMs });
  const buildMark = (event: TwilightMark['event'], time: Date): TwilightMark => ({
    event,
    time,
    fraction: (time.getTime() - startTime.getTime()) / durationMs,
  });
  return days.flatMap(day => {
    const { civilDawn, civilDusk } = getSkyDay(formatIsoDate(day), point);
    return civilDawn && civilDusk
      ? [[buildMark('civilDawn', civilDawn), buildMark('civilDusk', civilDusk)]]
      : [];
  });
}
