import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useMapLayers } from '../../hooks/map/useMapLayers';
import type { MapViewport } from '../../platform/map';
import type { HuntingGround } from '../../types/ground';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { SheetPanel } from '../common/SheetPanel';
import { SaveOfflineButton } from '../offline/SaveOfflineButton';

interface GroundPanelProps {
  ground: HuntingGround;
  viewport: MapViewport | null;
  onClose(): void;
}

export function GroundPanel({ ground, viewport, onClose }: GroundPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { setTileLayer } = useMapLayers();
  const facts = [
    [t('map.ground.district'), ground.district],
    [t('map.ground.area'), `${formatNumber(ground.areaHectares)}\u00a0ha`],
  ];
  return (
    <SheetPanel
      title={ground.name}
      subtitle={t('map.ground.code', { groundCode: ground.groundCode })}
      footer={
        <SaveOfflineButton
          key={ground.groundCode}
          ground={ground}
          viewport={viewport}
          onSave={() => setTileLayer('orthophoto', true)}
        />
      }
      onClose={onClose}
    >
      <Row gap="xl" style={styles.facts}>
        {facts.map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="caption" color="hintText">
              {label}
            </AppText>
            <AppText variant="title">{value}</AppText>
          </View>
        ))}
      </Row>
      <AppText variant="caption" color="hintText">
        {t('map.ground.notice')}
      </AppText>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start' },
  fact: { maxWidth: '60%' },
});
