import type {
  LocationFailure,
  PermissionName,
  PermissionStatus,
  Unsubscribe,
} from '../../src/platform/device';
import type { PlatformServices } from '../../src/platform/PlatformServices';

interface DeviceState {
  /** Added to `Date.now()`, so the clock also follows Jest's fake timers. */
  clockOffsetMs: number;
  languageCode: string;
  isOnline: boolean;
  isForeground: boolean;
  position: { lat: number; lon: number; accuracyMeters: number };
  /** Reported instead of `position`. */
  locationFailure: LocationFailure | null;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The status that a `requestable` permission gets when the app requests it. */
  permissionResponse: PermissionStatus;
}

export interface DeviceChanges extends Partial<Omit<DeviceState, 'permissions'>> {
  /** Sets the clock, which then keeps running. Without an offset the string is local time. */
  now?: string;
  permissions?: Partial<DeviceState['permissions']>;
}

export interface FakeDevice {
  services: Pick<
    PlatformServices,
    'clock' | 'locale' | 'lifecycle' | 'connectivity' | 'permissions' | 'location'
  >;
  getState(): DeviceState;
  updateState(changes: DeviceChanges): void;
  subscribe(listener: () => void): Unsubscribe;
  getLocationWatchCount(): number;
}

const FIX_INTERVAL_MS = 2_000;

const DEFAULT_STATE: DeviceState = {
  clockOffsetMs: 0,
  languageCode: 'en',
  isOnline: true,
  isForeground: true,
  position: { lat: 45.92483, lon: 14.9012, accuracyMeters: 6 },
  locationFailure: null,
  permissions: {
    location: 'requestable',
    camera: 'requestable',
    microphone: 'requestable',
    notifications: 'requestable',
  },
  permissionResponse: 'granted',
};

/** A phone's clock, language, connectivity, permissions and GPS, all driven by one state object. */
export function createFakeDevice(
  initialChanges: DeviceChanges,
  onOpenSettings: () => void,
): FakeDevice {
  const listeners = new Set<() => void>();
  let state = DEFAULT_STATE;
  let locationWatchCount = 0;
  const clock = { now: () => new Date(Date.now() + state.clockOffsetMs) };

  function subscribeToState(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  function updateState({ now, permissions, ...changes }: DeviceChanges): void {
    state = {
      ...state,
      ...changes,
      ...(now && { clockOffsetMs: Date.parse(now) - Date.now() }),
      permissions: { ...state.permissions, ...permissions },
    };
    [...listeners].forEach(listener => listener());
  }

  /** On a phone, the clock, language and permissions change only while the app is in the background. */
  function getLifecycleKey(): string {
    return JSON.stringify([
      state.isForeground,
      state.clockOffsetMs,
      state.languageCode,
      state.permissions,
    ]);
  }

  function subscribeToLifecycle(listener: () => void): Unsubscribe {
    let lifecycleKey = getLifecycleKey();
    return subscribeToState(() => {
      if (lifecycleKey !== getLifecycleKey()) {
        lifecycleKey = getLifecycleKey();
        listener();
      }
    });
  }

  updateState(initialChanges);
  return {
    getState: () => state,
    updateState,
    subscribe: subscribeToState,
    getLocationWatchCount: () => locationWatchCount,
    services: {
      clock,
      locale: { getLanguageCodes: () => [state.languageCode] },
      lifecycle: { isForeground: () => state.isForeground, subscribe: subscribeToLifecycle },
      connectivity: { isOnline: () => state.isOnline, subscribe: subscribeToState },
      permissions: {
        checkPermission: async name => state.permissions[name],
        async requestPermission(name) {
          if (state.permissions[name] === 'requestable') {
            updateState({ permissions: { [name]: state.permissionResponse } });
          }
          return state.permissions[name];
        },
        openSettings: async () => onOpenSettings(),
      },
      location: {
        watchPosition(onFix, onFailure) {
          function reportPosition(): void {
            const failure =
              state.permissions.location === 'granted' ? state.locationFailure : 'permissionDenied';
            return failure
              ? onFailure(failure)
              : onFix({ ...state.position, timestampMs: clock.now().getTime() });
          }
          locationWatchCount += 1;
          const timer = setInterval(reportPosition, FIX_INTERVAL_MS);
          const unsubscribe = subscribeToState(reportPosition);
          reportPosition();
          return () => {
            locationWatchCount -= 1;
            clearInterval(timer);
            unsubscribe();
          };
        },
      },
    },
  };
}
