import { useMemo } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { TILE_LAYER_IDS, TILE_LAYERS, type TileLayerId } from '../../data/tileLayers';
import type { MapTileLayer, MapViewport } from '../../platform/map';
import { buildTileLayers } from '../../services/offline/buildTileLayers';
import type { OfflineArea } from '../../services/offline/offlineArea';
import { useOfflineAreas } from './useOfflineAreas';
import { useViewportCaching } from './useViewportCaching';

/** Changes when a download ends or an area is deleted, but not with download progress. */
function getStoreRevision(areas: OfflineArea[]): number {
  return areas.reduce((sum, area) => sum + (area.status === 'downloading' ? 0 : area.sizeBytes), 0);
}

/** The map's tile layers, whose items keep their identity. Also stores the viewed orthophoto. */
export function useTileLayers(
  enabledLayerIds: readonly TileLayerId[],
  viewport: MapViewport | null,
): MapTileLayer[] {
  const platform = usePlatform();
  const isLayerVisible = (layerId: TileLayerId): boolean =>
    enabledLayerIds.includes(layerId) &&
    !!viewport &&
    viewport.zoom >= TILE_LAYERS[layerId].minZoom;
  const serviceStatus = useViewportCaching(isLayerVisible('orthophoto') ? viewport : null);
  const { data: storeRevision = 0 } = useOfflineAreas(getStoreRevision);
  const layerGroups = useMemo(
    () => TILE_LAYER_IDS.map(id => buildTileLayers(platform, id, serviceStatus, storeRevision)),
    [platform, serviceStatus, storeRevision],
  );
  return TILE_LAYER_IDS.flatMap((id, index) => (isLayerVisible(id) ? layerGroups[index] : []));
}
