import { tzOffset } from '@date-fns/tz';
import { readCsvFixture } from '../../../../test/support/readCsvFixture';
import { formatIsoDate } from '../../common/isoDate';
import { getSkyDay } from '../skyDay';

const EVENT_NAMES = ['civilDawn', 'sunrise', 'sunset', 'civilDusk', 'moonrise', 'moonset'] as const;
const LJUBLJANA = { lat: 46.06, lon: 14.51 };

const getSlovenianOffset = (instant: Date) => tzOffset('Europe/Ljubljana', instant);

function listIsoDates(firstDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.parse(firstDate) + index * 86_400_000).toISOString().slice(0, 10),
  );
}

test('matches all 150 reference rows within 15 s and 0.001', () => {
  const rows = readCsvFixture('astronomy.csv');
  const mismatches = rows.flatMap(row => {
    const point = { lat: Number(row.lat), lon: Number(row.lon) };
    const skyDay = getSkyDay(row.localDate, point, getSlovenianOffset);
    const illuminationError = skyDay.moonIllumination - Number(row.moonIlluminationAtNoonUtc);
    expect(Math.abs(illuminationError)).toBeLessThanOrEqual(0.001);
    return EVENT_NAMES.filter(name => {
      const expectedInstant = row[`${name}Utc`];
      return expectedInstant === ''
        ? skyDay[name] !== null
        : !(Math.abs(Number(skyDay[name]) - Date.parse(expectedInstant)) <= 15_000);
    }).map(name => `${row.localDate} ${name}`);
  });
  expect(rows).toHaveLength(150);
  expect(mismatches).toEqual([]);
});

test('reports each moonrise and moonset exactly once around clock changes', () => {
  for (let year = 2020; year < 2060; year += 1) {
    for (const firstDate of [`${year}-03-23`, `${year}-10-23`]) {
      const days = listIsoDates(firstDate, 12).map(date =>
        getSkyDay(date, LJUBLJANA, getSlovenianOffset),
      );
      for (const name of ['moonrise', 'moonset'] as const) {
        const instants = days.flatMap(day => day[name]?.getTime() ?? []);
        const intervalHours = instants
          .slice(1)
          .map((instant, index) => (instant - instants[index]) / 3_600_000);
        expect(intervalHours.filter(hours => hours < 24 || hours > 26)).toEqual([]);
      }
    }
  }
});

test("uses the calendar day of the device's time zone by default", () => {
  for (const isoDate of listIsoDates('2027-03-15', 30)) {
    const { moonrise, moonset } = getSkyDay(isoDate, LJUBLJANA);
    const eventDates = [moonrise, moonset].flatMap(instant =>
      instant ? formatIsoDate(instant) : [],
    );
    expect(new Set(eventDates)).toEqual(new Set([isoDate]));
  }
});

// The solar eclipse of 12 August 2026 and the lunar eclipse of 28 August.
test.each([
  ['2026-08-11', 'waningCrescent'],
  ['2026-08-12', 'newMoon'],
  ['2026-08-13', 'waxingCrescent'],
  ['2026-08-20', 'firstQuarter'],
  ['2026-08-27', 'waxingGibbous'],
  ['2026-08-28', 'fullMoon'],
  ['2026-08-29', 'waningGibbous'],
  ['2026-09-04', 'lastQuarter'],
])('the phase on %s is %s', (isoDate, expectedPhase) => {
  expect(getSkyDay(isoDate, LJUBLJANA, getSlovenianOffset).moonPhase).toBe(expectedPhase);
});
