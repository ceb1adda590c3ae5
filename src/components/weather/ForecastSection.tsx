import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Forecast } from '../../services/weather/forecast';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { ForecastDayRow } from './ForecastDayRow';
import { ForecastHours } from './ForecastHours';

const RANGES = ['hourly', 'daily'] as const;

export const ForecastSection = memo(function ForecastSectionContent({
  forecast,
}: {
  forecast: Forecast;
}): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<(typeof RANGES)[number]>('hourly');
  return (
    <View style={styles.section}>
      <SegmentedControl<typeof range>
        label={t('weather.forecast')}
        options={RANGES.map(value => ({ value, label: t(`weather.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      {range === 'hourly' ? (
        <ForecastHours steps={forecast.steps} />
      ) : (
        forecast.days.map(day => <ForecastDayRow key={day.date} day={day} />)
      )}
      <AppText variant="small" color="hintText" isCentered>
        {t('weather.windLegend')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
