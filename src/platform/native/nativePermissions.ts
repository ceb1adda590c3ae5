import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../device';

function getSystemPermissions(name: Exclude<PermissionName, 'notifications'>): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  const isIos = Platform.OS === 'ios';
  return {
    // Android grants only the coarse permission when the user chooses an approximate location.
    location: isIos
      ? [IOS.LOCATION_WHEN_IN_USE]
      : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    camera: [isIos ? IOS.CAMERA : ANDROID.CAMERA],
    microphone: [isIos ? IOS.MICROPHONE : ANDROID.RECORD_AUDIO],
  }[name];
}

function combineStatuses(statuses: readonly SystemStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  if (statuses.includes('denied')) {
    return 'requestable';
  }
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}

export function createNativePermissions(): Permissions {
  // On Android only a request reveals `blocked`; a later check reports `denied` again.
  const blockedNames = new Set<PermissionName>();

  return {
    async checkPermission(name) {
      const status = combineStatuses(
        name === 'notifications'
          ? [(await checkNotifications()).status]
          : Object.values(await checkMultiple(getSystemPermissions(name))),
      );
      return status === 'requestable' && blockedNames.has(name) ? 'blocked' : status;
    },

    async requestPermission(name) {
      const status = combineStatuses(
        name === 'notifications'
          ? [(await requestNotifications(['alert', 'sound'])).status]
          : Object.values(await requestMultiple(getSystemPermissions(name))),
      );
      if (status === 'blocked') {
        blockedNames.add(name);
      } else {
        blockedNames.delete(name);
      }
      return status;
    },

    openSettings() {
      // The user may choose "Ask every time" there.
      blockedNames.clear();
      return openSettings('application');
    },
  };
}
