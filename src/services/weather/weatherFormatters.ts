import type { TFunction } from 'i18next';
import type { WeatherSymbol, Wind } from '../../../contracts/weather';
import { getCompassPoint, type Formatters } from '../common/formatters';

export const MISSING_VALUE = '–';

export interface WeatherFormatters {
  formatCondition(symbol: WeatherSymbol): string;
  /** "−2°" */
  formatTemperature(celsius: number | null): string;
  formatQuantity(value: number | null, unit: string): string;
  /** "From the north-east" */
  formatWindOrigin(wind: Wind): string;
  /** "Wind: From the north-east, 3 m/s" */
  describeWind(wind: Wind): string;
}

export function createWeatherFormatters(
  { formatNumber }: Formatters,
  t: TFunction,
): WeatherFormatters {
  /** Small values keep a decimal: a wind of 0.4 m/s still carries scent. */
  function formatQuantity(value: number | null, unit: string): string {
    return value === null ? MISSING_VALUE : `${formatNumber(value, value < 10 ? 1 : 0)} ${unit}`;
  }

  function formatWindOrigin({ windFromDegrees, windSpeedMps }: Wind): string {
    if (windSpeedMps === 0) {
      return t('weather.calm');
    }
    return windFromDegrees === null
      ? t('weather.noData')
      : t(`weather.windOrigins.${getCompassPoint(windFromDegrees)}`);
  }

  return {
    formatCondition({ condition, hasThunder }) {
      const label = t(condition ? `weather.conditions.${condition}` : 'weather.noData');
      return hasThunder ? t('weather.withThunder', { condition: label }) : label;
    },
    formatTemperature: celsius =>
      celsius === null ? MISSING_VALUE : `${formatNumber(celsius).replace('-', '−')}°`,
    formatQuantity,
    formatWindOrigin,
    describeWind: wind =>
      `${t('weather.wind')}: ${formatWindOrigin(wind)}, ${formatQuantity(wind.windSpeedMps, 'm/s')}`,
  };
}
