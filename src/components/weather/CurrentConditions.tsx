import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ForecastStep } from '../../../contracts/weather';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';
import { MISSING_VALUE } from '../../services/weather/weatherFormatters';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { MetricTile } from './MetricTile';
import { WeatherIcon } from './WeatherIcon';
import { WindArrow } from './WindArrow';

export function CurrentConditions({ step }: { step: ForecastStep }): ReactElement {
  const { t } = useTranslation();
  const { describeWind, formatCondition, formatQuantity, formatTemperature, formatWindOrigin } =
    useWeatherFormatters();
  const { apparentTemperatureC, durationHours, precipitationMm, pressureHpa } = step;
  return (
    <>
      <Row gap="md">
        <AppText maxFontSizeMultiplier={1.3} style={styles.temperature}>
          {formatTemperature(step.temperatureC)}
        </AppText>
        <View style={styles.fill}>
          <AppText variant="title" color="accent">
            {formatCondition(step)}
          </AppText>
          {apparentTemperatureC !== null && (
            <AppText
              variant="caption"
              color="hintText"
            >{`${t('weather.apparentTemperature')} ${formatTemperature(apparentTemperatureC)}`}</AppText>
          )}
        </View>
        <WeatherIcon symbol={step} size={48} />
      </Row>
      <Row accessible role="group" aria-label={describeWind(step)} style={styles.wind}>
        <WindArrow wind={step} size={30} />
        <View style={styles.fill}>
          <AppText variant="caption" color="hintText">
            {t('weather.wind')}
          </AppText>
          <AppText variant="title">{formatWindOrigin(step)}</AppText>
        </View>
        <AppText variant="title" isTabular>
          {formatQuantity(step.windSpeedMps, 'm/s')}
        </AppText>
      </Row>
      <Row isWrapping>
        <MetricTile
          label={t('weather.precipitation')}
          value={formatQuantity(precipitationMm && precipitationMm / durationHours, 'mm')}
        />
        <MetricTile
          label={t('weather.pressure')}
          value={pressureHpa === null ? MISSING_VALUE : `${Math.round(pressureHpa)} hPa`}
        />
        <MetricTile
          label={t('weather.humidity')}
          value={formatQuantity(step.humidityPercent, '%')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  temperature: { fontSize: 54, lineHeight: 60, fontWeight: '300' },
  fill: { flex: 1 },
  wind: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
});
