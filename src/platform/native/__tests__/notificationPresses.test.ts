import notifee, { EventType } from '@notifee/react-native';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const detail = { notification: { id: 'seasons-2027-05-01' }, pressAction: { id: 'default' } };
const listener = jest.fn();
let presses: typeof import('../notificationPresses');

function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type = EventType.PRESS) {
  return jest.mocked(notifee[source]).mock.calls[0][0]({ type, detail });
}

async function subscribeListener() {
  const unsubscribe = presses.subscribeToPress(listener);
  await jest.mocked(notifee.getInitialNotification).mock.results.at(-1).value;
  return unsubscribe;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  jest.isolateModules(() => (presses = require('../notificationPresses')));
  presses.registerNotificationHandlers();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports only presses from %s',
  async source => {
    await subscribeListener();

    await emitEvent(source, EventType.DELIVERED);
    await emitEvent(source, EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();

    await emitEvent(source);
    expect(listener).toHaveBeenCalledTimes(1);
  },
);

test('keeps a press until a listener subscribes', async () => {
  const unsubscribe = await subscribeListener();
  unsubscribe();
  await emitEvent('onBackgroundEvent');
  expect(listener).not.toHaveBeenCalled();

  await subscribeListener();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the press that launched the app exactly once', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(detail);

  const unsubscribe = await subscribeListener();
  expect(listener).toHaveBeenCalledTimes(1);

  await emitEvent('onBackgroundEvent');
  unsubscribe();
  await subscribeListener();
  expect(listener).toHaveBeenCalledTimes(1);
});
