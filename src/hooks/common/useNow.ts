import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { usePlatform } from '../../context/PlatformContext';

const MINUTE_MS = 60_000;

/** Reads the clock at each multiple of `intervalMs` and on resume; renders when `truncate` changes. */
function useTruncatedTime(intervalMs: number, truncateTime: (time: Date) => number): Date {
  const { clock, lifecycle } = usePlatform();
  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        timer = setTimeout(
          () => {
            onChange();
            scheduleTick();
          },
          intervalMs - (clock.now().getTime() % intervalMs),
        );
      }
      scheduleTick();
      const unsubscribe = lifecycle.subscribe(onChange);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, lifecycle, intervalMs],
  );
  const timeMs = useSyncExternalStore(subscribeToClock, () => truncateTime(clock.now()));
  return useMemo(() => new Date(timeMs), [timeMs]);
}

/** The current time, rounded down to `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): Date {
  return useTruncatedTime(intervalMs, time => time.getTime() - (time.getTime() % intervalMs));
}

/** The start of the current local day. Changes at midnight. */
export function useToday(): Date {
  return useTruncatedTime(MINUTE_MS, time => startOfDay(time).getTime());
}
