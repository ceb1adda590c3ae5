import { buildWeatherResponse } from '../../../../test/fakes/fakeWeatherBackend';
import { createMemoryKeyValueStore } from '../../../../test/fakes/memoryKeyValueStore';
import { createI18n } from '../../../i18n';
import { WEATHER_CONDITIONS } from '../../../../contracts/weather';
import { createFormatters } from '../../common/formatters';
import { decodeForecast, trimForecast } from '../forecast';
import { findClosestWeather, isWeatherFresh, storeWeather } from '../weatherCache';
import { createWeatherFormatters } from '../weatherFormatters';

function buildRecord(key, fetchedAt = '2027-01-15T09:00:00.000Z') {
  return { key, fetchedAt, payload: buildWeatherResponse(new Date(fetchedAt)) };
}

function buildFormatters(language) {
  const { t } = createI18n(language);
  return createWeatherFormatters(createFormatters(language, t), t);
}

test.each([
  ['09:29', true],
  ['09:30', false],
  ['08:00', false],
])('a record from 09:00 is fresh at %s: %s', (time, expected) => {
  expect(isWeatherFresh(buildRecord('46,14'), new Date(`2027-01-15T${time}Z`))).toBe(expected);
});

test('the cache keeps one record for each of the last 20 keys', async () => {
  const store = createMemoryKeyValueStore();
  const keys = Array.from({ length: 21 }, (_, index) => `46,${index}`);
  for (const key of keys) {
    await storeWeather(store, buildRecord(key));
  }
  const records = await storeWeather(store, buildRecord(keys[20]));
  expect(records.map(({ key }) => key)).toEqual(keys.slice(1).reverse());
});

test('a newer record nearby replaces an old one, and none is used beyond 30 km', () => {
  const records = [buildRecord('46,14.5', '2027-01-12T09:00:00.000Z'), buildRecord('46.02,14.5')];
  expect(findClosestWeather(records, '46,14.5').key).toBe('46.02,14.5');
  expect(findClosestWeather(records, '46.3,14.5')).toBeUndefined();
});

test('past steps and days are dropped, until no forecast remains', () => {
  const forecast = decodeForecast(buildWeatherResponse(new Date('2027-01-15T10:00')));
  const { steps, days } = trimForecast(forecast, new Date('2027-01-16T05:59'));
  expect(steps[0].time).toBe(new Date('2027-01-16T05:00').toISOString());
  expect(days[0].date).toBe('2027-01-16');
  expect(trimForecast(forecast, new Date('2027-01-25T00:00'))).toBeNull();
});

test.each(['en', 'sl'])('each of the 41 symbols has its own label in %s', language => {
  const symbols = WEATHER_CONDITIONS.flatMap(condition =>
    (/rain|sleet|snow/i.test(condition) ? [false, true] : [false]).map(hasThunder => ({
      condition,
      hasThunder,
    })),
  );
  const labels = symbols.map(buildFormatters(language).formatCondition);
  expect(new Set(labels).size).toBe(41);
  expect(labels.join()).not.toContain('weather.');
});

test('a missing value is not displayed as zero, nor a light wind as calm', () => {
  const { describeWind, formatTemperature } = buildFormatters('en');
  expect([null, -0.2, -2].map(formatTemperature)).toEqual(['–', '0°', '−2°']);
  expect(describeWind({ windFromDegrees: null, windSpeedMps: null })).toBe('Wind: No data, –');
  expect(describeWind({ windFromDegrees: 350, windSpeedMps: 0.4 })).toMatch(/the north, 0\.4\sm/);
});
