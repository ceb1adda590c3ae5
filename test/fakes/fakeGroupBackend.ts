import { joinGroup, removePoint, sharePoint } from '../../backend/src/modules/groups/service';
import { removalQuerySchema, shareRequestSchema, type ShareRequest } from '../../contracts/groups';
import type { FakeRequest, FakeResponse } from './fakeHttpClient';
import { createMemoryGroupStore } from './memoryGroupStore';

/** The group service on the in-memory store, as a handler for the fake HTTP client. */
export function createFakeGroupBackend(clock = { now: () => new Date() }) {
  const store = createMemoryGroupStore(clock);
  const requests: FakeRequest[] = [];

  async function getResponse({ method, url, body }: FakeRequest): Promise<FakeResponse> {
    const [, , code, , memberId] = url.pathname.split('/');
    const member = { code, memberId };
    switch (method) {
      case 'POST':
        return { status: 200, data: await joinGroup(store, code) };
      case 'PUT':
        return {
          status: 200,
          data: await sharePoint(store, member, shareRequestSchema.parse(body)),
        };
      case 'DELETE': {
        const query = removalQuerySchema.parse(Object.fromEntries(url.searchParams));
        await removePoint(store, member, query.sequenceNumber);
        return { status: 204 };
      }
      default:
        return { status: 200, data: await store.getPointListJson(code) };
    }
  }

  return {
    store,
    getRequestCount: (method: string) =>
      requests.filter(request => request.method === method).length,
    handleRequest(request: FakeRequest) {
      if (!request.url.pathname.startsWith('/groups/')) {
        return undefined;
      }
      requests.push(request);
      return getResponse(request).catch(error => ({ status: error.statusCode ?? 400 }));
    },
    /** Shares a point as a new member and resolves to the function that removes it. */
    async addMember(code: string, request: Partial<ShareRequest>) {
      const member = { code, memberId: (await joinGroup(store, code)).memberId };
      await sharePoint(store, member, {
        displayName: 'Bojan',
        lat: 45.93,
        lon: 14.91,
        note: '',
        ...request,
      });
      return () => removePoint(store, member, undefined);
    },
  };
}
