import { z } from 'zod';
import {
  decodeStep,
  getForecastKey,
  roundForecastPoint,
  weatherResponseSchema,
} from '../../../contracts/weather';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { KeyValueStore } from '../../platform/storage';
import type { GeoPoint } from '../../types/geo';
import { measurePath } from '../coordinates/measurePath';
import { updateStoredValue, type StoredValueDefinition } from '../storage/storedValue';

const FRESH_DURATION_MS = 30 * 60_000;
const MAX_RECORD_COUNT = 20;
const MAX_SUBSTITUTE_DISTANCE_METERS = 30_000;
const REQUEST_TIMEOUT_MS = 20_000;

const weatherCacheSchema = z.object({
  key: z.string(),
  /** By the device's clock. The age of the data is `payload.fetchedAt`. */
  fetchedAt: z.iso.datetime(),
  payload: weatherResponseSchema,
});

export type WeatherCache = z.infer<typeof weatherCacheSchema>;

/** Newest first. */
export const STORED_WEATHER_CACHE: StoredValueDefinition<WeatherCache[]> = {
  key: 'weatherCache',
  schema: z.array(weatherCacheSchema),
  defaultValue: [],
};

/** Sends only the rounded position. */
export async function fetchWeather(
  { httpClient, backendUrl, clock }: Pick<PlatformServices, 'httpClient' | 'backendUrl' | 'clock'>,
  point: GeoPoint,
): Promise<WeatherCache> {
  const response = await httpClient.get(`${backendUrl}/weather`, {
    params: roundForecastPoint(point),
    timeout: REQUEST_TIMEOUT_MS,
  });
  const payload = weatherResponseSchema.parse(response.data);
  // A malformed row must throw before it can replace a valid record.
  payload.hourly.forEach(decodeStep);
  return { key: getForecastKey(point), fetchedAt: clock.now().toISOString(), payload };
}

export function storeWeather(store: KeyValueStore, record: WeatherCache): Promise<WeatherCache[]> {
  return updateStoredValue(store, STORED_WEATHER_CACHE, records =>
    [record, ...records.filter(({ key }) => key !== record.key)].slice(0, MAX_RECORD_COUNT),
  );
}

/** The absolute value expires a record after the clock was set back. */
export function isWeatherFresh({ fetchedAt }: WeatherCache, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(fetchedAt)) < FRESH_DURATION_MS;
}

export function parseForecastKey(key: string): GeoPoint {
  const [lat, lon] = key.split(',').map(Number);
  return { lat, lon };
}

/** In the choice of a record, one hour of age weighs as much as this distance. */
const METERS_PER_HOUR_OF_AGE = 500;

/** The nearest record, unless one slightly farther away is much newer. */
export function findClosestWeather(
  records: readonly WeatherCache[],
  key: string,
): WeatherCache | undefined {
  const point = parseForecastKey(key);
  return records
    .map(record => {
      const { distanceMeters } = measurePath(point, parseForecastKey(record.key));
      const fetchedAtHours = Date.parse(record.payload.fetchedAt) / 3_600_000;
      return {
        record,
        distanceMeters,
        cost: distanceMeters - fetchedAtHours * METERS_PER_HOUR_OF_AGE,
      };
    })
    .filter(({ distanceMeters }) => distanceMeters <= MAX_SUBSTITUTE_DISTANCE_METERS)
    .sort((left, right) => left.cost - right.cost)[0]?.record;
}
