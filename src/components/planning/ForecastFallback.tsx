import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeatherState } from '../../hooks/weather/useWeather';
import { Banner } from '../common/Banner';
import { LoadingState } from '../common/LoadingState';

/** The content of a card or panel while `weather` has no forecast. */
export function ForecastFallback({ weather }: { weather: WeatherState }): ReactElement {
  const { t } = useTranslation();
  const { isLoading, failure, refreshWeather } = weather;
  if (isLoading) {
    return <LoadingState />;
  }
  return (
    <Banner
      icon="cloud-off-outline"
      title={t('weather.unavailable')}
      message={t(`weather.unavailableHints.${failure ?? 'requestFailed'}`)}
      action={
        failure === 'offline' ? undefined : { label: t('common.retry'), onPress: refreshWeather }
      }
    />
  );
}
