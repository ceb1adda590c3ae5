import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMapLayers } from '../../hooks/map/useMapLayers';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

interface LayerSheetProps {
  onClose(): void;
  children: ReactNode;
}

export function LayerSheet({ onClose, children }: LayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { layers, updateLayers } = useMapLayers();
  return (
    <Sheet title={t('map.layers.title')} onClose={onClose}>
      <View>
        <SwitchRow
          icon="vector-polygon"
          title={t('map.layers.boundaries')}
          value={layers.showsBoundaries}
          onValueChange={showsBoundaries => updateLayers(() => ({ showsBoundaries }))}
        />
      </View>
      {children}
    </Sheet>
  );
}
