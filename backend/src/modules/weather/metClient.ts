import Bottleneck from 'bottleneck';
import type { FastifyBaseLogger } from 'fastify';
import type { ForecastDay, ForecastPoint } from '../../../../contracts/weather';
import {
  createProviderClient,
  getResponseStatus,
  logProviderFailure,
} from '../../providers/providerClient';
import type { ProviderConfig } from '../../providers/providerConfig';
import { parseMetForecast, type ProviderStep } from './parseMetForecast';
import { summarizeDays } from './summarizeDays';

/** The provider allows 20 requests a second. */
const MIN_REQUEST_INTERVAL_MS = 60;
const MAX_QUEUE_LENGTH = 100;
const MIN_LIFETIME_MS = 60_000;
const DEFAULT_LIFETIME_MS = 30 * 60_000;
/** 403 and 429 concern this client as a whole, so they suspend the requests for all positions. */
const SUSPENSION_MS = 5 * 60_000;

export interface ProviderForecast {
  steps: ProviderStep[];
  days: ForecastDay[];
  fetchedAt: string;
  expiresAtMs: number;
  lastModified: string | undefined;
}

/** Resolves to null when the provider fails or the queue is full. */
type FetchForecast = (
  point: ForecastPoint,
  previous?: ProviderForecast,
) => Promise<ProviderForecast | null>;

export function createMetClient(config: ProviderConfig, log: FastifyBaseLogger): FetchForecast {
  const client = createProviderClient(config.forecastBaseUrl, config);
  const limiter = new Bottleneck({ minTime: MIN_REQUEST_INTERVAL_MS });
  let queueLength = 0;
  let suspendedUntilMs = 0;

  async function requestForecast(
    point: ForecastPoint,
    previous?: ProviderForecast,
  ): Promise<ProviderForecast> {
    const { status, headers, data } = await client.get(
      '/weatherapi/locationforecast/2.0/complete',
      {
        params: point,
        headers: { 'If-Modified-Since': previous?.lastModified },
        validateStatus: code => [200, 203, 304].includes(code),
      },
    );
    if (status === 203) {
      log.warn('Locationforecast 2.0 is deprecated: the provider answered with status 203');
    }
    const unmodified = status === 304 ? previous : undefined;
    const steps = unmodified?.steps ?? parseMetForecast(data);
    const nowMs = Date.now();
    return {
      steps,
      days: summarizeDays(steps),
      fetchedAt: new Date(nowMs).toISOString(),
      expiresAtMs: Math.max(
        Date.parse(headers.expires) || nowMs + DEFAULT_LIFETIME_MS,
        nowMs + MIN_LIFETIME_MS,
      ),
      lastModified: headers['last-modified'] ?? unmodified?.lastModified,
    };
  }

  const isSuspended = (): boolean => Date.now() < suspendedUntilMs;

  return async (point, previous) => {
    // Bottleneck's `highWater` does not count the jobs that wait only for `minTime`.
    if (isSuspended() || queueLength >= MAX_QUEUE_LENGTH) {
      return null;
    }
    queueLength += 1;
    try {
      return await limiter.schedule(async () =>
        isSuspended() ? null : requestForecast(point, previous),
      );
    } catch (error) {
      const status = getResponseStatus(error);
      if (status === 403 || status === 429) {
        suspendedUntilMs = Date.now() + SUSPENSION_MS;
      }
      logProviderFailure(log, 'forecast', error);
      return null;
    } finally {
      queueLength -= 1;
    }
  };
}
