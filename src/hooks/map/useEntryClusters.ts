import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { MapViewport } from '../../platform/map';
import { getClusterGrid } from '../../services/map/clusterGrid';
import { getEntryClusters, type EntryCluster } from '../../services/map/entryClusters';
import { useDatabaseQuery } from '../common/useDatabaseQuery';
import { useMapLayers } from './useMapLayers';

const CACHE_DURATION_MS = 30_000;

/** Queries only while the screen is focused, so that a write elsewhere does not wait for the map. */
export function useEntryClusters(viewport: MapViewport | null): UseQueryResult<EntryCluster[]> {
  const { hiddenListIds } = useMapLayers().layers;
  const isFocused = useIsFocused();
  const grid = viewport && getClusterGrid(viewport);
  return useDatabaseQuery(
    ['entryClusters', grid, hiddenListIds],
    async database => (grid ? getEntryClusters(database, grid, hiddenListIds) : []),
    { enabled: isFocused, placeholderData: keepPreviousData, gcTime: CACHE_DURATION_MS },
  );
}
