import type { ReactElement } from 'react';
import type { WeatherCondition, WeatherSymbol } from '../../../contracts/weather';
import { Icon, type IconName } from '../common/Icon';

const CONDITION_ICONS: Record<WeatherCondition, [day: IconName, night?: IconName]> = {
  clear: ['weather-sunny', 'weather-night'],
  fair: ['weather-sunny', 'weather-night'],
  partlyCloudy: ['weather-partly-cloudy', 'weather-night-partly-cloudy'],
  cloudy: ['weather-cloudy'],
  fog: ['weather-fog'],
  lightRain: ['weather-rainy'],
  rain: ['weather-rainy'],
  heavyRain: ['weather-pouring'],
  lightRainShowers: ['weather-partly-rainy', 'weather-rainy'],
  rainShowers: ['weather-partly-rainy', 'weather-rainy'],
  heavyRainShowers: ['weather-pouring'],
  lightSleet: ['weather-snowy-rainy'],
  sleet: ['weather-snowy-rainy'],
  heavySleet: ['weather-snowy-rainy'],
  lightSleetShowers: ['weather-partly-snowy-rainy', 'weather-snowy-rainy'],
  sleetShowers: ['weather-partly-snowy-rainy', 'weather-snowy-rainy'],
  heavySleetShowers: ['weather-snowy-rainy'],
  lightSnow: ['weather-snowy'],
  snow: ['weather-snowy'],
  heavySnow: ['weather-snowy-heavy'],
  lightSnowShowers: ['weather-partly-snowy', 'weather-snowy'],
  snowShowers: ['weather-partly-snowy', 'weather-snowy'],
  heavySnowShowers: ['weather-snowy-heavy'],
};

function getIconName({ condition, hasThunder, isNight }: WeatherSymbol): IconName {
  if (!condition) {
    return 'minus';
  }
  if (hasThunder) {
    return /snow/i.test(condition) ? 'weather-lightning' : 'weather-lightning-rainy';
  }
  const [dayIcon, nightIcon = dayIcon] = CONDITION_ICONS[condition];
  return isNight ? nightIcon : dayIcon;
}

export function WeatherIcon({
  symbol,
  size = 28,
}: {
  symbol: WeatherSymbol;
  size?: number;
}): ReactElement {
  return <Icon name={getIconName(symbol)} size={size} color="headingText" />;
}
