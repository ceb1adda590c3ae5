import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADAR_LAYERS, type RadarLayer } from '../../../contracts/radar';
import type { RadarState } from '../../hooks/radar/useRadarLoop';
import type { GeoPoint } from '../../types/geo';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { RadarPlayer } from './RadarPlayer';

interface RadarSectionProps {
  layer: RadarLayer;
  onLayerChange(layer: RadarLayer): void;
  radar: RadarState;
  point: GeoPoint | null;
  isInViewport: boolean;
}

export function RadarSection({
  layer,
  onLayerChange,
  radar: { loop, isLoading, refreshRadar },
  ...playerProps
}: RadarSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('radar.title')}>
      <SegmentedControl
        label={t('radar.title')}
        options={RADAR_LAYERS.map(value => ({ value, label: t(`radar.layers.${value}`) }))}
        value={layer}
        onChange={onLayerChange}
      />
      {loop ? (
        <RadarPlayer layer={layer} loop={loop} {...playerProps} />
      ) : (
        <Card style={styles.placeholder}>
          {isLoading ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="radar"
              title={t(`radar.unavailable.${layer}.title`)}
              message={t(`radar.unavailable.${layer}.message`)}
              action={{ label: t('common.retry'), variant: 'secondary', onPress: refreshRadar }}
            />
          )}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // About the height of the player, so that switching layers keeps the scroll position.
  placeholder: { minHeight: 400, padding: 0 },
});
