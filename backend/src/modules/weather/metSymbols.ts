import { WEATHER_CONDITIONS, type WeatherSymbol } from '../../../../contracts/weather';

const CONDITIONS_BY_SYMBOL = new Map(
  WEATHER_CONDITIONS.map(condition => [
    condition === 'clear' ? 'clearsky' : condition.toLowerCase(),
    condition,
  ]),
);

/** The condition of an absent or unknown `symbolCode` is null. */
export function parseSymbolCode(symbolCode = ''): WeatherSymbol {
  const [name, variant] = symbolCode.split('_');
  // Two of the provider's codes start with "lightss".
  const baseName = name.replace(/andthunder$/, '').replace(/^lightss/, 'lights');
  return {
    condition: CONDITIONS_BY_SYMBOL.get(baseName) ?? null,
    hasThunder: name.endsWith('andthunder'),
    isNight: variant === 'night',
  };
}
