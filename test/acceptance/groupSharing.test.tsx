import { screen } from '@testing-library/react-native';
import { seedList } from '../support/factories';
import {
  advanceSeconds,
  createGroupHarness,
  getMemberMarkerLabels,
  openJoinedGroup,
  shareGpsPoint,
} from '../support/groupActions';
import { longPressMap, moveMap } from '../support/mapActions';
import { enterText, pressButton, pressControl, updateDevice } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());

test('the GPS position is shared with a note, replaced by a map point and removed', async () => {
  const { platform, getServerPoints } = await createGroupHarness({
    permissions: { location: 'requestable' },
  });
  await openJoinedGroup(platform);
  await pressButton('Share my point');
  await enterText('Note', ' Ob  potoku ');
  await pressButton('Share');
  expect(getServerPoints()).toMatchObject([{ lat: 45.92483, lon: 14.9012, note: 'Ob potoku' }]);
  expect(getMemberMarkerLabels()).toEqual(['Ana, 60 min left']);

  await pressButton('Share my point');
  await pressControl('radio', 'A point on the map');
  await moveMap({ center: { lat: 45.95, lon: 14.95 }, zoom: 15 });
  await pressButton('Done');
  await pressButton('Share');
  expect(getServerPoints()).toMatchObject([{ lat: 45.95, lon: 14.95, note: '' }]);

  await pressButton('Remove my point');
  expect(getServerPoints()).toEqual([]);
  expect(getMemberMarkerLabels()).toEqual([]);
});

test('a facility supplies the position and a note, which another target does not inherit', async () => {
  const { platform, getServerPoints } = await createGroupHarness();
  await seedList(platform.database, 'Hides', [
    { type: 'facility', title: 'Hide 3', lat: 45.94, lon: 14.92 },
    { title: 'Tracks' },
  ]);
  await openJoinedGroup(platform);
  await pressButton('Share my point');
  await pressControl('radio', 'One of my facilities');
  await screen.findByText('Hide 3');
  expect(screen.queryByText('Tracks')).toBeNull();
  await pressButton(/Hide 3/);
  await pressControl('radio', /^My GPS position/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');

  await pressControl('radio', 'One of my facilities');
  await pressButton(/Hide 3/);
  await pressButton('Share');
  expect(getServerPoints()).toMatchObject([{ lat: 45.94, lon: 14.92, note: "I'm at Hide 3" }]);
});

test('from 50 minutes on, one tap renews the same point', async () => {
  const { platform, getServerPoints, skipMinutes } = await createGroupHarness();
  await openJoinedGroup(platform);
  await longPressMap({ lat: 45.95, lon: 14.95 });
  await enterText('Note', 'Stand 4');
  await pressButton('Share');
  await skipMinutes(49.5);
  expect(screen.queryByRole('button', { name: 'Renew' })).toBeNull();
  await skipMinutes(1);
  await advanceSeconds(5);
  await pressButton('Renew');
  expect(getMemberMarkerLabels()).toEqual(['Ana, 60 min left']);
  expect(getServerPoints()).toMatchObject([{ lat: 45.95, lon: 14.95, note: 'Stand 4' }]);
});

test('a share made offline keeps its note and is never sent later', async () => {
  const { platform, backend } = await createGroupHarness();
  await openJoinedGroup(platform);
  await updateDevice(platform, { isOnline: false });
  await pressButton('Share my point');
  await enterText('Note', 'Stand 4');
  await pressButton('Share');
  expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
  expect(screen.getByDisplayValue('Stand 4')).toBeVisible();
  await updateDevice(platform, { isOnline: true });
  await advanceSeconds(10);
  expect(backend.getRequestCount('PUT')).toBe(0);
});

test('a refused removal shows a warning until a retry succeeds', async () => {
  const { platform, backend, getServerPoints } = await createGroupHarness();
  await openJoinedGroup(platform);
  await shareGpsPoint();
  backend.store.setFailure('refusal');
  await pressButton('Remove my point');
  expect(screen.getByText(/^Others may still see your point/)).toBeOnTheScreen();
  backend.store.setFailure(null);
  await advanceSeconds(5);
  expect(getServerPoints()).toEqual([]);
  expect(screen.queryByText(/^Others may still see your point/)).toBeNull();
});

test('an overlong note and a denied permission each prevent the share', async () => {
  const { platform, backend } = await createGroupHarness({ permissions: { location: 'blocked' } });
  await openJoinedGroup(platform);
  await pressButton('Share my point');
  await enterText('Note', 'x'.repeat(141));
  await pressButton('Share');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Shorten the note to 140/);
  await enterText('Note', '');
  await pressButton('Share');
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(backend.getRequestCount('PUT')).toBe(0);
});

test('an inaccurate position is shared only after its warning was displayed', async () => {
  const { platform, getServerPoints } = await createGroupHarness({
    permissions: { location: 'requestable' },
    position: { lat: 45.9, lon: 14.9, accuracyMeters: 2000 },
  });
  await openJoinedGroup(platform);
  await shareGpsPoint();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Your position may be off by 2 km/);
  expect(getServerPoints()).toEqual([]);
  await pressButton('Share');
  expect(getServerPoints()).toHaveLength(1);
});

test('closing the form while the GPS is searching cancels the share', async () => {
  const { platform, backend } = await createGroupHarness();
  const { watchPosition } = platform.location;
  let isSearching = true;
  platform.location.watchPosition = (onFix, onFailure) =>
    watchPosition(fix => isSearching || onFix(fix), onFailure);
  await openJoinedGroup(platform);
  await shareGpsPoint();
  await pressButton('Close');
  isSearching = false;
  await advanceSeconds(3);
  expect(backend.getRequestCount('PUT')).toBe(0);
});
