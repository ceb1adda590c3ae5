import type { LocationFailure, Unsubscribe } from '../../platform/device';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { LocationFix } from '../../types/geo';

/** An older fix is not the current position: a walker covers 40 m in this time. */
export const MAX_FIX_AGE_MS = 30_000;

export type LocationResult =
  { fix: LocationFix; failure: null } | { fix: null; failure: LocationFailure };

type LocationServices = Pick<PlatformServices, 'location' | 'clock'>;

/**
 * Reports fresh fixes, and `noFix` when none arrives for `MAX_FIX_AGE_MS`. The OS may replay a
 * cached fix first, so a fix with an old timestamp is dropped. Timestamps that advance in step with
 * the device clock prove a live stream, which keeps the GPS usable when that clock is wrong.
 */
export function watchFreshFixes(
  { location, clock }: LocationServices,
  onResult: (result: LocationResult) => void,
): Unsubscribe {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let previousFix: { timestampMs: number; ageMs: number } | undefined;

  function reportFailure(failure: LocationFailure): void {
    clearTimeout(expiryTimer);
    onResult({ fix: null, failure });
  }

  function restartExpiryTimer(): void {
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(() => reportFailure('noFix'), MAX_FIX_AGE_MS);
  }

  function handleFix(fix: LocationFix): void {
    const ageMs = clock.now().getTime() - fix.timestampMs;
    const intervalMs = fix.timestampMs - (previousFix?.timestampMs ?? fix.timestampMs);
    const isLiveStream = Math.abs(ageMs - (previousFix?.ageMs ?? ageMs)) < intervalMs / 2;
    previousFix = { timestampMs: fix.timestampMs, ageMs };
    if (Math.abs(ageMs) <= MAX_FIX_AGE_MS || isLiveStream) {
      restartExpiryTimer();
      onResult({ fix, failure: null });
    }
  }

  restartExpiryTimer();
  const unsubscribe = location.watchPosition(handleFix, reportFailure);
  return () => {
    clearTimeout(expiryTimer);
    unsubscribe();
  };
}

export async function getFreshFix(services: LocationServices): Promise<LocationResult> {
  let unsubscribe: Unsubscribe | undefined;
  const result = await new Promise<LocationResult>(resolve => {
    unsubscribe = watchFreshFixes(services, resolve);
  });
  unsubscribe?.();
  return result;
}
