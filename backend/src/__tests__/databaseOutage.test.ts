import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTemporarySchema } from '../../../scripts/createTemporarySchema';
import { startServerProcess } from '../../../scripts/startServerProcess';
import { buildTestApp, callGroupRoutes, POINT_BODY } from '../../../test/support/groupHttp';
import { startDatabaseProxy } from '../../../test/support/startDatabaseProxy';
import { startRelay } from '../../../test/support/startRelay';
import { createPostgresGroupStore } from '../modules/groups/postgresGroupStore';

const WRITER_COUNT = 8;
const MAX_WRITE_COUNT = 20_000;
let schema, proxy, closeBackend;

beforeEach(async () => {
  schema = await createTemporarySchema();
  proxy = await startDatabaseProxy(schema.databaseUrl);
});
afterEach(async () => {
  await closeBackend();
  await proxy.close();
  await schema.dropSchema();
});

async function waitUntil(isSatisfied) {
  const deadlineMs = Date.now() + 60_000;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`condition is still false after 60 s: ${isSatisfied}`);
    }
    await sleep(10);
  }
}

async function startBackendProcess() {
  const { url, stopServer } = await startServerProcess('backend/src/main.ts', {
    DATABASE_URL: proxy.databaseUrl,
    PROVIDER_CONTACT: 'test',
    RATE_LIMIT_REQUESTS_PER_MINUTE: '1000000',
    RATE_LIMIT_CODE_COUNT: '1000',
  });
  closeBackend = stopServer;
  async function sendRequest(path, options?) {
    const response = await fetch(url + path, options);
    return { status: response.status, body: await response.json() };
  }
  const putPoint = code =>
    sendRequest(`/groups/${code}/points/${randomUUID()}`, {
      method: 'PUT',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(POINT_BODY),
    });
  return { sendRequest, putPoint, stopServer };
}

test('cutting the connections under load loses no acknowledged point, and service resumes', async () => {
  const { sendRequest, putPoint } = await startBackendProcess();
  const responses = [];
  let isRunning = true;
  const writers = Array.from({ length: WRITER_COUNT }, async () => {
    while (isRunning && responses.length < MAX_WRITE_COUNT) {
      const code = `GROUP${Math.floor(responses.length / 50)}`;
      responses.push(await putPoint(code), await sendRequest(`/groups/${code}/points`));
    }
  });
  try {
    for (const mode of ['forwarding', 'disconnected', 'forwarding', 'disconnected', 'forwarding']) {
      proxy.setMode(mode);
      const startIndex = responses.length;
      const expectedStatus = mode === 'forwarding' ? 200 : 503;
      await waitUntil(
        () =>
          responses.slice(startIndex).filter(({ status }) => status === expectedStatus).length >=
          100,
      );
    }
  } finally {
    isRunning = false;
    await Promise.all(writers);
  }

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 503]));
  const acknowledgedPoints = responses.map(({ body }) => body).filter(body => body.id);
  expect(acknowledgedPoints.length).toBeGreaterThan(100);
  for (const code of new Set(acknowledgedPoints.map(point => point.code))) {
    expect((await sendRequest(`/groups/${code}/points`)).body.points).toEqual(
      expect.arrayContaining(acknowledgedPoints.filter(point => point.code === code)),
    );
  }
});

test('a process that starts without the database migrates it when it appears', async () => {
  proxy.setMode('disconnected');
  const { sendRequest, putPoint } = await startBackendProcess();
  expect((await putPoint('POGON27')).status).toBe(503);
  expect((await sendRequest('/health')).status).toBe(503);
  expect((await sendRequest('/health/live')).status).toBe(200);
  proxy.setMode('forwarding');
  expect((await putPoint('POGON27')).status).toBe(200);
  expect((await sendRequest('/health')).status).toBe(200);
});

test('a database that stops answering gives 503 before the timeout of the app', async () => {
  const backend = await buildTestApp({ groupStore: createPostgresGroupStore(proxy.databaseUrl) });
  closeBackend = () => backend.app.close();
  await backend.app.ready();
  proxy.setMode('stalled');
  const timeout = sleep(8_000, 'timeout', { ref: false });
  expect(await Promise.race([callGroupRoutes(backend, 'POGON27'), timeout])).toEqual([
    503, 503, 503, 503,
  ]);
  proxy.setMode('forwarding');
  expect(await callGroupRoutes(backend, 'POGON27')).toEqual([200, 200, 204, 200]);
});

test('weather and radar answer without the database', async () => {
  proxy.setMode('disconnected');
  const relay = await startRelay({ groupStore: createPostgresGroupStore(proxy.databaseUrl) });
  closeBackend = relay.stopRelay;
  const responses = await Promise.all(
    ['/health', '/weather?lat=46&lon=15', '/radar/frames'].map(relay.sendRequest),
  );
  expect(responses.map(response => response.statusCode)).toEqual([503, 200, 200]);
});

test('SIGTERM lets a running request finish, and the process exits with status 0', async () => {
  const { sendRequest, putPoint, stopServer } = await startBackendProcess();
  await schema.client.query('BEGIN; LOCK group_points');
  const share = putPoint('POGON27');
  const selectBlockedLocks =
    "SELECT FROM pg_locks WHERE relation = 'group_points'::regclass AND NOT granted";
  await waitUntil(async () => (await schema.client.query(selectBlockedLocks)).rowCount);
  const exitStatus = stopServer();
  await waitUntil(() =>
    sendRequest('/health/live').then(
      ({ status }) => status === 503,
      () => true,
    ),
  );
  await schema.client.query('COMMIT');
  expect((await share).status).toBe(200);
  expect(await exitStatus).toBe(0);
});
