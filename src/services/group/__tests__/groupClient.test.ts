import { createFakeGroupBackend } from '../../../../test/fakes/fakeGroupBackend';
import { createFakeDevice } from '../../../../test/fakes/fakeDevice';
import { createFakeHttpClient } from '../../../../test/fakes/fakeHttpClient';
import { createMemoryKeyValueStore } from '../../../../test/fakes/memoryKeyValueStore';
import { createGroupClient } from '../groupClient';
import { getSnapshotAgeMs } from '../pointSnapshot';

const CODE = 'POGON27';
const buildPoint = note => ({ lat: 46, lon: 15, note });

beforeEach(() => jest.useFakeTimers());

async function createJoinedClient() {
  const backend = createFakeGroupBackend();
  const device = createFakeDevice({}, () => {});
  const handlers = [backend.handleRequest];
  const onWriteError = jest.fn();
  const services = {
    ...device.services,
    keyValueStore: createMemoryKeyValueStore(),
    httpClient: createFakeHttpClient(handlers, device.services.connectivity),
    backendUrl: 'https://backend.test',
  };
  const client = createGroupClient(services, onWriteError);
  await client.joinGroup({ code: CODE, displayName: 'Ana' });
  await client.refreshPoints();

  /** Delays the next request with `method`, or its response, until the result is called. */
  function delayNext(method, stage: 'request' | 'response') {
    let resume;
    const delay = new Promise(resolve => (resume = resolve));
    handlers.unshift(request => {
      if (request.method !== method) {
        return undefined;
      }
      handlers.shift();
      const response = stage === 'response' && backend.handleRequest(request);
      return delay.then(() => response || backend.handleRequest(request));
    });
    return async () => {
      resume();
      await jest.advanceTimersByTimeAsync(0);
    };
  }

  return {
    client,
    backend,
    device,
    services,
    handlers,
    onWriteError,
    delayNext,
    getServerNotes: () => backend.store.getLivePoints(CODE).map(point => point.note),
    getClientNotes: () => client.getState().snapshot.points.map(point => point.note),
  };
}

async function waitForTimeout(call) {
  await jest.advanceTimersByTimeAsync(8_000);
  return call;
}

describe('a late response', () => {
  test('to a poll does not restore a removed point', async () => {
    const { client, delayNext, getClientNotes } = await createJoinedClient();
    await client.sharePoint(buildPoint('first'));
    const resumePoll = delayNext('GET', 'response');
    void client.refreshPoints();
    await jest.advanceTimersByTimeAsync(0);
    expect(await client.removePoint()).toBe('removed');
    await resumePoll();
    expect(getClientNotes()).toEqual([]);
  });

  test('to a poll does not drop a new point or disable its removal', async () => {
    const { client, delayNext, getClientNotes, getServerNotes } = await createJoinedClient();
    const resumePoll = delayNext('GET', 'response');
    void client.refreshPoints();
    await jest.advanceTimersByTimeAsync(0);
    await client.sharePoint(buildPoint('first'));
    await resumePoll();
    expect(getClientNotes()).toEqual(['first']);
    await client.removePoint();
    expect(getServerNotes()).toEqual([]);
  });

  test('to a share does not restore a removed point', async () => {
    const { client, delayNext, getClientNotes } = await createJoinedClient();
    const resumeShare = delayNext('PUT', 'response');
    void client.sharePoint(buildPoint('first'));
    await client.removePoint();
    await resumeShare();
    expect(getClientNotes()).toEqual([]);
  });

  test('does not affect the state after Leave', async () => {
    const { client, delayNext } = await createJoinedClient();
    const resumePoll = delayNext('GET', 'response');
    void client.refreshPoints();
    await jest.advanceTimersByTimeAsync(0);
    await client.leaveGroup();
    const resumeJoin = delayNext('POST', 'response');
    void client.joinGroup({ code: CODE, displayName: 'Ana' });
    await client.leaveGroup();
    await Promise.all([resumePoll(), resumeJoin()]);
    expect(client.getState()).toMatchObject({
      sessionState: 'idle',
      snapshot: null,
      record: { session: null },
    });
  });
});

describe('a request that timed out', () => {
  test('a share that reached the server is displayed by the next poll and removed by Leave', async () => {
    const { client, delayNext, getClientNotes, getServerNotes } = await createJoinedClient();
    delayNext('PUT', 'response');
    expect(await waitForTimeout(client.sharePoint(buildPoint('first')))).toBe('unconfirmed');
    expect(client.getState().sessionState).toBe('error');
    await client.refreshPoints();
    expect(getClientNotes()).toEqual(['first']);
    await client.leaveGroup();
    expect(getServerNotes()).toEqual([]);
  });

  test('a share that arrives after Leave is removed, and the repeats end', async () => {
    const { client, delayNext, getServerNotes } = await createJoinedClient();
    const resumeShare = delayNext('PUT', 'request');
    await waitForTimeout(client.sharePoint(buildPoint('first')));
    expect(await client.leaveGroup()).toBe('removed');
    await resumeShare();
    expect(getServerNotes()).toEqual(['first']);
    await client.sendRemovals();
    expect(getServerNotes()).toEqual([]);
    for (let sendCount = 2; sendCount < 24; sendCount += 1) {
      await client.sendRemovals();
    }
    expect(client.getState().record.removals).toEqual([]);
  });

  test('a share that arrives after the last repeat of its removal is removed after a poll', async () => {
    const { client, delayNext, getClientNotes, getServerNotes } = await createJoinedClient();
    const resumeShare = delayNext('PUT', 'request');
    await waitForTimeout(client.sharePoint(buildPoint('first')));
    await client.removePoint();
    while (client.getState().record.removals.length > 0) {
      await client.sendRemovals();
    }
    await resumeShare();
    await client.refreshPoints();
    expect(getClientNotes()).toEqual([]);
    await client.sendRemovals();
    expect(getServerNotes()).toEqual([]);
  });

  test('neither a share nor a removal undoes a later share', async () => {
    const { client, delayNext, getServerNotes } = await createJoinedClient();
    const resumeShare = delayNext('PUT', 'request');
    await waitForTimeout(client.sharePoint(buildPoint('first')));
    const resumeRemoval = delayNext('DELETE', 'request');
    expect(await waitForTimeout(client.removePoint())).toBe('pending');
    await client.sharePoint(buildPoint('second'));
    await resumeShare();
    await resumeRemoval();
    await client.sendRemovals();
    expect(getServerNotes()).toEqual(['second']);
  });

  test('a removal retried after a restart keeps a later, unconfirmed share', async () => {
    const { client, services, delayNext, getServerNotes } = await createJoinedClient();
    await client.sharePoint(buildPoint('first'));
    delayNext('DELETE', 'request');
    await waitForTimeout(client.removePoint());
    delayNext('PUT', 'response');
    await waitForTimeout(client.sharePoint(buildPoint('second')));

    const restartedClient = createGroupClient(services, () => {});
    await restartedClient.loadRecord();
    expect(restartedClient.getState().record.removals).toHaveLength(1);
    await restartedClient.sendRemovals();
    expect(restartedClient.getState().record.removals).toEqual([]);
    expect(getServerNotes()).toEqual(['second']);
  });
});

test('the page of a captive portal confirms nothing', async () => {
  const { client, handlers } = await createJoinedClient();
  handlers.unshift(async () => ({ status: 200, data: '<html>Sign in</html>' }));
  await client.refreshPoints();
  expect(client.getState().sessionState).toBe('error');
  expect(await client.sharePoint(buildPoint('first'))).toBe('unconfirmed');
  expect(await client.removePoint()).toBe('pending');
});

test('a full group is reported without making the group unavailable', async () => {
  const { client, backend } = await createJoinedClient();
  await Promise.all(Array.from({ length: 200 }, () => backend.addMember(CODE, {})));
  expect(await client.sharePoint(buildPoint('first'))).toBe('groupFull');
  expect(client.getState().sessionState).toBe('joined');
});

test('a storage failure is reported and does not prevent a removal', async () => {
  const { client, services, onWriteError, getServerNotes } = await createJoinedClient();
  await client.sharePoint(buildPoint('first'));
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  expect(await client.removePoint()).toBe('removed');
  expect(getServerNotes()).toEqual([]);
  expect(onWriteError).toHaveBeenCalled();
});

test('setting the device clock back does not extend the points', async () => {
  const { client, device } = await createJoinedClient();
  await jest.advanceTimersByTimeAsync(600_000);
  device.updateState({ clockOffsetMs: -7_200_000 });
  expect(getSnapshotAgeMs(client.getState().snapshot, device.services.clock.now())).toBe(600_000);
});
