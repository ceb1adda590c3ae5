import { isSameDay } from 'date-fns/isSameDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNow } from '../../hooks/common/useNow';
import type { Forecast } from '../../services/weather/forecast';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Row } from '../common/Row';

/** The time and age of the last update, and a badge for generated data. */
export function DataAge({
  forecast: { fetchedAt, isSample },
}: {
  forecast: Forecast;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDateTime, formatTime } = useFormatters();
  const now = useNow();
  return (
    <Row isWrapping>
      <AppText variant="caption" color="hintText">
        {t('weather.updated', {
          time: isSameDay(fetchedAt, now) ? formatTime(fetchedAt) : formatDateTime(fetchedAt),
          age: formatAge(now.getTime() - startOfMinute(fetchedAt).getTime()),
        })}
      </AppText>
      {isSample && <Badge label={t('weather.sample')} color="statusWarning" />}
    </Row>
  );
}
