import notifee, { AlarmType, AndroidStyle, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../../theme';
import type { Clock, Permissions } from '../device';
import type { SeasonNotifier } from '../notifier';
import { subscribeToPress } from './notificationPresses';

const CHANNEL_ID = 'seasons';

/** An inexact alarm that is overdue by more than this was lost, for example to a force stop. */
const MAX_DELIVERY_DELAY_MS = 24 * 60 * 60_000;

/** Android renders the text as HTML. */
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

export function createNativeSeasonNotifier(permissions: Permissions, clock: Clock): SeasonNotifier {
  return {
    async schedule(time, { id, title, body, channelName }) {
      await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
      await notifee.createTriggerNotification(
        {
          id,
          title: formatText(title),
          body: formatText(body),
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            color: colors.primary,
            pressAction: { id: 'default' },
            style: { type: AndroidStyle.BIGTEXT, text: formatText(body) },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: time.getTime(),
          // Exact alarms need a special permission and are dropped silently without it.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    async cancelAll() {
      const scheduledItems = await notifee.getTriggerNotifications();
      const nowMs = clock.now().getTime();
      const ids = scheduledItems.flatMap(({ notification, trigger }) => {
        // Android may deliver minutes late, and a past time cannot be scheduled again.
        const isAwaitingDelivery =
          'timestamp' in trigger &&
          trigger.timestamp <= nowMs &&
          nowMs - trigger.timestamp < MAX_DELIVERY_DELAY_MS;
        return isAwaitingDelivery ? [] : (notification.id ?? []);
      });
      if (ids.length > 0) {
        await notifee.cancelTriggerNotifications(ids);
      }
    },

    async permission(options) {
      const status = await (options?.request
        ? permissions.requestPermission('notifications')
        : permissions.checkPermission('notifications'));
      const isGranted = status === 'granted' && !(await notifee.isChannelBlocked(CHANNEL_ID));
      return isGranted ? 'granted' : 'denied';
    },

    subscribeToPress,
  };
}
