import axios, {
  AxiosError,
  CanceledError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Connectivity } from '../../src/platform/device';

export interface FakeRequest {
  method: string;
  url: URL;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Returns undefined for a request that it does not serve. A promise that never settles times out. */
export type RequestHandler = (
  request: FakeRequest,
) => FakeResponse | Promise<FakeResponse> | undefined;

function dispatchRequest(
  handlers: readonly RequestHandler[],
  config: InternalAxiosRequestConfig,
): FakeResponse | Promise<FakeResponse> {
  const request = {
    method: (config.method ?? 'get').toUpperCase(),
    url: new URL(axios.getUri(config)),
    body: config.data ? JSON.parse(config.data) : undefined,
  };
  for (const handleRequest of handlers) {
    const response = handleRequest(request);
    if (response) {
      return response;
    }
  }
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** An axios instance without sockets. Offline, or with no matching handler, a request fails. */
export function createFakeHttpClient(
  handlers: readonly RequestHandler[],
  connectivity: Connectivity,
): AxiosInstance {
  return axios.create({
    async adapter(config) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let handleAbort: () => void;
      const {
        status,
        data,
        headers = {},
      } = await new Promise<FakeResponse>((resolve, reject) => {
        handleAbort = () => reject(new CanceledError());
        config.signal?.addEventListener?.('abort', handleAbort);
        if (config.timeout) {
          timer = setTimeout(
            () => reject(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config)),
            config.timeout,
          );
        }
        Promise.resolve(dispatchRequest(connectivity.isOnline() ? handlers : [], config)).then(
          resolve,
          reject,
        );
      }).finally(() => {
        clearTimeout(timer);
        config.signal?.removeEventListener?.('abort', handleAbort);
      });
      const response = { status, statusText: '', data, headers, config };
      if (config.validateStatus?.(status) === false) {
        throw new AxiosError(
          `Request failed with status code ${status}`,
          undefined,
          config,
          undefined,
          response,
        );
      }
      return response;
    },
  });
}
