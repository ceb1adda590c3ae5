import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { RadarLayer } from '../../../contracts/radar';
import { usePlatform } from '../../context/PlatformContext';
import { downloadRadarLoop } from '../../services/radar/downloadRadarLoop';
import { readRadarLoop, type RadarLoop } from '../../services/radar/radarStorage';
import { useIsOnline } from '../common/useIsOnline';
import { useIsScreenVisible } from '../common/useIsScreenVisible';
import { WEATHER_QUERY_KEY } from '../weather/weatherQueryKey';

const REFRESH_INTERVAL_MS = 2 * 60_000;

export interface RadarState {
  /** Null when no frame is stored. */
  loop: RadarLoop | null;
  isLoading: boolean;
  refreshRadar(): Promise<unknown>;
}

/** Serves the stored loop, and updates it while the screen is visible. */
export function useRadarLoop(layer: RadarLayer): RadarState {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const queryKey = [WEATHER_QUERY_KEY, 'radarLoop', layer];
  const stored = useQuery({
    queryKey,
    queryFn: () => readRadarLoop(platform, layer),
    enabled: isVisible,
    staleTime: 0,
  });
  const download = useQuery({
    queryKey: [WEATHER_QUERY_KEY, 'radarDownload', layer],
    async queryFn() {
      await downloadRadarLoop(platform, layer);
      const loop = await readRadarLoop(platform, layer);
      // A read that started before the download must not replace the new loop.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, loop);
      return null;
    },
    enabled: isVisible && isOnline,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return {
    loop: stored.data?.frames.length ? stored.data : null,
    isLoading: stored.isPending || download.isFetching,
    refreshRadar: () => download.refetch({ cancelRefetch: false }),
  };
}
