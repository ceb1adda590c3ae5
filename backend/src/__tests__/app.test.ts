import { randomUUID } from 'node:crypto';
import { createMemoryGroupStore } from '../../../test/fakes/memoryGroupStore';
import { buildTestApp, callGroupRoutes } from '../../../test/support/groupHttp';

const CODE = 'POGON27';
let backend, groupStore, logLines;

beforeEach(async () => {
  logLines = [];
  groupStore = createMemoryGroupStore();
  backend = await buildTestApp({
    groupStore,
    log: { level: 'trace', stream: { write: line => logLines.push(line) } },
  });
});
afterEach(async () => {
  await backend.app.close();
  jest.useRealTimers();
});

test.each([
  ['displayName', undefined],
  ['displayName', ' A '],
  ['displayName', '\u200b\u200b'],
  ['displayName', 'A'.repeat(21)],
  ['lat', 90.1],
  ['lat', '46'],
  ['lon', null],
  ['note', 'x'.repeat(141)],
  ['note', 'a\u0000b'],
  ['note', 'a\ud83d'],
  ['sequenceNumber', 2 ** 31],
])('a share with %s = %j gets 400 naming the field', async (field, value) => {
  const response = await backend.putPoint(CODE, randomUUID(), { [field]: value });
  expect(response.json()).toMatchObject({
    statusCode: 400,
    field,
    message: expect.stringContaining(field),
  });
  expect(groupStore.getRowCount()).toBe(0);
});

test('invalid parameters get 400 naming the field', async () => {
  const responses = await Promise.all([
    backend.getPointList('SHORT'),
    backend.getPointList('A'.repeat(500)),
    backend.joinGroup(CODE, ''),
    backend.putPoint(CODE, 'me'),
    backend.deletePoint(CODE, randomUUID(), { sequenceNumber: '' }),
  ]);
  expect(responses.map(response => [response.statusCode, response.json().field])).toEqual(
    ['code', 'code', 'displayName', 'memberId', 'sequenceNumber'].map(field => [400, field]),
  );
});

test('pasted text is stored as one clean line', async () => {
  const changes = { displayName: '\u202aS\u030cpela\u00a0', note: 'Preža\r\n\t3' };
  expect((await backend.putPoint(CODE, randomUUID(), changes)).json()).toMatchObject({
    displayName: 'Špela',
    note: 'Preža 3',
  });
});

test('every reply is no-store, and no log line has a code, name, member id or coordinate', async () => {
  const memberId = randomUUID();
  const url = `/groups/${CODE}/points/${memberId}`;
  const headers = { 'content-type': 'application/json' };
  const responses = [
    await backend.joinGroup(CODE),
    await backend.putPoint(CODE, memberId),
    await backend.getPointList(CODE),
    await backend.deletePoint(CODE, memberId),
    await backend.app.inject({ method: 'PUT', url, headers, body: '{"displayName": Špela' }),
    await backend.putPoint(CODE, memberId, { note: 'Preža'.repeat(5_000) }),
    await backend.app.inject(`${url}/unknown?lat=45.92483`),
    await backend.app.inject(`/groups/${CODE}%zz/points`),
  ];
  groupStore.setFailure('refusal');
  responses.push(await backend.putPoint(CODE, memberId));
  const error = Object.assign(new Error(`invalid row (${CODE})`), { detail: 'Špela, 45.92483' });
  jest.spyOn(groupStore, 'savePoint').mockRejectedValue(error);
  responses.push(await backend.putPoint(CODE, memberId));

  expect(
    responses.map(response => [response.statusCode, response.headers['cache-control']]),
  ).toEqual([200, 200, 200, 204, 400, 413, 404, 400, 503, 500].map(status => [status, 'no-store']));
  expect(responses.at(-1).body).not.toContain(CODE);
  expect(logLines.join('')).toContain('/groups/:code/points/:memberId');
  expect(logLines.join('')).not.toMatch(new RegExp(`${CODE}|${memberId}|Špela|Preža|45\\.92483`));
});

test('the OpenAPI document describes the four calls with their limits', async () => {
  const { paths } = (await backend.app.inject('/openapi.json')).json();
  const { put, delete: deleteOperation } = paths['/groups/{code}/points/{memberId}'];
  expect(put.requestBody.content['application/json'].schema.properties.note.maxLength).toBe(140);
  expect(deleteOperation.responses).toHaveProperty('204');
  expect(JSON.stringify(paths['/groups/{code}/join'].post)).toContain('memberId');
  expect(JSON.stringify(paths['/groups/{code}/points'].get)).toContain('serverTime');
});

test('the expiry job deletes expired rows, also after a failed run', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
  await callGroupRoutes(backend, CODE);
  groupStore.setFailure('refusal');
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(groupStore.getRowCount()).toBe(1);
  groupStore.setFailure(null);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(groupStore.getRowCount()).toBe(0);
});
