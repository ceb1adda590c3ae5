import { useSyncExternalStore } from 'react';
import { usePlatform } from '../../context/PlatformContext';

export function useIsForeground(): boolean {
  const { lifecycle } = usePlatform();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}
