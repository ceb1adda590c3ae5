import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TILE_LAYER_IDS } from '../../data/tileLayers';
import { useBoundaryCredit } from '../../hooks/map/useBoundaryCredit';
import { useMapLayers } from '../../hooks/map/useMapLayers';
import type { MapViewport } from '../../platform/map';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { TileLayerRow } from './TileLayerRow';

interface LayerSheetProps {
  viewport: MapViewport | null;
  onClose(): void;
  children: ReactNode;
}

export function LayerSheet({ viewport, onClose, children }: LayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const boundaryCredit = useBoundaryCredit();
  const { layers, updateLayers } = useMapLayers();
  return (
    <Sheet title={t('map.layers.title')} onClose={onClose}>
      <View>
        <SwitchRow
          icon="vector-polygon"
          title={t('map.layers.boundaries')}
          subtitle={boundaryCredit}
          value={layers.showsBoundaries}
          onValueChange={showsBoundaries => updateLayers(() => ({ showsBoundaries }))}
        />
        {TILE_LAYER_IDS.map(layerId => (
          <TileLayerRow key={layerId} layerId={layerId} viewport={viewport} />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
