import { screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  createGroupHarness,
  openJoinedGroup,
  shareGpsPoint,
} from '../support/groupActions';
import { longPressMap, pressMap } from '../support/mapActions';
import { enterText, openTab, pressButton, pressControl, updateDevice } from '../support/renderApp';

const STAND = { lat: 45.93, lon: 14.9012 };

beforeEach(() => jest.useFakeTimers());

test('a point that the user has left is moved in one tap, without its note', async () => {
  const { platform, getServerPoints } = await createGroupHarness();
  await openJoinedGroup(platform);
  await pressButton('Share my point');
  await enterText('Note', 'Hide 3');
  await pressButton('Share');
  await updateDevice(platform, { position: { ...STAND, accuracyMeters: 300 } });
  expect(screen.queryByText(/^Others see you/)).toBeNull();

  await updateDevice(platform, { position: { ...STAND, accuracyMeters: 6 } });
  expect(screen.getByText('Others see you 575 m from here.')).toBeVisible();
  await pressButton('Move here');
  expect(getServerPoints()).toMatchObject([{ ...STAND, note: '' }]);
  expect(screen.queryByText(/^Others see you/)).toBeNull();
});

test('a failed share says that the previous point remains', async () => {
  const { platform } = await createGroupHarness();
  await openJoinedGroup(platform);
  await shareGpsPoint();
  await updateDevice(platform, { isOnline: false });
  await shareGpsPoint();
  expect(screen.getByText('Others may still see your previous point.')).toBeVisible();
});

test('a pending removal is displayed on both maps and sent from the background', async () => {
  const { platform, getServerPoints } = await createGroupHarness();
  await openJoinedGroup(platform);
  await shareGpsPoint();
  await pressButton('Hide member list');
  await updateDevice(platform, { isOnline: false });
  await pressButton('Remove my point');
  expect(screen.getByText('Others may still see your point')).toBeVisible();
  await pressButton('Leave');
  await pressButton('Leave group');
  await pressButton('Back');
  await openTab('Map');
  expect(await screen.findByText('Others may still see your point')).toBeVisible();

  await updateDevice(platform, { isForeground: false });
  await updateDevice(platform, { isOnline: true });
  await advanceSeconds(1);
  expect(getServerPoints()).toEqual([]);
});

test('no point can be picked on a map of the whole country', async () => {
  const { platform, getServerPoints } = await createGroupHarness({
    permissions: { location: 'blocked' },
  });
  await openJoinedGroup(platform);
  await pressButton('Share my point');
  await pressControl('radio', 'A point on the map');
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  await longPressMap({ lat: 45.925, lon: 14.9 });
  expect(screen.queryByLabelText('Note')).toBeNull();
  await pressMap(STAND);
  await pressButton('Done');
  await pressButton('Share');
  expect(getServerPoints()).toMatchObject([STAND]);
});
