import { randomUUID } from 'node:crypto';
import { buildApp, type AppOptions } from '../../backend/src/app';
import { createMemoryGroupStore } from '../fakes/memoryGroupStore';

export const POINT_BODY = { displayName: 'Špela', lat: 45.92483, lon: 14.9012, note: 'Preža 3' };

/** Without a `providerConfig`, the provider routes must not be called: their URLs never resolve. */
export async function buildTestApp(options: Partial<AppOptions> = {}) {
  const baseUrl = 'http://providers.invalid';
  const app = await buildApp({
    groupStore: createMemoryGroupStore(),
    providerConfig: { contact: 'test', forecastBaseUrl: baseUrl, radarBaseUrl: baseUrl },
    ...options,
  });
  const getPointList = (code, request = {}) =>
    app.inject({ url: `/groups/${code}/points`, ...request });
  return {
    app,
    getPointList,
    getPoints: async code => (await getPointList(code)).json().points,
    joinGroup: (code, displayName = POINT_BODY.displayName) =>
      app.inject({ method: 'POST', url: `/groups/${code}/join`, body: { displayName } }),
    putPoint: (code, memberId: string = randomUUID(), changes = {}) =>
      app.inject({
        method: 'PUT',
        url: `/groups/${code}/points/${memberId}`,
        body: { ...POINT_BODY, ...changes },
      }),
    deletePoint: (code, memberId: string = randomUUID(), query = {}) =>
      app.inject({ method: 'DELETE', url: `/groups/${code}/points/${memberId}`, query }),
  };
}

/** Resolves to the statuses of the four group calls. */
export async function callGroupRoutes(
  backend: Awaited<ReturnType<typeof buildTestApp>>,
  code: string,
) {
  const calls = [backend.joinGroup, backend.putPoint, backend.deletePoint, backend.getPointList];
  return (await Promise.all(calls.map(callRoute => callRoute(code)))).map(
    response => response.statusCode,
  );
}
