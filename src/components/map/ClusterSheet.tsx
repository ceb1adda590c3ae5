import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapLayers } from '../../hooks/map/useMapLayers';
import type { Entry } from '../../types/entry';
import type { GeoBounds } from '../../types/geo';
import { EmptyState } from '../common/EmptyState';
import { Sheet } from '../common/Sheet';
import { EntryList } from '../entries/EntryList';

interface ClusterSheetProps {
  bounds: GeoBounds;
  onEntryPress(entry: Entry): void;
  onClose(): void;
}

/** The entries of a cluster that zooming cannot split. */
export function ClusterSheet({ bounds, onEntryPress, onClose }: ClusterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { hiddenListIds } = useMapLayers().layers;
  return (
    <Sheet title={t('map.entriesHere')} hasOwnScroll onClose={onClose}>
      <EntryList
        filter={{ bounds, excludedListIds: hiddenListIds }}
        onEntryPress={onEntryPress}
        emptyState={<EmptyState icon="map-marker-off-outline" title={t('map.search.noMatch')} />}
      />
    </Sheet>
  );
}
