import type { LocationFix } from '../types/geo';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
}

export interface DeviceLocale {
  /** ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes(): string[];
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` whenever `isForeground()` may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Connectivity {
  /** True until the device is known to be offline. */
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export type PermissionName = 'location' | 'camera' | 'microphone' | 'notifications';

/**
 * `requestable`: not granted, and the system dialog can still be shown. `blocked`: only the system
 * settings can grant it. `unavailable`: the device lacks the feature. Approximate location counts
 * as `granted`; it shows in `LocationFix.accuracyMeters`.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export type LocationFailure = 'permissionDenied' | 'servicesDisabled' | 'noFix';

export interface LocationProvider {
  /**
   * Runs the GPS until unsubscribed and reports fixes every few seconds, also while the device is
   * stationary. Never shows a permission dialog.
   */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onFailure: (failure: LocationFailure) => void,
  ): Unsubscribe;
}
