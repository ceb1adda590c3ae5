import NetInfo from '@react-native-community/netinfo';
import type { AppLifecycle, Connectivity } from '../device';

export function createNativeConnectivity(lifecycle: AppLifecycle): Connectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // By default the library polls a Google host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
    listeners.forEach(listener => listener());
  });
  // iOS does not report changes that happen while the app is suspended.
  lifecycle.subscribe(() => lifecycle.isForeground() && NetInfo.refresh());

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
