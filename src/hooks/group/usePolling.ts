import { useQuery, type QueryKey } from '@tanstack/react-query';
import { POLL_INTERVAL_MS } from '../../services/group/groupApi';
import { useIsOnline } from '../common/useIsOnline';

/** While enabled and online, runs `sendRequest` at once and then periodically, one call at a time. */
export function usePolling(
  queryKey: QueryKey,
  sendRequest: () => Promise<void>,
  isEnabled: boolean,
): void {
  const isOnline = useIsOnline();
  useQuery({
    queryKey,
    queryFn: () => sendRequest().then(() => null),
    enabled: isEnabled && isOnline,
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
    notifyOnChangeProps: [],
  });
}
