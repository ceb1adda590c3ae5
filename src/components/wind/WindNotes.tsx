import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { WindForecast } from '../../hooks/wind/useWindForecast';
import { getCompassPoint } from '../../services/common/formatters';
import { getDownwind } from '../../services/wind/downwindArea';
import { TIMELINE_HOUR_COUNT } from '../../services/wind/windTimeline';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { ForecastFallback } from '../planning/ForecastFallback';
import { DataAge } from '../weather/DataAge';
import { ForecastBanner } from '../weather/ForecastBanner';

/** What the shape on the map means, and the limits of the forecast behind it. */
export function WindNotes({
  entry,
  weather,
  step,
  startTime,
  selectedTime,
}: WindForecast): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (!weather.forecast) {
    return <ForecastFallback weather={weather} />;
  }
  const downwind = getDownwind(step);
  return (
    <View style={styles.notes}>
      {downwind.kind === 'sector' ? (
        <AppText variant="label" color="statusInfo">
          {t('planning.wind.drift', {
            direction: t(`planning.wind.directions.${getCompassPoint(downwind.bearingDegrees)}`),
          })}
        </AppText>
      ) : (
        <AppText variant="label" color="statusWarning">
          {t(`planning.wind.${downwind.kind}`)}
        </AppText>
      )}
      {differenceInHours(entry.occurredAt, startTime) > TIMELINE_HOUR_COUNT && (
        <AppText variant="caption" color="statusWarning">
          {t('planning.wind.laterPlan')}
        </AppText>
      )}
      {step && new Date(step.time) < selectedTime && (
        <AppText variant="caption" color="statusWarning">
          {t('planning.wind.earlierStep', { time: formatTime(step.time) })}
        </AppText>
      )}
      <ForecastBanner weather={weather} />
      <AppText variant="caption" color="hintText">
        {`${t('planning.wind.regional')} ${t('weather.credits.forecast')}.`}
      </AppText>
      <DataAge forecast={weather.forecast} />
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
});
