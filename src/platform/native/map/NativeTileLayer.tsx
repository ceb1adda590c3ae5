import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { UrlTile, WMSTile } from 'react-native-maps';
import { MAP_TILE_SIZE, type MapTileLayer } from '../../map';

/** Android ignores a polygon's zIndex and draws it at 0, so tile layers must stay below that. */
const BOTTOM_Z_INDEX = -100;

interface NativeTileLayerProps {
  layer: MapTileLayer;
  layerIndex: number;
}

/** iOS measures a tile in pixels, and covers a denser screen with tiles of higher zoom levels. */
function getTileSize(): number {
  return Platform.OS === 'ios'
    ? PixelRatio.getPixelSizeForLayoutSize(MAP_TILE_SIZE)
    : MAP_TILE_SIZE;
}

/**
 * The key remounts the overlay, because iOS ignores a changed `urlTemplate`. `minimumZ` is left
 * out: together with `maximumNativeZ`, Android dereferences a null URL for each tile below it.
 */
export const NativeTileLayer = memo(({ layer, layerIndex }: NativeTileLayerProps) => {
  const { source } = layer;
  const TileOverlay = source.kind === 'wms' ? WMSTile : UrlTile;
  const urlTemplate =
    source.kind === 'wms'
      ? source.urlTemplate
      : `file://${source.pathTemplate.replace(/[^/{}]+/g, encodeURIComponent)}`;
  return (
    <TileOverlay
      key={urlTemplate}
      urlTemplate={urlTemplate}
      tileSize={getTileSize()}
      maximumNativeZ={layer.maxNativeZoom}
      zIndex={BOTTOM_Z_INDEX + layerIndex}
    />
  );
});
