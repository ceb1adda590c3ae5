import { useEffect, useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import type { LocationFailure } from '../../platform/device';
import { watchFreshFixes } from '../../services/location/freshFixes';
import type { LocationFix } from '../../types/geo';
import { useIsScreenVisible } from '../common/useIsScreenVisible';
import { usePermission } from '../common/usePermission';

/** Both fields are null while the GPS is off or still searching. */
export interface LocationState {
  fix: LocationFix | null;
  failure: LocationFailure | null;
}

const NO_LOCATION: LocationState = { fix: null, failure: null };
const PERMISSION_DENIED: LocationState = { fix: null, failure: 'permissionDenied' };

/** Runs the GPS while `isEnabled` and the screen is visible. It never asks for the permission. */
export function useLocationFix(isEnabled = true): LocationState {
  const platform = usePlatform();
  const { status } = usePermission('location');
  const isWatching = useIsScreenVisible() && isEnabled && status === 'granted';
  const [state, setState] = useState(NO_LOCATION);

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    const unsubscribe = watchFreshFixes(platform, setState);
    return () => {
      unsubscribe();
      setState(NO_LOCATION);
    };
  }, [isWatching, platform]);

  return status === undefined || status === 'granted' ? state : PERMISSION_DENIED;
}
