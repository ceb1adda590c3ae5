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

/** Drops past steps and days, so that `steps[0]` is the current one. Null when no step remains. */
export function trimForecast(forecast: Forecast, now: Date): Forecast | null {
  const steps = getRemainingSteps(forecast.steps, now.getTime());
  const today = formatIsoDate(now);
  return steps.length > 0
    ? { ...forecast, steps, days: forecast.days.filter(day => day.date >= today) }
    : null;
}
