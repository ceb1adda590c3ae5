import { randomBytes, randomUUID } from 'node:crypto';
import { pointListSchema } from '../../../contracts/groups';
import { createTemporarySchema } from '../../../scripts/createTemporarySchema';
import { createMemoryGroupStore } from '../../../test/fakes/memoryGroupStore';
import { buildTestApp, POINT_BODY } from '../../../test/support/groupHttp';
import { createPostgresGroupStore } from '../modules/groups/postgresGroupStore';

async function createPostgresFixture() {
  const { databaseUrl, client, dropSchema } = await createTemporarySchema();
  return {
    openStore: () => createPostgresGroupStore(databaseUrl),
    advanceMinutes: minuteCount =>
      client.query(
        'UPDATE group_points SET created_at = created_at - $1::interval, expires_at = expires_at - $1',
        [`${minuteCount} minutes`],
      ),
    getRowCount: async () => (await client.query('SELECT FROM group_points')).rowCount,
    close: dropSchema,
  };
}

async function createMemoryFixture() {
  let offsetMs = 0;
  const store = createMemoryGroupStore({ now: () => new Date(Date.now() + offsetMs) });
  return {
    openStore: () => store,
    advanceMinutes: minuteCount => (offsetMs += minuteCount * 60_000),
    getRowCount: store.getRowCount,
    close() {},
  };
}

describe.each([
  ['PostgreSQL', createPostgresFixture],
  ['the in-memory store', createMemoryFixture],
])('group calls on %s', (_storeName, createFixture) => {
  let fixture, groupStore, backend, secondBackend, code, memberId;

  beforeAll(async () => {
    fixture = await createFixture();
    groupStore = fixture.openStore();
    backend = await buildTestApp({ groupStore });
    secondBackend = await buildTestApp({ groupStore: fixture.openStore() });
    // Both migrate the empty schema at the same time.
    await Promise.all([backend.app.ready(), secondBackend.app.ready()]);
  });
  beforeEach(() => {
    code = `G${randomBytes(5).toString('hex').toUpperCase()}`;
    memberId = randomUUID();
  });
  afterAll(async () => {
    await Promise.all([backend.app.close(), secondBackend.app.close()]);
    await fixture.close();
  });

  test('a shared point is listed for 60 minutes under its point id, without the member id', async () => {
    const member = (await backend.joinGroup(code)).json();
    const point = (await backend.putPoint(code, member.memberId)).json();
    const response = await secondBackend.getPointList(code);
    const { createdAt, expiresAt } = point;
    const { serverTime } = pointListSchema.parse(response.json());
    expect(point).toEqual({ ...POINT_BODY, id: member.pointId, code, createdAt, expiresAt });
    expect(response.json()).toEqual({ serverTime, points: [point] });
    expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(3_600_000);
    expect(Date.parse(serverTime)).toBeGreaterThanOrEqual(Date.parse(createdAt));
    expect(response.body).not.toContain(member.memberId);
    expect(response.headers['content-type']).toBe('application/json; charset=utf-8');
  });

  test('a listed id can neither move nor remove its point', async () => {
    const point = (await backend.putPoint(code, memberId)).json();
    await backend.putPoint(code, point.id, { lat: 46.5 });
    await backend.deletePoint(code, point.id);
    expect(await backend.getPoints(code)).toEqual([point]);
  });

  test('sharing again replaces the point, whatever the case of the code and the member id', async () => {
    await backend.putPoint(code, memberId);
    await fixture.advanceMinutes(55);
    await secondBackend.putPoint(code.toLowerCase(), memberId.toUpperCase(), { note: undefined });
    await fixture.advanceMinutes(55);
    expect(await backend.getPoints(code.toLowerCase())).toMatchObject([{ code, note: '' }]);
  });

  test('a removal is idempotent and affects one member of one group', async () => {
    const otherPoint = (await backend.putPoint(code)).json();
    await backend.putPoint(code, memberId);
    await backend.putPoint(`${code}X`, memberId);
    expect((await backend.deletePoint(code, memberId)).statusCode).toBe(204);
    expect((await backend.deletePoint(code, memberId)).statusCode).toBe(204);
    expect(await secondBackend.getPoints(code)).toEqual([otherPoint]);
    expect(await secondBackend.getPoints(`${code}X`)).toHaveLength(1);
  });

  test('a write with a lower sequence number has no effect', async () => {
    await backend.putPoint(code, memberId, { sequenceNumber: 3, note: 'third' });
    expect((await backend.putPoint(code, memberId, { sequenceNumber: 1 })).statusCode).toBe(412);
    await backend.deletePoint(code, memberId, { sequenceNumber: 2 });
    expect(await backend.getPoints(code)).toMatchObject([{ note: 'third' }]);
    await backend.deletePoint(code, memberId, { sequenceNumber: 4 });
    expect(await backend.getPoints(code)).toEqual([]);
  });

  test('acceptance check 10: a point created 61 minutes ago is not listed, and is deleted', async () => {
    await backend.putPoint(code);
    await fixture.advanceMinutes(2);
    await backend.putPoint(code, memberId, { note: 'later' });
    await fixture.advanceMinutes(59);
    expect(await backend.getPoints(code)).toMatchObject([{ note: 'later' }]);
    await groupStore.deleteExpiredPoints();
    expect(await fixture.getRowCount()).toBe(1);
  });

  test('concurrent writers cannot pass 200 points, and a full group accepts replacements', async () => {
    await backend.putPoint(code, memberId);
    for (let pointCount = 1; pointCount < 195; pointCount += 1) {
      await backend.putPoint(code);
    }
    const responses = await Promise.all(
      Array.from({ length: 16 }, (_, index) => [backend, secondBackend][index % 2].putPoint(code)),
    );
    expect(responses.filter(response => response.statusCode === 409)).toHaveLength(11);
    expect(await backend.getPoints(code)).toHaveLength(200);
    expect((await backend.putPoint(code, memberId)).statusCode).toBe(200);
    await fixture.advanceMinutes(61);
    expect((await backend.putPoint(code)).statusCode).toBe(200);
  });

  test('concurrent polls each receive the points of their own group', async () => {
    await backend.putPoint(`${code}A`, memberId, { note: 'A' });
    await backend.putPoint(`${code}C`, memberId, { note: 'C' });
    const pointLists = await Promise.all(
      [...'CBAC'].map(suffix => backend.getPoints(code + suffix)),
    );
    expect(pointLists.map(points => points.map(point => point.note))).toEqual([
      ['C'],
      [],
      ['A'],
      ['C'],
    ]);
  });

  test('text and coordinates are returned unchanged', async () => {
    const changes = {
      displayName: 'O\'Žan "Ris" 🦌',
      note: '"}],\\n $1 %s <b>\'); --',
      lat: 0.1 + 0.2,
      lon: -1e-7,
    };
    await backend.putPoint(code, memberId, changes);
    expect(await backend.getPoints(code)).toMatchObject([changes]);
  });
});
