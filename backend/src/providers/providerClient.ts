import axios, { isAxiosError, type AxiosInstance } from 'axios';
import type { FastifyBaseLogger } from 'fastify';
import { version } from '../../package.json';
import type { ProviderConfig } from './providerConfig';

const MAX_RESPONSE_BYTES = 1_000_000;

export function createProviderClient(
  baseURL: string,
  { contact, requestTimeoutMs = 6_000 }: ProviderConfig,
): AxiosInstance {
  const client = axios.create({
    baseURL,
    headers: { 'User-Agent': `Zalaz/${version} ${contact}` },
    maxContentLength: MAX_RESPONSE_BYTES,
    maxRedirects: 3,
  });
  // The `timeout` option of axios does not limit a body that keeps arriving slowly.
  client.interceptors.request.use(request => ({
    ...request,
    signal: AbortSignal.timeout(requestTimeoutMs),
  }));
  return client;
}

export function getResponseStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function logProviderFailure(log: FastifyBaseLogger, source: string, error: unknown): void {
  log.warn(
    { err: error, source, providerStatus: getResponseStatus(error) },
    'provider request failed',
  );
}
