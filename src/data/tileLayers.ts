/** In drawing order, the first at the bottom. */
export const TILE_LAYER_IDS = ['orthophoto', 'relief', 'parcels'] as const;
export type TileLayerId = (typeof TILE_LAYER_IDS)[number];

interface TileLayerDefinition {
  serviceName: string;
  layerName: string;
  minZoom: number;
  maxZoom: number;
  /** An opaque layer hides the layers below it. */
  isOpaque: boolean;
}

/** WMS layers of Geodetska uprava Republike Slovenije, licensed under CC BY 4.0. */
export const TILE_LAYERS: Record<TileLayerId, TileLayerDefinition> = {
  orthophoto: {
    serviceName: 'wms-si-gurs-dts',
    layerName: 'SI.GURS.ZPDZ:DOF025_3857',
    minZoom: 9,
    maxZoom: 19,
    isOpaque: true,
  },
  relief: {
    serviceName: 'wms-si-gurs-dts',
    layerName: 'SI.GURS.ZPDZ:LIDAR',
    minZoom: 11,
    maxZoom: 19,
    isOpaque: true,
  },
  parcels: {
    serviceName: 'wms-si-gurs-kn',
    layerName: 'SI.GURS.KN:PARCELE',
    minZoom: 16,
    maxZoom: 19,
    isOpaque: false,
  },
};
