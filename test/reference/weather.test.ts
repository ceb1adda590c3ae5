import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fetchImage, fetchTimeline } from '../../backend/src/modules/radar/arsoClient';
import { parseSymbolCode } from '../../backend/src/modules/weather/metSymbols';
import { parseMetForecast } from '../../backend/src/modules/weather/parseMetForecast';
import { summarizeDays } from '../../backend/src/modules/weather/summarizeDays';
import { encodeStep } from '../../contracts/weather';
import { readCsvFixture } from '../support/readCsvFixture';
import { THIRD_PARTY_DIRECTORY } from './thirdPartyDirectory';

const resolvePath = fileName => path.join(THIRD_PARTY_DIRECTORY, 'weather', fileName);
const readJson = fileName => JSON.parse(readFileSync(resolvePath(fileName), 'utf8'));
const createRecordedClient = data => ({ get: async () => ({ data }) });

// The totals were computed separately, spreading each six-hour amount evenly over its hours.
test.each([
  [
    'compact_cerdanyola_20261020_spans-dst',
    '2026-10-20',
    [0, 0, 0.5, 1, 0.3, 0, 0, 0.1, 0, 0.4, 0],
  ],
  [
    'complete_gotthard_20261122',
    '2026-11-22',
    [12.9, 21.7, 1.7, 11.08, 7.65, 0.37, 0, 0, 0, 0.2, 0],
  ],
  ['complete_london_20200720_with-headers', '2020-07-20', [0, 0, 0, 0, 0, 1.1, 0.8, 0, 0.23, 0.37]],
])('%s parses, with daily totals from %s', (name, expectedFirstDate, expectedTotals) => {
  const recording = readJson(`metno/${name}.json`);
  const steps = parseMetForecast(recording.data ?? recording);
  const days = summarizeDays(steps);
  expect(steps.filter(step => step.condition === null || step.windFromDegrees === null)).toEqual(
    [],
  );
  expect([days[0].date, days.length]).toEqual([expectedFirstDate, expectedTotals.length]);
  days.forEach((day, index) =>
    expect(Math.abs(day.precipitationMm - expectedTotals[index])).toBeLessThan(0.051),
  );
});

test('our forecast is at most a fifth of the size of a recorded reply', () => {
  const recording = readJson('metno/complete_gotthard_20261122.json');
  const steps = parseMetForecast(recording);
  const reply = { current: steps[0], hourly: steps.map(encodeStep), daily: summarizeDays(steps) };
  expect(JSON.stringify(reply).length / JSON.stringify(recording).length).toBeLessThan(0.2);
});

test('each of the 41 provider symbols maps to its own condition', () => {
  const symbols = readCsvFixture(resolvePath('metno/symbols_legend.csv')).map(row =>
    parseSymbolCode(row['Symbol ID'].trim()),
  );
  expect(symbols.filter(symbol => symbol.condition === null)).toEqual([]);
  expect(new Set(symbols.map(symbol => JSON.stringify(symbol))).size).toBe(41);
});

test('the recorded radar timeline and frames are accepted', async () => {
  const timelineClient = createRecordedClient(
    readJson('arso/inca_si0zm_data.one-entry-excerpt.json'),
  );
  expect(await fetchTimeline(timelineClient, 'precipitation')).toMatchObject([
    { time: '2026-03-25T12:40:00.000Z', bounds: { south: 44.67, east: 17.44 } },
  ]);

  const frameNames = readdirSync(resolvePath('arso')).filter(name => /^inca.*png$/.test(name));
  expect(frameNames).toHaveLength(2);
  for (const frameName of frameNames) {
    const image = readFileSync(resolvePath(`arso/${frameName}`));
    expect(await fetchImage(createRecordedClient(image), frameName)).toBe(image);
  }
});
