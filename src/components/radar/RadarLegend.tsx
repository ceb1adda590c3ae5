import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RadarLayer } from '../../../contracts/radar';
import { RADAR_SCALES } from '../../services/radar/radarScales';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

export function RadarLegend({ layer }: { layer: RadarLayer }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <Row isWrapping style={styles.heading}>
        <AppText variant="caption" color="secondaryText">
          {t(`radar.legends.${layer}`)}
        </AppText>
        <AppText variant="caption" color="hintText">
          {t('weather.credits.radar')}
        </AppText>
      </Row>
      <Row gap="xs">
        {RADAR_SCALES[layer].map(({ level, colors }) => (
          <View key={level} style={styles.fill}>
            <View style={styles.swatches}>
              {colors.map(color => (
                <View key={color} style={[styles.fill, { backgroundColor: color }]} />
              ))}
            </View>
            <AppText variant="small" color="hintText" isCentered>
              {t(`radar.levels.${level}`)}
            </AppText>
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs, padding: spacing.md, paddingTop: 0 },
  heading: { justifyContent: 'space-between' },
  swatches: {
    flexDirection: 'row',
    height: 8,
    marginBottom: 2,
    borderRadius: 2,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
});
