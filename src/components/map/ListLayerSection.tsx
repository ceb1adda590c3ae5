import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLists } from '../../hooks/lists/useLists';
import { useMapLayers } from '../../hooks/map/useMapLayers';
import { setMembership } from '../../services/map/mapLayers';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

export function ListLayerSection(): ReactElement {
  const { t } = useTranslation();
  const { data: lists } = useLists();
  const { layers, updateLayers } = useMapLayers();
  return (
    <Section title={t('map.layers.markers')}>
      <View>
        {lists?.length === 0 && <AppText color="hintText">{t('map.layers.noLists')}</AppText>}
        {lists?.map(list => (
          <SwitchRow
            key={list.id}
            icon="map-marker-outline"
            title={list.name}
            value={!layers.hiddenListIds.includes(list.id)}
            onValueChange={isVisible =>
              updateLayers(({ hiddenListIds }) => ({
                hiddenListIds: setMembership(hiddenListIds, list.id, !isVisible),
              }))
            }
          />
        ))}
      </View>
    </Section>
  );
}
