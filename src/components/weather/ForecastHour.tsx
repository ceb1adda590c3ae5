import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForecastStep } from '../../../contracts/weather';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { WeatherIcon } from './WeatherIcon';
import { WindIndicator } from './WindIndicator';

export function ForecastHour({ step }: { step: ForecastStep }): ReactElement {
  const {
    describeWind,
    formatCondition,
    formatDatePattern,
    formatQuantity,
    formatTemperature,
    formatTime,
  } = useWeatherFormatters();
  const endTimeMs = Date.parse(step.time) + step.durationHours * 3_600_000;
  const weekday = formatDatePattern(step.time, 'EEE');
  const time =
    step.durationHours > 1
      ? `${formatDatePattern(step.time, 'HH')}–${formatDatePattern(endTimeMs, 'HH')}`
      : formatTime(step.time);
  const temperature = formatTemperature(step.temperatureC);
  const precipitation = formatQuantity(step.precipitationMm, 'mm');
  return (
    <View
      accessible
      role="img"
      aria-label={`${weekday} ${time}: ${formatCondition(step)}, ${temperature}, ${precipitation}. ${describeWind(step)}`}
      style={styles.hour}
    >
      <View>
        <AppText variant="small" color="hintText" isCentered>
          {weekday}
        </AppText>
        <AppText variant="caption" color="secondaryText" isTabular isCentered>
          {time}
        </AppText>
      </View>
      <WeatherIcon symbol={step} />
      <AppText variant="title">{temperature}</AppText>
      <WindIndicator wind={step} />
      <AppText
        variant={step.precipitationMm ? 'badge' : 'caption'}
        color={step.precipitationMm ? 'bodyText' : 'hintText'}
      >
        {precipitation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hour: { alignItems: 'center', gap: spacing.xs, minWidth: 62, paddingHorizontal: 6 },
});
