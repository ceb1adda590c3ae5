import { useTranslation } from 'react-i18next';
import type { Formatters } from '../../services/common/formatters';
import {
  createWeatherFormatters,
  type WeatherFormatters,
} from '../../services/weather/weatherFormatters';
import { useFormatters } from '../common/useFormatters';

export function useWeatherFormatters(): Formatters & WeatherFormatters {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return { ...formatters, ...createWeatherFormatters(formatters, t) };
}
