import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNow } from '../../hooks/common/useNow';
import { getForecastAgeMs, type Forecast } from '../../services/weather/forecast';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Row } from '../common/Row';

/** The time and age of the last update, and a badge for generated data. */
export function DataAge({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDateTime, formatTime } = useFormatters();
  const now = useNow();
  const { fetchedAt, isSample } = forecast;
  return (
    <Row isWrapping>
      <AppText variant="caption" color="hintText">
        {t('weather.updated', {
          time: isSameDay(fetchedAt, now) ? formatTime(fetchedAt) : formatDateTime(fetchedAt),
          age: formatAge(getForecastAgeMs(forecast, now)),
        })}
      </AppText>
      {isSample && <Badge label={t('weather.sample')} color="statusWarning" />}
    </Row>
  );
}
