import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { clearCache, measureCacheBytes } from '../../services/storage/clearCache';
import { useIsScreenVisible } from '../common/useIsScreenVisible';
import { WEATHER_QUERY_KEY } from '../weather/weatherQueryKey';

interface CacheClearing {
  /** Undefined until measured. It is measured whenever the screen becomes visible. */
  cacheBytes: number | undefined;
  isClearing: boolean;
  startClearing(): void;
}

export function useCacheClearing(): CacheClearing {
  const { t } = useTranslation();
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const { data: cacheBytes, refetch } = useQuery({
    queryKey: ['cacheBytes'],
    queryFn: () => measureCacheBytes(platform.fileSystem),
    enabled: useIsScreenVisible(),
    staleTime: 0,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: () => clearCache(platform),
    onSuccess: () => showSnackbar({ message: t('offline.cache.cleared') }),
    onError: () => showSnackbar({ message: t('offline.cache.clearFailed'), isError: true }),
    onSettled: () =>
      Promise.all([refetch(), queryClient.resetQueries({ queryKey: [WEATHER_QUERY_KEY] })]),
  });
  return { cacheBytes, isClearing: isPending, startClearing: () => mutate() };
}
