import { z } from 'zod';
import type { ForecastStep } from '../../../../contracts/weather';
import { parseSymbolCode } from './metSymbols';

const quantitySchema = z.number().nullable().default(null);

const periodSchema = z
  .object({
    summary: z.object({ symbol_code: z.string().optional() }).optional(),
    details: z
      .object({
        precipitation_amount: quantitySchema,
        air_temperature_min: quantitySchema,
        air_temperature_max: quantitySchema,
      })
      .prefault({}),
  })
  .optional();

const instantSchema = z.object({
  air_temperature: quantitySchema,
  apparent_air_temperature: quantitySchema,
  air_pressure_at_sea_level: quantitySchema,
  relative_humidity: quantitySchema,
  wind_speed: quantitySchema,
  wind_from_direction: quantitySchema,
});

const itemSchema = z.object({
  time: z.iso.datetime(),
  data: z.object({
    instant: z.object({ details: instantSchema.prefault({}) }),
    next_1_hours: periodSchema,
    next_6_hours: periodSchema,
  }),
});

const forecastSchema = z.object({
  properties: z.object({ timeseries: z.array(itemSchema).min(2) }),
});

type Item = z.infer<typeof itemSchema>;

export interface ProviderStep extends ForecastStep {
  /** The extremes within a six-hour step. */
  temperatureExtremesC: (number | null)[];
}

/** The provider's periods overlap. A step lasts until `nextItem`, so that nothing counts twice. */
function convertItem({ time, data }: Item, nextItem: Item): ProviderStep {
  const gapHours = (Date.parse(nextItem.time) - Date.parse(time)) / 3_600_000;
  const usesSixHours = !data.next_1_hours || (gapHours > 1 && !!data.next_6_hours);
  const period = usesSixHours ? data.next_6_hours : data.next_1_hours;
  const periodHours = usesSixHours ? 6 : 1;
  const precipitationMm = period?.details.precipitation_amount ?? null;
  const { details } = data.instant;
  return {
    time,
    durationHours: gapHours,
    ...parseSymbolCode(period?.summary?.symbol_code),
    temperatureC: details.air_temperature,
    apparentTemperatureC: details.apparent_air_temperature,
    precipitationMm:
      precipitationMm && Number((precipitationMm * Math.min(gapHours / periodHours, 1)).toFixed(2)),
    windSpeedMps: details.wind_speed,
    windFromDegrees: details.wind_from_direction,
    pressureHpa: details.air_pressure_at_sea_level,
    humidityPercent: details.relative_humidity,
    temperatureExtremesC:
      period && gapHours === periodHours
        ? [period.details.air_temperature_min, period.details.air_temperature_max]
        : [],
  };
}

/** Parses a Locationforecast 2.0 body. Its last item has no period and only ends the last step. */
export function parseMetForecast(body: unknown): ProviderStep[] {
  const items = forecastSchema.parse(body).properties.timeseries;
  return items.slice(0, -1).map((item, index) => convertItem(item, items[index + 1]));
}
