import { useSyncExternalStore } from 'react';
import { usePlatform } from '../../context/PlatformContext';

export function useIsOnline(): boolean {
  const { connectivity } = usePlatform();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
