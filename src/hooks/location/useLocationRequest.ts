import { useCallback } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { getFreshFix, type LocationResult } from '../../services/location/freshFixes';
import { usePermission } from '../common/usePermission';

/** Returns a function that asks for the permission where needed and then obtains one fresh fix. */
export function useLocationRequest(): () => Promise<LocationResult> {
  const platform = usePlatform();
  const { requestPermission } = usePermission('location');
  return useCallback(
    async () =>
      (await requestPermission()) === 'granted'
        ? getFreshFix(platform)
        : { fix: null, failure: 'permissionDenied' },
    [platform, requestPermission],
  );
}
