import { CRS, GridLayer, point, type Coords, type DoneCallback } from 'leaflet';
import { MAP_TILE_SIZE, type MapTileLayer } from '../../../src/platform/map';
import type { PlatformServices } from '../../../src/platform/PlatformServices';

function fillTemplate(template: string, values: Record<string, number>): string {
  return template.replace(/\{(\w+)\}/g, (_match, name) => String(values[name]));
}

function getWmsValues({ x, y, z }: Coords): Record<string, number> {
  const [min, max] = [point(x, y + 1), point(x + 1, y)].map(corner =>
    CRS.EPSG3857.project(CRS.EPSG3857.pointToLatLng(corner.multiplyBy(MAP_TILE_SIZE), z)),
  );
  const size = { width: MAP_TILE_SIZE, height: MAP_TILE_SIZE };
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y, ...size };
}

/** Resolves to null for a tile that the simulated device cannot load. */
async function getTileUri(
  { connectivity, fileSystem }: PlatformServices,
  source: MapTileLayer['source'],
  tile: Coords,
): Promise<string | null> {
  if (source.kind === 'wms') {
    return connectivity.isOnline() ? fillTemplate(source.urlTemplate, getWmsValues(tile)) : null;
  }
  const path = fillTemplate(source.pathTemplate, { x: tile.x, y: tile.y, z: tile.z });
  return (await fileSystem.getFileInfo(path)) && fileSystem.getFileUri(path);
}

export function createLeafletTileLayer(
  platform: PlatformServices,
  { source, minZoom, maxNativeZoom }: MapTileLayer,
  zIndex: number,
): GridLayer {
  class SourceLayer extends GridLayer {
    createTile(tile: Coords, onDone: DoneCallback): HTMLElement {
      const image = document.createElement('img');
      image.alt = '';
      image.onload = () => onDone(undefined, image);
      void getTileUri(platform, source, tile).then(uri => uri && image.setAttribute('src', uri));
      return image;
    }
  }
  return new SourceLayer({ minZoom, maxNativeZoom, zIndex, className: `${source.kind}-tiles` });
}
