import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHiddenEntryCount } from '../../hooks/map/useHiddenEntryCount';
import { useMapLayers } from '../../hooks/map/useMapLayers';
import { MapNotice } from './MapNotice';

export function HiddenEntriesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { updateLayers } = useMapLayers();
  const count = useHiddenEntryCount();
  if (count === 0) {
    return null;
  }
  return (
    <MapNotice
      icon="eye-off-outline"
      color="statusInfo"
      message={t('map.layers.hiddenEntries', { count })}
      action={{
        label: t('map.layers.showAll'),
        onPress: () => updateLayers(() => ({ hiddenListIds: [] })),
      }}
    />
  );
}
