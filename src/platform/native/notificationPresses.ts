import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import type { Unsubscribe } from '../device';

const listeners = new Set<() => void>();
/** The press that launches the app arrives both as an event and as the initial notification. */
const pressedNotificationIds = new Set<Notification['id']>();
let hasPendingPress = false;

function deliverPendingPress(): void {
  if (hasPendingPress && listeners.size > 0) {
    hasPendingPress = false;
    listeners.forEach(listener => listener());
  }
}

function recordPress(notification: Notification | undefined): void {
  if (notification && !pressedNotificationIds.has(notification.id)) {
    pressedNotificationIds.add(notification.id);
    hasPendingPress = true;
    deliverPendingPress();
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    recordPress(detail.notification);
  }
}

/** Must run while the bundle loads: Android delivers background events without mounting the app. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export function subscribeToPress(listener: () => void): Unsubscribe {
  listeners.add(listener);
  deliverPendingPress();
  void notifee.getInitialNotification().then(initial => recordPress(initial?.notification));
  return () => void listeners.delete(listener);
}
