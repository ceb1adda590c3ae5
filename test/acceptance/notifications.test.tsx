import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import {
  openDrawerItem,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  updateDevice,
} from '../support/renderApp';

const getMainSwitch = () => screen.getByRole('switch', { name: 'Season notifications' });

test('acceptance check 8: one notification at 08:00 when a followed season opens', async () => {
  const platform = await createFakePlatform({ now: '2027-05-01T06:00' });
  await renderApp(platform);
  await pressButton('Notifications');
  await pressControl('switch', 'Season notifications');
  await screen.findByRole('switch', { name: 'All species', checked: true });
  await waitFor(() => expect(platform.seasonNotifier.getPendingNotifications()).toHaveLength(36));

  await updateDevice(platform, { now: '2027-05-01T08:01' });
  await restartApp(platform);
  await updateDevice(platform, { now: '2027-05-01T23:00' });
  expect(platform.seasonNotifier.getDeliveredNotifications()).toMatchObject([
    {
      time: new Date('2027-05-01T08:00'),
      body: 'Season opens: Roe deer (buck, yearling buck, yearling doe)',
    },
  ]);
});

test('following one species from its detail screen schedules only its seasons', async () => {
  const platform = await createFakePlatform();
  await renderApp(platform);
  await pressButton('Badger');
  await pressControl('switch', 'Follow this species');
  await waitFor(() =>
    expect(platform.seasonNotifier.getPendingNotifications().map(({ id }) => id)).toEqual([
      'seasons-2027-08-01',
      'seasons-2027-12-31',
      'seasons-2028-08-01',
      'seasons-2028-12-31',
    ]),
  );
});

test('a denied permission leaves the switch off and offers the system settings', async () => {
  const platform = await createFakePlatform({ permissionResponse: 'blocked' });
  await renderApp(platform);
  await openDrawerItem('Settings');
  await pressControl('switch', 'Season notifications');
  await pressButton('Open settings');
  expect(getMainSwitch()).not.toBeChecked();
  expect(platform.onOpenSettings).toHaveBeenCalledTimes(1);
});

test('a permission that is revoked later reverts the switch', async () => {
  const platform = await createFakePlatform();
  await renderApp(platform);
  await openDrawerItem('Settings');
  await pressControl('switch', 'Season notifications');
  await screen.findByText('24 of 24');

  await updateDevice(platform, { permissions: { notifications: 'blocked' } });
  await screen.findByText(/the phone does not allow them/);
  expect(getMainSwitch()).not.toBeChecked();
  expect(platform.seasonNotifier.getPendingNotifications()).toEqual([]);
});

test('pressing a notification opens Seasons from a cold start and from another screen', async () => {
  const platform = await createFakePlatform();
  platform.seasonNotifier.pressNotification();
  await renderApp(platform);
  expect(screen.getByRole('tab', { name: 'Seasons' })).toBeSelected();

  await openTab('Regulations');
  await screen.findByText('Call 112');
  await openDrawerItem('About');
  await act(async () => platform.seasonNotifier.pressNotification());
  expect(await screen.findByRole('tab', { name: 'Seasons' })).toBeSelected();
});

test('following one species after switching off does not bring all the others back', async () => {
  await renderApp(await createFakePlatform());
  await pressButton('Notifications');
  await pressControl('switch', 'Season notifications');
  await screen.findByRole('switch', { name: 'All species', checked: true });
  await pressControl('switch', 'Season notifications');
  await screen.findByRole('switch', { name: 'All species', checked: false });

  await pressControl('switch', 'Badger');
  await screen.findByRole('switch', { name: 'Badger', checked: true });
  expect(screen.getByRole('switch', { name: 'Red fox' })).not.toBeChecked();
});
