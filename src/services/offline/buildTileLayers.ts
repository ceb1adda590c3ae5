import { TILE_LAYERS, type TileLayerId } from '../../data/tileLayers';
import type { MapTileLayer } from '../../platform/map';
import type { PlatformServices } from '../../platform/PlatformServices';
import { getTilePath, TILE_STORES } from './tileFiles';
import { MAX_STORED_ZOOM } from './tileGrid';
import { buildWmsTemplate } from './tileUrls';

/** `unresponsive`: the device reports a connection, but tile requests get no response. */
export type TileServiceStatus = 'available' | 'unresponsive' | 'offline';

/**
 * The stored orthophoto always lies below the remote one, so it shows wherever a request fails.
 * iOS cannot enlarge tiles and stops the camera at the highest `maxNativeZoom`, so remote layers
 * exceed `MAX_STORED_ZOOM` only while the service is available. A map reads stored files again when
 * `serviceStatus` or `storeRevision` changes.
 */
export function buildTileLayers(
  { fileSystem, tileServiceUrl }: Pick<PlatformServices, 'fileSystem' | 'tileServiceUrl'>,
  layerId: TileLayerId,
  serviceStatus: TileServiceStatus,
  storeRevision: number,
): MapTileLayer[] {
  const { minZoom, maxZoom } = TILE_LAYERS[layerId];
  const storedLayers = (layerId === 'orthophoto' ? TILE_STORES : []).map((store): MapTileLayer => ({
    id: `${store}-${serviceStatus}-${storeRevision}`,
    minZoom,
    maxNativeZoom: MAX_STORED_ZOOM,
    source: {
      kind: 'stored',
      pathTemplate: getTilePath(fileSystem, store, { x: '{x}', y: '{y}', z: '{z}' }),
    },
  }));
  const remoteLayer: MapTileLayer = {
    id: layerId,
    minZoom,
    maxNativeZoom: serviceStatus === 'available' ? maxZoom : MAX_STORED_ZOOM,
    source: { kind: 'wms', urlTemplate: buildWmsTemplate(tileServiceUrl, layerId) },
  };
  return serviceStatus === 'offline' ? storedLayers : [...storedLayers, remoteLayer];
}
