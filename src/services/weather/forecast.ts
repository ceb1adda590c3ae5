import { startOfMinute } from 'date-fns/startOfMinute';
import {
  decodeStep,
  getRemainingSteps,
  type ForecastDay,
  type ForecastStep,
  type WeatherResponse,
} from '../../../contracts/weather';
import { formatIsoDate } from '../common/isoDate';

export interface Forecast {
  fetchedAt: string;
  isSample: boolean;
  /** One-hour steps for about 60 hours, then six-hour steps to about 9 days. */
  steps: ForecastStep[];
  days: ForecastDay[];
}

export function decodeForecast({ fetchedAt, isSample, hourly, daily }: WeatherResponse): Forecast {
  return { fetchedAt, isSample, steps: hourly.map(decodeStep), days: daily };
}

/** `now` is rounded down to the minute. */
export function getForecastAgeMs({ fetchedAt }: Forecast, now: Date): number {
  return now.getTime() - startOfMinute(fetchedAt).getTime();
}

/** Drops past steps and days, so that `steps[0]` is the current one. Null when no step remains. */
export function trimForecast(forecast: Forecast, now: Date): Forecast | null {
  const steps = getRemainingSteps(forecast.steps, now.getTime());
  const today = formatIsoDate(now);
  return steps.length > 0
    ? { ...forecast, steps, days: forecast.days.filter(day => day.date >= today) }
    : null;
}
