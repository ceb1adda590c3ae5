import { buildTestApp, callGroupRoutes } from '../../../test/support/groupHttp';
import { createCodeLimiter } from '../modules/groups/codeLimiter';

let backend;
afterEach(() => backend?.app.close());

async function getStatus(code, request?) {
  return (await backend.getPointList(code, request)).statusCode;
}

test('by default, 200 phones behind one address can poll for a minute', async () => {
  backend = await buildTestApp();
  const statuses = new Set();
  for (let pollIndex = 0; pollIndex < 200 * 12; pollIndex += 1) {
    statuses.add(await getStatus(`GROUP${pollIndex % 20}`));
  }
  expect([...statuses]).toEqual([200]);
});

test('by default, the 101st code of an address gets 429 on every route', async () => {
  backend = await buildTestApp();
  const calls = [backend.joinGroup, backend.putPoint, backend.deletePoint, backend.getPointList];
  for (let codeIndex = 0; codeIndex < 100; codeIndex += 1) {
    expect((await calls[codeIndex % 4](`GROUP${codeIndex}`)).statusCode).toBeLessThan(300);
  }
  expect(await callGroupRoutes(backend, 'GROUP100')).toEqual([429, 429, 429, 429]);
  expect((await backend.getPointList('GROUP100')).headers).toHaveProperty('retry-after');
  expect(await callGroupRoutes(backend, 'group7')).toEqual([200, 200, 204, 200]);
  expect(await getStatus('GROUP100', { remoteAddress: '192.0.2.2' })).toBe(200);
});

test('the request limit is configurable and spares the health check', async () => {
  backend = await buildTestApp({ rateLimits: { maxRequestsPerMinute: 4 } });
  await callGroupRoutes(backend, 'GROUP1');
  expect(await callGroupRoutes(backend, 'GROUP1')).toEqual([429, 429, 429, 429]);
  expect((await backend.app.inject('/health')).statusCode).toBe(200);
});

test.each([
  [undefined, 429],
  [['10.0.0.0/8'], 429],
  [['127.0.0.1'], 200],
])(
  'with trustedProxies = %j, a new X-Forwarded-For address gets %i',
  async (trustedProxies, expectedStatus) => {
    backend = await buildTestApp({ trustedProxies, rateLimits: { maxCodeCount: 1 } });
    await getStatus('GROUP1', { headers: { 'x-forwarded-for': '192.0.2.1' } });
    expect(await getStatus('GROUP2', { headers: { 'x-forwarded-for': '192.0.2.2' } })).toBe(
      expectedStatus,
    );
  },
);

test('an IPv6 /64 counts as one address', async () => {
  backend = await buildTestApp({ rateLimits: { maxCodeCount: 1 } });
  await getStatus('GROUP1', { remoteAddress: '2001:db8::1' });
  expect(await getStatus('GROUP2', { remoteAddress: '2001:db8::2' })).toBe(429);
});

test('a code counts until the window has passed since its last use', () => {
  const recordCodeUse = createCodeLimiter({ maxCodeCount: 2, codeWindowSeconds: 600 });
  const uses = [
    ['A', 0],
    ['B', 100],
    ['A', 500],
    ['C', 650],
    ['C', 700],
    ['B', 701],
  ];
  expect(uses.map(([code, second]) => recordCodeUse('192.0.2.1', code, second * 1000))).toEqual([
    0, 0, 0, 50, 0, 399,
  ]);
});
