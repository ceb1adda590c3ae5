import type { TileLayerId } from '../../data/tileLayers';
import {
  getNextTileLayerIds,
  STORED_MAP_LAYERS,
  type MapLayers,
} from '../../services/map/mapLayers';
import { useStoredValue } from '../common/useStoredValue';

interface MapLayersState {
  layers: MapLayers;
  /** False while `layers` is only the default that precedes the first read. */
  isLoaded: boolean;
  updateLayers(getChanges: (layers: MapLayers) => Partial<MapLayers>): void;
  setTileLayer(layerId: TileLayerId, isEnabled: boolean): void;
}

export function useMapLayers(): MapLayersState {
  const { value, isError, updateValue } = useStoredValue(STORED_MAP_LAYERS);
  return {
    layers: value ?? STORED_MAP_LAYERS.defaultValue,
    isLoaded: value !== undefined || isError,
    updateLayers: getChanges => void updateValue(layers => ({ ...layers, ...getChanges(layers) })),
    setTileLayer: (layerId, isEnabled) =>
      void updateValue(layers => ({
        ...layers,
        tileLayerIds: getNextTileLayerIds(layers.tileLayerIds, layerId, isEnabled),
      })),
  };
}
