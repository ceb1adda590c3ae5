import { parseMetForecast } from '../modules/weather/parseMetForecast';
import { summarizeDays } from '../modules/weather/summarizeDays';

/** One millimetre an hour, in overlapping periods: hourly for twelve hours, then six-hourly. */
function buildSteadyRain(startTime) {
  const hourOffsets = Array.from({ length: 73 }, (_, hour) => hour).filter(
    hour => hour < 12 || hour % 6 === 0,
  );
  const buildPeriod = amount => ({
    summary: { symbol_code: 'rain' },
    details: { precipitation_amount: amount },
  });
  const timeseries = hourOffsets.map(hour => ({
    time: new Date(Date.parse(startTime) + hour * 3_600_000).toISOString(),
    data: {
      instant: { details: {} },
      next_1_hours: hour < 12 ? buildPeriod(1) : undefined,
      next_6_hours: buildPeriod(6),
    },
  }));
  return { properties: { timeseries } };
}

test.each([
  ['2027-03-27T00:00:00Z', [23, 23, 24, 2]],
  ['2027-10-30T00:00:00Z', [22, 25, 24, 1]],
])(
  'from %s, daily totals follow Ljubljana days across the clock change',
  (startTime, expectedTotals) => {
    const days = summarizeDays(parseMetForecast(buildSteadyRain(startTime)));
    expect(days.map(day => day.precipitationMm)).toEqual(expectedTotals);
    expect(days.map(day => day.isPartial)).toEqual([true, false, false, true]);
  },
);
