import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TILE_LAYERS, type TileLayerId } from '../../data/tileLayers';
import { useToday } from '../../hooks/common/useNow';
import { useMapLayers } from '../../hooks/map/useMapLayers';
import type { MapViewport } from '../../platform/map';
import type { IconName } from '../common/Icon';
import { SwitchRow } from '../common/SwitchRow';

const LAYER_ICONS: Record<TileLayerId, IconName> = {
  orthophoto: 'satellite-variant',
  relief: 'terrain',
  parcels: 'land-plots',
};

interface TileLayerRowProps {
  layerId: TileLayerId;
  viewport: MapViewport | null;
}

export function TileLayerRow({ layerId, viewport }: TileLayerRowProps): ReactElement {
  const { t } = useTranslation();
  const year = useToday().getFullYear();
  const { layers, setTileLayer } = useMapLayers();
  const isEnabled = layers.tileLayerIds.includes(layerId);
  const needsZoom = isEnabled && !!viewport && viewport.zoom < TILE_LAYERS[layerId].minZoom;
  return (
    <SwitchRow
      icon={LAYER_ICONS[layerId]}
      title={t(`offline.layers.${layerId}.title`)}
      subtitle={
        needsZoom ? t('map.layers.zoomHint') : t(`offline.layers.${layerId}.credit`, { year })
      }
      value={isEnabled}
      onValueChange={value => setTileLayer(layerId, value)}
    />
  );
}
