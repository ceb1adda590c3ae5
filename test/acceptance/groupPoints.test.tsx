import { screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  createGroupHarness,
  getMemberMarkerLabels,
  GROUP_CODE,
  openJoinedGroup,
} from '../support/groupActions';
import { openMapTab } from '../support/mapActions';
import { openTab, pressButton, updateDevice } from '../support/renderApp';

const SAFETY_NOTICE = 'The map shows only shared points, never that a shot is safe.';

beforeEach(() => jest.useFakeTimers());

test('acceptance check 9: a point appears with 60 minutes left and disappears after its removal', async () => {
  const { platform, backend } = await createGroupHarness({ now: '2031-06-01T12:00' });
  await openJoinedGroup(platform);
  const removePoint = await backend.addMember(GROUP_CODE, { note: 'Hide 3' });
  await advanceSeconds(5);
  expect(getMemberMarkerLabels()).toEqual(['Bojan, 60 min left']);
  expect(screen.getByText('Hide 3')).toBeOnTheScreen();
  expect(screen.getByText('892 m NE (50°) · just now')).toBeOnTheScreen();
  expect(screen.getByText(SAFETY_NOTICE)).toBeVisible();

  await removePoint();
  await advanceSeconds(5);
  expect(getMemberMarkerLabels()).toEqual([]);
  expect(screen.queryByText('Hide 3')).toBeNull();
});

test('acceptance check 10: a point created 61 minutes ago is not shown', async () => {
  const { platform, backend, skipMinutes } = await createGroupHarness();
  await backend.addMember(GROUP_CODE, { displayName: 'Bojan' });
  await skipMinutes(2);
  await backend.addMember(GROUP_CODE, { displayName: 'Cene' });
  await skipMinutes(59);
  await openJoinedGroup(platform);
  expect(getMemberMarkerLabels()).toEqual(['Cene, 1 min left']);
});

test('offline, the last points are dimmed and still expire', async () => {
  const { platform, backend, skipMinutes } = await createGroupHarness();
  await backend.addMember(GROUP_CODE, {});
  await openJoinedGroup(platform);
  await updateDevice(platform, { isOnline: false });
  await skipMinutes(45.5);
  expect(screen.getByText('Group unavailable')).toBeVisible();
  expect(screen.getByText('Updated 45 min ago')).toBeVisible();
  expect(getMemberMarkerLabels()).toEqual(['Bojan, 15 min left, may be out of date']);
  await skipMinutes(15);
  expect(getMemberMarkerLabels()).toEqual([]);
});

test('an unanswered poll blocks the next one, fails after 8 s and is retried', async () => {
  const { platform, backend } = await createGroupHarness();
  await backend.addMember(GROUP_CODE, {});
  await openJoinedGroup(platform);
  backend.store.setFailure('timeout');
  await advanceSeconds(12);
  expect(backend.getRequestCount('GET')).toBe(2);
  expect(screen.queryByText('Group unavailable')).toBeNull();
  await advanceSeconds(1);
  expect(screen.getByText('Group unavailable')).toBeVisible();
  expect(getMemberMarkerLabels()).toEqual(['Bojan, 60 min left, may be out of date']);

  backend.store.setFailure(null);
  await advanceSeconds(5);
  expect(screen.queryByText('Group unavailable')).toBeNull();
  expect(getMemberMarkerLabels()).toEqual(['Bojan, 60 min left']);
});

test('polling runs only while a map is visible and the app is in the foreground', async () => {
  const { platform, backend } = await createGroupHarness();
  async function countPolls() {
    const initialCount = backend.getRequestCount('GET');
    await advanceSeconds(10);
    return backend.getRequestCount('GET') - initialCount;
  }
  await openJoinedGroup(platform);
  expect(await countPolls()).toBe(2);
  await updateDevice(platform, { isForeground: false });
  expect(await countPolls()).toBe(0);
  await updateDevice(platform, { isForeground: true });
  expect(await countPolls()).toBe(2);
  await pressButton('Back');
  expect(await countPolls()).toBe(0);
  await openMapTab();
  expect(await countPolls()).toBe(2);
  await openTab('Game');
  expect(await countPolls()).toBe(0);
});

test('the Map tab shows the points, their notes and the state of the group', async () => {
  const { platform, backend } = await createGroupHarness();
  await backend.addMember(GROUP_CODE, { note: 'Hide 3' });
  await openJoinedGroup(platform);
  await pressButton('Back');
  await openMapTab();
  expect(screen.getByText(SAFETY_NOTICE)).toBeVisible();
  await pressButton('Bojan, 60 min left');
  expect(screen.getByText('Bojan · Hide 3 · just now')).toBeVisible();
  backend.store.setFailure('refusal');
  await advanceSeconds(5);
  expect(screen.getByText('Group unavailable')).toBeVisible();
});

test('a point that appears outside the viewport is counted until it is in view', async () => {
  const { platform, backend } = await createGroupHarness();
  await backend.addMember(GROUP_CODE, {});
  await openJoinedGroup(platform);
  await advanceSeconds(1);
  await backend.addMember(GROUP_CODE, { displayName: 'Cene', lon: 14.99 });
  await advanceSeconds(5);
  expect(screen.getByText('1 out of view')).toBeVisible();
  await pressButton('Show all points');
  expect(screen.queryByText(/out of view/)).toBeNull();
});
