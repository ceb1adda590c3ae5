import { Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type { LocationFix } from '../../types/geo';
import type { LocationFailure, LocationProvider } from '../device';

export const RESTART_DELAY_MS = 3_000;

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  interval: 2_000,
  fastestInterval: 1_000,
  showLocationDialog: false,
  // The GPS receiver works without Google's network location, which some users switch off.
  forceRequestLocation: true,
};

interface Subscriber {
  onFix(fix: LocationFix): void;
  onFailure(failure: LocationFailure): void;
}

/** Null when Core Location has no position yet and keeps trying. */
function getFailure({ code, message }: GeoError): LocationFailure | null {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'permissionDenied';
    case PositionError.SETTINGS_NOT_SATISFIED:
      return 'servicesDisabled';
    case PositionError.POSITION_UNAVAILABLE:
      return Platform.OS === 'android' || message.includes('turned off')
        ? 'servicesDisabled'
        : null;
    default:
      return 'noFix';
  }
}

/**
 * All subscribers share one native watch. A watch that failed to start stays silent after the user
 * switches location on, so it is restarted until it delivers a fix.
 */
export function createNativeLocation(): LocationProvider {
  const subscribers = new Set<Subscriber>();
  let watchId: number | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRestart(): void {
    clearTimeout(restartTimer);
    restartTimer = undefined;
  }

  function handlePosition({ coords, timestamp }: GeoPosition): void {
    // Core Location marks an invalid position with a negative accuracy.
    if (coords.accuracy >= 0) {
      cancelRestart();
      const { latitude: lat, longitude: lon, accuracy: accuracyMeters } = coords;
      subscribers.forEach(({ onFix }) =>
        onFix({ lat, lon, accuracyMeters, timestampMs: timestamp }),
      );
    }
  }

  function handleError(error: GeoError): void {
    const failure = getFailure(error);
    if (failure) {
      restartTimer ??= setTimeout(restartWatch, RESTART_DELAY_MS);
      subscribers.forEach(({ onFailure }) => onFailure(failure));
    }
  }

  function stopWatch(): void {
    cancelRestart();
    if (watchId !== undefined) {
      Geolocation.clearWatch(watchId);
      watchId = undefined;
    }
  }

  function restartWatch(): void {
    stopWatch();
    watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  }

  return {
    watchPosition(onFix, onFailure) {
      const subscriber = { onFix, onFailure };
      subscribers.add(subscriber);
      if (watchId === undefined || restartTimer !== undefined) {
        restartWatch();
      }
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) {
          stopWatch();
        }
      };
    },
  };
}
