import { AppState } from 'react-native';
import type { AppLifecycle } from '../device';

export const nativeLifecycle: AppLifecycle = {
  // iOS reports `inactive` while the app is still visible behind a system dialog.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
