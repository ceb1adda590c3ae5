import type { Unsubscribe } from './device';

export interface SeasonNotification {
  /** Scheduling an id again replaces the earlier trigger. */
  id: string;
  title: string;
  body: string;
  /** The localized name of the Android notification channel. */
  channelName: string;
}

export interface SeasonNotifier {
  schedule(time: Date, payload: SeasonNotification): Promise<void>;
  /** Cancels pending triggers. Notifications that are already displayed stay. */
  cancelAll(): Promise<void>;
  /** With `request`, shows the system dialog where that is still possible. */
  permission(options?: { request: boolean }): Promise<'granted' | 'denied'>;
  /** Also reports the press that launched the app. */
  subscribeToPress(listener: () => void): Unsubscribe;
}
