import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNow } from '../../hooks/common/useNow';
import type { WeatherState } from '../../hooks/weather/useWeather';
import { getForecastAgeMs } from '../../services/weather/forecast';
import { Banner } from '../common/Banner';

/** Exceeds the cache lifetimes of the app and the backend together, so the provider has failed. */
const MAX_EXPECTED_AGE_MS = 90 * 60_000;

/** Says when the displayed forecast is outdated or belongs to another position. */
export function ForecastBanner({ weather }: { weather: WeatherState }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAge, formatCompassPoint, formatDistance } = useFormatters();
  const now = useNow();
  const { forecast, substituteOffset, isLoading } = weather;
  if (!forecast) {
    return null;
  }
  const ageMs = getForecastAgeMs(forecast, now);
  const failure =
    weather.failure ?? (ageMs > MAX_EXPECTED_AGE_MS && !isLoading ? 'requestFailed' : null);
  const sentences = [
    failure && t(`weather.cached.${failure}`, { age: formatAge(ageMs) }),
    substituteOffset &&
      t('weather.substitute', {
        distance: formatDistance(substituteOffset.distanceMeters),
        direction: formatCompassPoint(substituteOffset.bearingDegrees),
      }),
  ].filter(Boolean);
  return sentences.length > 0 ? (
    <Banner
      icon={failure ? 'cloud-off-outline' : 'map-marker-distance'}
      message={sentences.join(' ')}
    />
  ) : null;
}
