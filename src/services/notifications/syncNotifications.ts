import { addDays } from 'date-fns/addDays';
import type { TFunction } from 'i18next';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Language } from '../../types/language';
import { formatIsoDate } from '../common/isoDate';
import { createTaskQueue } from '../common/taskQueue';
import { readStoredValue, updateStoredValue } from '../storage/storedValue';
import { buildNotification } from './buildNotification';
import {
  STORED_NOTIFICATION_PREF,
  STORED_SCHEDULE_STATE,
  type ScheduleState,
} from './notificationPref';
import { planSeasonEvents } from './planSeasonEvents';

type NotificationServices = Pick<
  PlatformServices,
  'seasonNotifier' | 'keyValueStore' | 'clock' | 'referenceContent'
>;

const enqueueSync = createTaskQueue();

function getLastSentDate(
  storedDate: string | null,
  triggers: ScheduleState['triggers'],
  now: Date,
): string | null {
  const elapsedDates = triggers
    .filter(trigger => trigger.timeMs <= now.getTime())
    .map(trigger => trigger.date);
  // Travelling west can put a sent date one day ahead. A later one comes from a clock that was
  // wrong, and keeping it would suppress every notification until then.
  const latestPlausibleDate = formatIsoDate(addDays(now, 1));
  return (
    [storedDate, ...elapsedDates]
      .filter(date => date !== null && date <= latestPlausibleDate)
      .sort()
      .at(-1) ?? null
  );
}

/**
 * Replaces all pending triggers with those that the stored preference calls for. A phone runs no
 * app code at 08:00, so they are scheduled ahead. Without the permission, switches the preference off.
 */
export function syncNotifications(
  { seasonNotifier, keyValueStore, clock, referenceContent }: NotificationServices,
  language: Language,
  t: TFunction,
): Promise<void> {
  return enqueueSync(async () => {
    const previousState = await readStoredValue(keyValueStore, STORED_SCHEDULE_STATE);
    const previousPref = await readStoredValue(keyValueStore, STORED_NOTIFICATION_PREF);
    // Checked after reading the preference: one that is switched on later has its own permission check.
    const isGranted = (await seasonNotifier.permission()) === 'granted';
    const now = clock.now();
    const pref = await updateStoredValue(keyValueStore, STORED_NOTIFICATION_PREF, current => ({
      ...current,
      enabled: current.enabled && (isGranted || !previousPref.enabled),
      lastSentDate: getLastSentDate(current.lastSentDate, previousState.triggers, now),
    }));
    const events = planSeasonEvents(referenceContent.seasons, pref, now);
    await updateStoredValue(keyValueStore, STORED_SCHEDULE_STATE, current => ({
      triggers: events.map(({ date, time }) => ({ date, timeMs: time.getTime() })),
      isPermissionMissing: !isGranted && (previousPref.enabled || current.isPermissionMissing),
    }));

    await seasonNotifier.cancelAll();
    for (const event of events) {
      if (event.time > clock.now()) {
        await seasonNotifier.schedule(
          event.time,
          buildNotification(event, referenceContent, language, t),
        );
      }
    }
  });
}
