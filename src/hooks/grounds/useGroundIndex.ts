import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlatform } from '../../context/PlatformContext';
import type { GroundIndex } from '../../services/grounds/groundIndex';
import { loadGroundIndex } from '../../services/grounds/loadGroundIndex';

/** The boundaries are not loaded until some caller has `isEnabled`. */
export function useGroundIndex(isEnabled = true): UseQueryResult<GroundIndex> {
  const { groundDataSource } = usePlatform();
  return useQuery({
    queryKey: ['groundIndex'],
    queryFn: () => loadGroundIndex(groundDataSource),
    enabled: isEnabled,
    gcTime: Infinity,
    structuralSharing: false,
  });
}
