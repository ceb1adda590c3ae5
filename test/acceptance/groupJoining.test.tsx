import { act, screen } from '@testing-library/react-native';
import { createFakeIncomingLinks } from '../fakes/fakeIncomingLinks';
import {
  advanceSeconds,
  createGroupHarness,
  GROUP_CODE,
  openJoinedGroup,
  shareGpsPoint,
  submitJoinForm,
} from '../support/groupActions';
import {
  enterText,
  openDrawerItem,
  pressButton,
  renderApp,
  restartApp,
  updateDevice,
} from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());

test('invalid fields show their errors and nothing is sent', async () => {
  const { platform, backend } = await createGroupHarness();
  await submitJoinForm(platform, 'preža1', ' A ');
  expect(screen.getByText('Enter a name of 2 to 20 characters.')).toBeVisible();
  expect(screen.getByText(/^Enter 6 to 12 letters or digits/)).toBeVisible();
  expect(backend.getRequestCount('POST')).toBe(0);
});

test('a generated code is joined and shared with its link', async () => {
  const { platform } = await createGroupHarness();
  await renderApp(platform);
  await openDrawerItem('Group');
  await enterText('Display name', 'Ana');
  await pressButton('Generate code');
  const code = screen.getByLabelText('Group code').props.value;
  await pressButton('Join');
  expect(await screen.findByText(/^Check that you all have the same code/)).toBeVisible();
  await pressButton('Invite');
  expect(platform.shareSheet.share.mock.calls[0][0].message).toBe(
    `Join my group in the Zalaz app with the code ${code}\nzalaz://group/${code}`,
  );
});

test('an invite link fills the form in and does not join', async () => {
  const { platform, backend } = await createGroupHarness();
  platform.incomingLinks = createFakeIncomingLinks('zalaz://group/pogon27');
  await renderApp(platform);
  expect(await screen.findByDisplayValue(GROUP_CODE)).toBeVisible();
  await advanceSeconds(6);
  expect(backend.getRequestCount('POST')).toBe(0);

  act(() => platform.incomingLinks.receiveUrl('zalaz://group/x'));
  expect(screen.getByText(/^The link has no valid group code/)).toBeVisible();
});

test('an invite to another group asks before leaving the current one', async () => {
  const { platform, backend } = await createGroupHarness();
  await openJoinedGroup(platform);
  act(() => platform.incomingLinks.receiveUrl('zalaz://group/OTHER77'));
  await pressButton('Cancel');
  expect(screen.getByText(GROUP_CODE)).toBeVisible();

  act(() => platform.incomingLinks.receiveUrl('zalaz://group/OTHER77'));
  await pressButton('Leave group');
  expect(screen.getByDisplayValue('OTHER77')).toBeVisible();
  expect(screen.getByDisplayValue('Ana')).toBeVisible();
  expect(backend.getRequestCount('POST')).toBe(1);
});

test('a refused join is retried until it succeeds', async () => {
  const { platform, backend } = await createGroupHarness();
  backend.store.setFailure('refusal');
  await submitJoinForm(platform);
  await advanceSeconds(12);
  expect(screen.getByText('Group unavailable')).toBeVisible();
  backend.store.setFailure(null);
  await advanceSeconds(6);
  expect(screen.getByRole('button', { name: 'Share my point' })).toBeVisible();
});

test('a cancelled join is not retried and keeps the form', async () => {
  const { platform, backend } = await createGroupHarness();
  backend.store.setFailure('refusal');
  await submitJoinForm(platform);
  await pressButton('Cancel');
  await advanceSeconds(6);
  expect(backend.getRequestCount('POST')).toBe(1);
  expect(screen.getByDisplayValue(GROUP_CODE)).toBeVisible();
});

test('the session survives a restart, and Leave removes its point', async () => {
  const { platform, getServerPoints } = await createGroupHarness();
  await openJoinedGroup(platform);
  await shareGpsPoint();
  await restartApp(platform);
  await openDrawerItem('Group');
  expect(await screen.findByText('Ana (you)')).toBeOnTheScreen();
  await pressButton('Leave');
  await pressButton('Leave group');
  expect(getServerPoints()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Join' })).toBeVisible();
});

test('leaving offline warns, and the point is removed after a restart on another screen', async () => {
  const { platform, getServerPoints } = await createGroupHarness();
  await openJoinedGroup(platform);
  await shareGpsPoint();
  await updateDevice(platform, { isOnline: false });
  await pressButton('Leave');
  await pressButton('Leave group');
  expect(screen.getByText(/^Others may still see your point/)).toBeVisible();
  await restartApp(platform);
  expect(getServerPoints()).toHaveLength(1);
  await updateDevice(platform, { isOnline: true });
  expect(getServerPoints()).toEqual([]);
});
