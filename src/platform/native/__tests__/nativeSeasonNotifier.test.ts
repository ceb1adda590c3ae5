import notifee, { AlarmType, AndroidStyle, TriggerType } from '@notifee/react-native';
import { setOperatingSystem } from '../../../../test/support/setOperatingSystem';
import { createNativeSeasonNotifier } from '../nativeSeasonNotifier';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const permissions = {
  checkPermission: jest.fn(async () => 'requestable'),
  requestPermission: jest.fn(async () => 'granted'),
  openSettings: jest.fn(),
};
const notifier = createNativeSeasonNotifier(permissions, {
  now: () => new Date('2027-05-01T08:03'),
});
const time = new Date('2027-06-01T08:00');
const payload = {
  id: 'seasons-2027-06-01',
  title: 'Lovne dobe',
  body: 'a < b\nc',
  channelName: 'Obvestila',
};

function setScheduledTimes(localTimes: string[]) {
  jest.mocked(notifee.getTriggerNotifications).mockResolvedValue(
    localTimes.map(id => ({
      notification: { id },
      trigger: { type: TriggerType.TIMESTAMP, timestamp: new Date(id).getTime() },
    })),
  );
}

afterEach(() => jest.clearAllMocks());

test('schedules an inexact alarm with expandable text on Android', async () => {
  setOperatingSystem('android');

  await notifier.schedule(time, payload);

  const [notification, trigger] = jest.mocked(notifee.createTriggerNotification).mock.calls[0];
  expect(jest.mocked(notifee.createChannel).mock.calls[0][0]).toMatchObject({
    id: notification.android.channelId,
    name: 'Obvestila',
  });
  expect(notification).toMatchObject({
    id: payload.id,
    android: {
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: 'a &lt; b<br>c' },
    },
  });
  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: time.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('schedules plain text on iOS', async () => {
  setOperatingSystem('ios');

  await notifier.schedule(time, payload);

  expect(jest.mocked(notifee.createTriggerNotification).mock.calls[0][0].body).toBe(payload.body);
});

test('cancels future and lost triggers, but not one that Android has yet to deliver', async () => {
  setScheduledTimes(['2027-03-01T08:00', '2027-05-01T08:00', '2027-06-01T08:00']);

  await notifier.cancelAll();

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith([
    '2027-03-01T08:00',
    '2027-06-01T08:00',
  ]);
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
});

test('cancels nothing when only an overdue trigger exists', async () => {
  setScheduledTimes(['2027-05-01T08:00']);

  await notifier.cancelAll();

  expect(notifee.cancelTriggerNotifications).not.toHaveBeenCalled();
});

test('asks for the permission only on request', async () => {
  expect(await notifier.permission()).toBe('denied');
  expect(permissions.requestPermission).not.toHaveBeenCalled();

  expect(await notifier.permission({ request: true })).toBe('granted');
});

test('treats a blocked Android channel as denied', async () => {
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

  expect(await notifier.permission({ request: true })).toBe('denied');
});
