import { tzOffset } from '@date-fns/tz';
import type { ForecastDay } from '../../../../contracts/weather';
import type { ProviderStep } from './parseMetForecast';

const HOUR_MS = 3_600_000;
const MIDDAY_HOUR = 13;
/** Less precipitation than this does not determine the symbol of a day. */
const MIN_SIGNIFICANT_PRECIPITATION_MM = 0.3;

/** One hour of a step, in Europe/Ljubljana time. */
interface StepHour {
  date: string;
  hourOfDay: number;
  step: ProviderStep;
  precipitationMm: number | null;
  temperaturesC: (number | null)[];
}

/** Precipitation is spread evenly. The extremes go to the middle hour, whose day has most of the step. */
function splitStep(step: ProviderStep): StepHour[] {
  const { durationHours, precipitationMm } = step;
  return Array.from({ length: durationHours }, (_, hourIndex) => {
    const timeMs = Date.parse(step.time) + hourIndex * HOUR_MS;
    const wallTime = new Date(timeMs + tzOffset('Europe/Ljubljana', new Date(timeMs)) * 60_000);
    return {
      date: wallTime.toISOString().slice(0, 10),
      hourOfDay: wallTime.getUTCHours(),
      step,
      precipitationMm: precipitationMm && precipitationMm / durationHours,
      temperaturesC: [
        ...(hourIndex === 0 ? [step.temperatureC] : []),
        ...(hourIndex === Math.floor(durationHours / 2) ? step.temperatureExtremesC : []),
      ],
    };
  });
}

function findPeakStep(hours: StepHour[], getScore: (hour: StepHour) => number): ProviderStep {
  return hours.reduce((peak, hour) => (getScore(hour) > getScore(peak) ? hour : peak)).step;
}

function summarizeDay(hours: StepHour[]): ForecastDay {
  const temperatures = hours.flatMap(hour => hour.temperaturesC).filter(value => value !== null);
  const amounts = hours.map(hour => hour.precipitationMm).filter(value => value !== null);
  const totalMm = Number(amounts.reduce((sum, amount) => sum + amount, 0).toFixed(1));
  const { windSpeedMps, windFromDegrees } = findPeakStep(
    hours,
    hour => hour.step.windSpeedMps ?? -1,
  );
  const { condition, hasThunder } = findPeakStep(hours, hour =>
    totalMm >= MIN_SIGNIFICANT_PRECIPITATION_MM
      ? (hour.precipitationMm ?? 0)
      : -Math.abs(hour.hourOfDay - MIDDAY_HOUR),
  );
  return {
    date: hours[0].date,
    isPartial: hours[0].hourOfDay > 0 || hours[hours.length - 1].hourOfDay < 23,
    condition,
    hasThunder,
    isNight: false,
    minTemperatureC: temperatures.length > 0 ? Math.min(...temperatures) : null,
    maxTemperatureC: temperatures.length > 0 ? Math.max(...temperatures) : null,
    precipitationMm: amounts.length === hours.length ? totalMm : null,
    windSpeedMps,
    windFromDegrees,
  };
}

export function summarizeDays(steps: readonly ProviderStep[]): ForecastDay[] {
  const hours = steps.flatMap(splitStep);
  const dates = new Set(hours.map(hour => hour.date));
  return Array.from(dates, date => summarizeDay(hours.filter(hour => hour.date === date)));
}
