import type { FastifyReply, FastifyRequest } from 'fastify';
import { buildFixtureServer } from '../../dev/fixtures/buildFixtureServer';
import { buildTestApp } from './groupHttp';

/** Returns false to leave the request to the fixture server. */
type ProviderOverride = (reply: FastifyReply, request: FastifyRequest) => unknown;

/** The real backend in front of the fixture server, with a `Date.now()` that can be advanced. */
export async function startRelay({ requestTimeoutMs = 30_000, ...appOptions } = {}) {
  const providerRequests: FastifyRequest[] = [];
  let override: ProviderOverride | null = null;
  const provider = buildFixtureServer().addHook('onRequest', (request, reply, done) => {
    providerRequests.push(request);
    if (!override || override(reply, request) === false) {
      done();
    }
  });
  const url = await provider.listen({ host: '127.0.0.1', port: 0 });
  const { app } = await buildTestApp({
    ...appOptions,
    providerConfig: {
      contact: 'operator@zalaz.test',
      forecastBaseUrl: url,
      radarBaseUrl: url,
      requestTimeoutMs,
    },
  });
  let clockOffsetMs = 0;
  const clockSpy = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => new Date().getTime() + clockOffsetMs);
  return {
    providerRequests,
    sendRequest: (path: string) => app.inject(path),
    overrideProvider(nextOverride: ProviderOverride | null) {
      override = nextOverride;
    },
    advanceMinutes(minuteCount: number) {
      clockOffsetMs += minuteCount * 60_000;
    },
    async stopRelay() {
      clockSpy.mockRestore();
      await Promise.all([app.close(), provider.close()]);
    },
  };
}
