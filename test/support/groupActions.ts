import { act, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import type { DeviceChanges } from '../fakes/fakeDevice';
import { createFakeGroupBackend } from '../fakes/fakeGroupBackend';
import { getMapState } from './mapActions';
import { enterText, flushUpdates, openDrawerItem, pressButton, renderApp } from './renderApp';

export const GROUP_CODE = 'POGON27';

/** A phone with a backend. `skipMinutes` moves both clocks without running any timer. */
export async function createGroupHarness(deviceChanges: DeviceChanges = {}) {
  let serverOffsetMs = 0;
  const backend = createFakeGroupBackend({ now: () => new Date(Date.now() + serverOffsetMs) });
  const platform = await createFakePlatform({
    permissions: { location: 'granted' },
    ...deviceChanges,
  });
  platform.requestHandlers.push(backend.handleRequest);
  return {
    platform,
    backend,
    getServerPoints: () => backend.store.getLivePoints(GROUP_CODE),
    async skipMinutes(minuteCount: number) {
      const { getState, updateState } = platform.device;
      serverOffsetMs += minuteCount * 60_000;
      await act(async () =>
        updateState({ clockOffsetMs: getState().clockOffsetMs + minuteCount * 60_000 }),
      );
    },
  };
}

export async function advanceSeconds(secondCount: number) {
  for (let second = 0; second < secondCount; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1_000));
  }
  await flushUpdates();
}

export async function submitJoinForm(platform, code = GROUP_CODE, displayName = 'Ana') {
  await renderApp(platform);
  await openDrawerItem('Group');
  await enterText('Display name', displayName);
  await enterText('Group code', code);
  await pressButton('Join');
}

export async function openJoinedGroup(platform) {
  await submitJoinForm(platform);
  await screen.findByTestId('map');
  await flushUpdates();
}

export async function shareGpsPoint() {
  await pressButton('Share my point');
  await pressButton('Share');
}

export function getMemberMarkerLabels() {
  return getMapState()
    .markers.filter(marker => marker.id.startsWith('member:'))
    .map(marker => marker.label);
}
