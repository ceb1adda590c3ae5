import { z } from 'zod';

const weatherConditionSchema = z.enum([
  'clear',
  'fair',
  'partlyCloudy',
  'cloudy',
  'fog',
  'lightRain',
  'rain',
  'heavyRain',
  'lightRainShowers',
  'rainShowers',
  'heavyRainShowers',
  'lightSleet',
  'sleet',
  'heavySleet',
  'lightSleetShowers',
  'sleetShowers',
  'heavySleetShowers',
  'lightSnow',
  'snow',
  'heavySnow',
  'lightSnowShowers',
  'snowShowers',
  'heavySnowShowers',
]);

export const WEATHER_CONDITIONS = weatherConditionSchema.options;

/** Null where the provider has no value. It must not be displayed as 0. */
const quantitySchema = z.number().nullable();

const weatherSymbolSchema = z.object({
  condition: weatherConditionSchema.nullable(),
  hasThunder: z.boolean(),
  isNight: z.boolean(),
});

const windSchema = z.object({ windSpeedMps: quantitySchema, windFromDegrees: quantitySchema });

/** The symbol and the precipitation cover `durationHours` from `time`; the rest holds at `time`. */
const forecastStepSchema = z.object({
  time: z.iso.datetime(),
  durationHours: z.number(),
  ...weatherSymbolSchema.shape,
  temperatureC: quantitySchema,
  apparentTemperatureC: quantitySchema,
  precipitationMm: quantitySchema,
  ...windSchema.shape,
  pressureHpa: quantitySchema,
  humidityPercent: quantitySchema,
});

/** A Europe/Ljubljana day, with its strongest wind. */
const forecastDaySchema = z.object({
  date: z.iso.date(),
  isPartial: z.boolean(),
  ...weatherSymbolSchema.shape,
  minTemperatureC: quantitySchema,
  maxTemperatureC: quantitySchema,
  precipitationMm: quantitySchema,
  ...windSchema.shape,
});

const STEP_FIELDS = forecastStepSchema.keyof().options;

export const weatherResponseSchema = z.object({
  fetchedAt: z.iso.datetime().describe('When the provider last delivered or confirmed the data.'),
  isSample: z.boolean().describe('True when the provider serves generated data.'),
  current: forecastStepSchema,
  hourly: z
    .array(z.array(z.unknown()))
    .describe(`One-hour steps, then six-hour steps, as rows of ${STEP_FIELDS.join(', ')}.`),
  daily: z.array(forecastDaySchema),
});

export type WeatherCondition = z.infer<typeof weatherConditionSchema>;
export type WeatherSymbol = z.infer<typeof weatherSymbolSchema>;
export type Wind = z.infer<typeof windSchema>;
export type ForecastStep = z.infer<typeof forecastStepSchema>;
export type ForecastDay = z.infer<typeof forecastDaySchema>;
export type WeatherResponse = z.infer<typeof weatherResponseSchema>;

/** Field names would make up two thirds of the response, which phones load over a weak signal. */
export function encodeStep(step: ForecastStep): unknown[] {
  return STEP_FIELDS.map(field => step[field]);
}

export function decodeStep(row: readonly unknown[]): ForecastStep {
  return forecastStepSchema.parse(
    Object.fromEntries(STEP_FIELDS.map((field, index) => [field, row[index]])),
  );
}

/** The steps that have not ended at `timeMs`. */
export function getRemainingSteps<Step extends ForecastStep>(
  steps: readonly Step[],
  timeMs: number,
): Step[] {
  return steps.filter(step => Date.parse(step.time) + step.durationHours * 3_600_000 > timeMs);
}

export interface ForecastPoint {
  lat: number;
  lon: number;
}

/** Forecasts are requested and cached per 0.01°. */
export function roundForecastPoint({ lat, lon }: ForecastPoint): ForecastPoint {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export function getForecastKey(point: ForecastPoint): string {
  const { lat, lon } = roundForecastPoint(point);
  return `${lat},${lon}`;
}
