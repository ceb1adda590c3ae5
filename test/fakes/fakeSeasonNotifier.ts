import type { SeasonNotification, SeasonNotifier } from '../../src/platform/notifier';
import type { PlatformServices } from '../../src/platform/PlatformServices';

/** Android's limit; iOS allows 64. */
const MAX_PENDING_TRIGGERS = 50;

interface ScheduledNotification extends SeasonNotification {
  time: Date;
}

export interface FakeSeasonNotifier extends SeasonNotifier {
  getPendingNotifications(): ScheduledNotification[];
  /** Every notification whose time the clock has passed. */
  getDeliveredNotifications(): ScheduledNotification[];
  /** A press before any subscription is reported to the first subscriber, as on a cold start. */
  pressNotification(): void;
}

export function createFakeSeasonNotifier({
  clock,
  permissions,
}: Pick<PlatformServices, 'clock' | 'permissions'>): FakeSeasonNotifier {
  const pendingById = new Map<string, ScheduledNotification>();
  const deliveredNotifications: ScheduledNotification[] = [];
  const pressListeners = new Set<() => void>();
  let hasLaunchPress = false;

  function deliverDueNotifications(): void {
    for (const notification of pendingById.values()) {
      if (notification.time <= clock.now()) {
        pendingById.delete(notification.id);
        deliveredNotifications.push(notification);
      }
    }
  }

  return {
    async schedule(time, payload) {
      deliverDueNotifications();
      if (time <= clock.now()) {
        throw new Error(`time must be in the future, received ${time.toISOString()}`);
      }
      if (pendingById.size >= MAX_PENDING_TRIGGERS && !pendingById.has(payload.id)) {
        throw new Error(`pending trigger count must be at most ${MAX_PENDING_TRIGGERS}`);
      }
      pendingById.set(payload.id, { ...payload, time });
    },
    async cancelAll() {
      deliverDueNotifications();
      pendingById.clear();
    },
    async permission(options) {
      const getStatus = options?.request
        ? permissions.requestPermission
        : permissions.checkPermission;
      return (await getStatus('notifications')) === 'granted' ? 'granted' : 'denied';
    },
    subscribeToPress(listener) {
      pressListeners.add(listener);
      if (hasLaunchPress) {
        hasLaunchPress = false;
        listener();
      }
      return () => void pressListeners.delete(listener);
    },
    getPendingNotifications() {
      deliverDueNotifications();
      return [...pendingById.values()];
    },
    getDeliveredNotifications() {
      deliverDueNotifications();
      return [...deliveredNotifications];
    },
    pressNotification() {
      hasLaunchPress = pressListeners.size === 0;
      pressListeners.forEach(listener => listener());
    },
  };
}
