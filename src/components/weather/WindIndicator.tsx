import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Wind } from '../../../contracts/weather';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';
import { MISSING_VALUE } from '../../services/weather/weatherFormatters';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { WindArrow } from './WindArrow';

/** The arrow and the compass point that the wind comes from, above its speed. */
export function WindIndicator({ wind }: { wind: Wind }): ReactElement {
  const { formatCompassPoint, formatQuantity } = useWeatherFormatters();
  const { windFromDegrees, windSpeedMps } = wind;
  return (
    <View style={styles.indicator}>
      <Row gap="xs">
        <WindArrow wind={wind} />
        <AppText variant="label" color="statusInfo">
          {windFromDegrees === null || windSpeedMps === 0
            ? MISSING_VALUE
            : formatCompassPoint(windFromDegrees)}
        </AppText>
      </Row>
      <AppText variant="caption" color="secondaryText" isTabular>
        {formatQuantity(windSpeedMps, 'm/s')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center' },
});
