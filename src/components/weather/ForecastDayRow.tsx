import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ForecastDay } from '../../../contracts/weather';
import { useToday } from '../../hooks/common/useNow';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';
import { capitalizeFirstLetter } from '../../services/common/formatters';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { WeatherIcon } from './WeatherIcon';
import { WindIndicator } from './WindIndicator';

export function ForecastDayRow({ day }: { day: ForecastDay }): ReactElement {
  const { t } = useTranslation();
  const {
    describeWind,
    formatCondition,
    formatDatePattern,
    formatDayMonth,
    formatQuantity,
    formatTemperature,
  } = useWeatherFormatters();
  const date = parseISO(day.date);
  const title = isSameDay(date, useToday())
    ? t('weather.today')
    : capitalizeFirstLetter(formatDatePattern(date, 'EEE'));
  const temperatures = `${formatTemperature(day.minTemperatureC)} / ${formatTemperature(day.maxTemperatureC)}`;
  const precipitation = formatQuantity(day.precipitationMm, 'mm');
  const captions = [formatDayMonth(date), ...(day.isPartial ? [t('weather.partialDay')] : [])];
  return (
    <Row
      accessible
      role="img"
      aria-label={`${title}, ${captions.join(', ')}: ${formatCondition(day)}, ${temperatures}, ${precipitation}. ${describeWind(day)}`}
      style={styles.row}
    >
      <View style={styles.wideColumn}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="caption" color="hintText">
          {captions.join('\n')}
        </AppText>
      </View>
      <WeatherIcon symbol={day} />
      <View style={styles.wideColumn}>
        <AppText variant="title" isTabular isCentered>
          {temperatures}
        </AppText>
        <AppText
          variant={day.precipitationMm ? 'badge' : 'caption'}
          color={day.precipitationMm ? 'bodyText' : 'hintText'}
          isCentered
        >
          {precipitation}
        </AppText>
      </View>
      <View style={styles.column}>
        <WindIndicator wind={day} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
  wideColumn: { flex: 4 },
  column: { flex: 3 },
});
