import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOfflineAreas } from '../../hooks/offline/useOfflineAreas';
import { spacing } from '../../theme';
import { Banner } from '../common/Banner';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { AreaRow } from './AreaRow';

export function AreaSection(): ReactElement {
  const { t } = useTranslation();
  const { data: areas, isError, refetch } = useOfflineAreas();
  return (
    <Section title={t('offline.sectionTitle')}>
      {isError && (
        <Banner
          tone="error"
          message={t('common.loadFailedTitle')}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      )}
      {areas && (
        <RowGroup>
          {areas.length === 0 && (
            <ListRow
              icon="map-outline"
              title={t('offline.emptyTitle')}
              subtitle={t('offline.emptyMessage')}
            />
          )}
          {areas.map(area => (
            <View key={area.id} style={styles.row}>
              <AreaRow area={area} />
            </View>
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
