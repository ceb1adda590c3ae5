import type { FastifyBaseLogger } from 'fastify';
import { LruMap } from 'toad-cache';
import {
  encodeStep,
  getForecastKey,
  getRemainingSteps,
  roundForecastPoint,
  type ForecastPoint,
  type WeatherResponse,
} from '../../../../contracts/weather';
import { HttpError } from '../../http/httpError';
import type { ProviderConfig } from '../../providers/providerConfig';
import { createMetClient, type ProviderForecast } from './metClient';

/** Slovenia has about 24,000 keys. A record takes about 40 kB. */
const MAX_RECORD_COUNT = 2_000;
const RETRY_DELAY_MS = 30_000;

interface CacheRecord {
  forecast: ProviderForecast | undefined;
  refreshAtMs: number;
}

export function createWeatherService(
  config: ProviderConfig,
  log: FastifyBaseLogger,
): (point: ForecastPoint) => Promise<WeatherResponse> {
  const fetchForecast = createMetClient(config, log);
  const records = new LruMap<CacheRecord>(MAX_RECORD_COUNT);
  // Separate, so that failed requests for new keys do not evict the forecasts that bridge an outage.
  const failureRecords = new LruMap<CacheRecord>(MAX_RECORD_COUNT);
  const pendingRefreshes = new Map<string, Promise<CacheRecord>>();

  async function refreshRecord(key: string, point: ForecastPoint): Promise<CacheRecord> {
    const previous = records.get(key)?.forecast;
    const forecast = await fetchForecast(roundForecastPoint(point), previous);
    const record = {
      forecast: forecast ?? previous,
      refreshAtMs: forecast?.expiresAtMs ?? Date.now() + RETRY_DELAY_MS,
    };
    (record.forecast ? records : failureRecords).set(key, record);
    pendingRefreshes.delete(key);
    return record;
  }

  function getRecord(point: ForecastPoint): CacheRecord | Promise<CacheRecord> {
    const key = getForecastKey(point);
    const record = records.get(key) ?? failureRecords.get(key);
    if (record && Date.now() < record.refreshAtMs) {
      return record;
    }
    const refresh = pendingRefreshes.get(key) ?? refreshRecord(key, point);
    pendingRefreshes.set(key, refresh);
    return refresh;
  }

  return async point => {
    const { forecast } = await getRecord(point);
    const steps = getRemainingSteps(forecast?.steps ?? [], Date.now());
    if (!forecast || steps.length === 0) {
      throw new HttpError(503, 'forecast provider is unavailable');
    }
    return {
      fetchedAt: forecast.fetchedAt,
      isSample: config.isSample ?? false,
      current: steps[0],
      hourly: steps.map(encodeStep),
      daily: forecast.days,
    };
  };
}
