import { TILE_LAYERS, type TileLayerId } from '../../data/tileLayers';
import { MAP_TILE_SIZE } from '../../platform/map';
import { getTileExtent, type Tile } from './tileGrid';

const EXTENT_PLACEHOLDER = '{minX},{minY},{maxX},{maxY}';

/** The service answers any non-standard query parameter with status 403. */
export function buildWmsTemplate(serviceUrl: string, layerId: TileLayerId): string {
  const { serviceName, layerName, isOpaque } = TILE_LAYERS[layerId];
  return [
    `${serviceUrl}/${serviceName}/wms?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap`,
    `LAYERS=${layerName}&STYLES=&CRS=EPSG:3857`,
    `BBOX=${EXTENT_PLACEHOLDER}&WIDTH={width}&HEIGHT={height}`,
    isOpaque ? 'FORMAT=image/jpeg' : 'FORMAT=image/png&TRANSPARENT=TRUE',
  ].join('&');
}

export function buildOrthophotoUrl(serviceUrl: string, tile: Tile): string {
  return buildWmsTemplate(serviceUrl, 'orthophoto')
    .replace(EXTENT_PLACEHOLDER, getTileExtent(tile).join())
    .replace(/\{(width|height)\}/g, String(MAP_TILE_SIZE));
}
