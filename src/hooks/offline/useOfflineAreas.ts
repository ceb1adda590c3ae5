import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import type { OfflineArea } from '../../services/offline/offlineArea';
import { getOfflineServices } from '../../services/offline/offlineServices';

const QUERY_KEY = ['offlineAreas'];

/** With `select`, the caller renders again only when the selected value changes. */
export function useOfflineAreas<Data = OfflineArea[]>(
  select?: (areas: OfflineArea[]) => Data,
): UseQueryResult<Data> {
  const { areas } = getOfflineServices(usePlatform());
  const queryClient = useQueryClient();
  useEffect(
    () => areas.subscribe(allAreas => queryClient.setQueryData(QUERY_KEY, allAreas)),
    [areas, queryClient],
  );
  // Areas also change while no component is subscribed, so a new observer always reads them.
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: areas.listAreas,
    select,
    gcTime: 0,
    staleTime: 0,
  });
}
