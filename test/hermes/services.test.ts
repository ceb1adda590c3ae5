import piexif from 'piexifjs';
import { runOnHermes } from '../../scripts/hermes/runOnHermes';
import { createFakeGroundDataSource } from '../fakes/fakeGroundDataSource';
import { readCsvFixture } from '../support/readCsvFixture';

/** The start marker, a JFIF segment, an empty scan and the end marker. */
const MINIMAL_JPEG = 'ffd8ffe000104a46494600010100000100010000ffda0002ffd9';

const referencePoints = readCsvFixture('coordinates.csv').map(row => ({
  lat: Number(row.lat),
  lon: Number(row.lon),
  gkE: Number(row.gkE),
  gkN: Number(row.gkN),
}));
const [skyRow] = readCsvFixture('astronomy.csv');

let result;

beforeAll(async () => {
  result = await runOnHermes(require.resolve('./programs/runServices'), {
    localTime: '2027-01-07T06:05:00',
    counts: [1, 2, 3, 5, 101, 102],
    searchText: 'ŠAKAL, Črna žolna, Đuro',
    season: { speciesId: 'fox', startMonthDay: '10-01', endMonthDay: '01-31' },
    seasonTimes: ['2026-09-30T23:59', '2026-10-01T00:00', '2027-01-31T23:59', '2027-02-01T00:00'],
    referencePoints,
    coordinateTexts: [
      '46,0569; 14,5058',
      '46°03\'24.84"N 14°30\'20.88"E',
      'https://www.google.com/maps/search/?api=1&query=46.0569%2C14.5058',
    ],
    point: { lat: 45.92483, lon: 14.9012 },
    groundData: await createFakeGroundDataSource().loadGroundData(),
    sky: { localDate: skyRow.localDate, lat: Number(skyRow.lat), lon: Number(skyRow.lon) },
    jpeg: Buffer.from(MINIMAL_JPEG, 'hex').toString('base64'),
  });
});

test('formats Slovenian dates', () => {
  expect(result.dates).toEqual(['7. 1. 2027, 06:05', 'četrtek']);
});

test('selects Slovenian plural forms', () => {
  expect(result.plurals).toEqual([
    'pred 1 dnem',
    'pred 2 dnevoma',
    'pred 3 dnevi',
    'pred 5 dnevi',
    'pred 101 dnem',
    'pred 102 dnevoma',
  ]);
});

test('removes case and diacritics from search text', () => {
  expect(result.searchText).toBe('sakal, crna zolna, duro');
});

test('opens and closes a wrapping season at local midnight', () => {
  expect(result.openStates).toEqual([false, true, true, false]);
});

test('plans notifications for 08:00 in both standard and summer time', () => {
  expect(result.notificationTimes.slice(0, 2)).toEqual(
    ['2027-01-31T08:00', '2027-10-01T08:00'].map(time => new Date(time).toISOString()),
  );
});

test('converts the reference points both ways within 0.05 m', () => {
  expect(result.gkPoints).toEqual(
    referencePoints.map(({ gkE, gkN }) => ({
      gkE: expect.closeTo(gkE, 1),
      gkN: expect.closeTo(gkN, 1),
    })),
  );
  expect(result.wgsPoints).toEqual(
    referencePoints.map(({ lat, lon }) => ({
      lat: expect.closeTo(lat, 6),
      lon: expect.closeTo(lon, 6),
    })),
  );
});

test('parses typed coordinates and map links', () => {
  const expectedPoint = { lat: expect.closeTo(46.0569, 8), lon: expect.closeTo(14.5058, 8) };

  expect(result.parsedPoints).toEqual([expectedPoint, expectedPoint, expectedPoint]);
});

test('finds the hunting ground at a point', () => {
  expect(result.ground.groundCode).toBe('9001');
});

test.each(['sunrise', 'sunset', 'moonrise'])('computes the %s within two minutes', eventName => {
  const errorMs = Date.parse(result.skyDay[eventName]) - Date.parse(skyRow[`${eventName}Utc`]);

  expect(Math.abs(errorMs)).toBeLessThan(120_000);
});

test('writes the time and position into a photo', () => {
  const { Exif, GPS } = piexif.load(Buffer.from(result.jpeg, 'base64').toString('latin1'));

  expect(Exif[piexif.ExifIFD.DateTimeOriginal]).toBe('2027:01:07 06:05:00');
  expect(piexif.GPSHelper.dmsRationalToDeg(GPS[piexif.GPSIFD.GPSLatitude], 'N')).toBeCloseTo(
    45.92483,
    5,
  );
});
