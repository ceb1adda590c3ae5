import { buildTable, buildWorkbook, parseFile } from '../../../../test/support/exchange';

const LOCAL_MORNING = new Date(2027, 0, 7, 6, 30).toISOString();
const JANUARY_7_SERIAL = 46_394;
const GK_POINT = { gkE: 492_708, gkN: 86_741.3 };
const NO_DEGREES = { lat: null, lon: null };

function parseRow(fields, options?) {
  return parseFile(buildWorkbook({ List1: buildTable(fields) }, options));
}

async function readEntry(fields, options?) {
  const { entries, skippedRows } = await parseRow(fields, options);
  expect(skippedRows).toEqual([]);
  return entries[0];
}

test.each([
  { date: JANUARY_7_SERIAL + 6.5 / 24 },
  { date: '7. 1. 2027 6:30' },
  { date: '07.01.2027, 06:30:00' },
  { date: '7.\u00a01.\u00a02027 ob 6.30' },
  { date: '7.1.27 6:30' },
  { date: '7. januar 2027 6:30' },
  { date: 'Jan 7, 2027 6:30 AM' },
  { date: '2027-01-07 06:30' },
  { date: '2027-01-07T06:30:00' },
  { date: JANUARY_7_SERIAL, Ura: 6.5 / 24 },
  { date: '7. 1. 2027', čas: '6.30' },
  { date: '7. 1. 2027 6:30', time: '06:30' },
  { date: '7. 1. 2027 6:30', utcOffset: null },
])('reads %j as local time', async fields => {
  expect((await readEntry(fields)).occurredAt).toBe(LOCAL_MORNING);
});

test('reads a date cell of the 1904 system', async () => {
  const entry = await readEntry({ date: JANUARY_7_SERIAL - 1462 + 6.5 / 24 }, { date1904: true });
  expect(entry.occurredAt).toBe(LOCAL_MORNING);
});

test.each([
  [{ date: '2027-01-07T06:30:00.250+01:00' }, { occurredAt: '2027-01-07T05:30:00.250Z' }],
  [{ date: '25. 10. 2026 2:30', utcOffset: '+02:00' }, { occurredAt: '2026-10-25T00:30:00.000Z' }],
  [{ date: '25. 10. 2026 2:30', utcOffset: 1 }, { occurredAt: '2026-10-25T01:30:00.000Z' }],
  [{ date: '13/02/2027' }, { occurredAt: new Date(2027, 1, 13).toISOString() }],
  [{ date: '2/13/2027 6:05 pm' }, { occurredAt: new Date(2027, 1, 13, 18, 5).toISOString() }],
  [{ date: '1. 5. 2028', type: 'Načrtovana aktivnost' }, { type: 'plannedActivity' }],
  [
    { lat: '45,92483\u00a0', lon: ' 14,9012°' },
    { lat: 45.92483, lon: 14.9012 },
  ],
  [
    { lat: `46°30'0"N`, lon: `15°15'0"E` },
    { lat: 46.5, lon: 15.25 },
  ],
  [
    { lat: 14.9012, lon: 45.92483, ...GK_POINT },
    { lat: 45.92483, lon: 14.9012 },
  ],
  [
    { gkE: 0, gkN: '-' },
    { lat: 45.92483, lon: 14.9012 },
  ],
  [{ title: 'Pre\0ža' }, { title: 'Preža' }],
  [{ title: 17 }, { title: '17' }],
  [
    { title: { t: 's', v: 'Preža 3', f: '"Preža "&3' }, lat: { t: 'n', v: 46, f: '40+6' } },
    { title: 'Preža 3', lat: 46 },
  ],
  [{ type: ' SKODA\u00a0' }, { type: 'damage' }],
  [{ type: 'povoz' }, { type: 'event', eventKind: 'roadkill' }],
  [{ species: 'divji\u00a0prašič' }, { speciesId: 'wild-boar' }],
  [{ species: 'Vulpes vulpes' }, { speciesId: 'red-fox' }],
  [{ species: 'srnjak' }, { speciesId: 'roe-deer', sex: 'male', ageClass: 'adult' }],
  [{ species: 'srnjak lanščak' }, { speciesId: 'roe-deer', sex: 'male', ageClass: 'secondYear' }],
  [{ species: 'srnjak', ageClass: 'Drugo leto' }, { ageClass: 'secondYear' }],
  [{ species: 'Damjak - košuta' }, { speciesId: 'fallow-deer', sex: 'female' }],
  [{ species: '/' }, { speciesId: null, description: 'Čez žago' }],
  [
    { Spol: 'Ž', 'Teža (kg)': '18,5 kg' },
    { sex: 'female', weightKg: 18.5 },
  ],
  [{ 'Površina (m²)': '1\u00a0500' }, { areaSquareMeters: 1500 }],
])('reads %j', async (fields, expectedFields) => {
  expect(await readEntry(fields)).toMatchObject(expectedFields);
});

test.each(['srna', 'jelen', 'ozimec'])('infers no sex from the species %s', async species => {
  const entry = await readEntry({ species });
  expect(entry.speciesId).not.toBeNull();
  expect(entry).not.toHaveProperty('sex');
});

test.each(['Los', 'lanščak', 'zajec', 'raca', 'ovca', 'Вук'])(
  'keeps the unknown or ambiguous species %s in the description',
  async species => {
    expect(await readEntry({ species })).toMatchObject({
      speciesId: null,
      description: `Čez žago\nSpecies: ${species}`,
    });
  },
);

test.each([
  GK_POINT,
  { gkE: '492.708', gkN: '86.741,3' },
  { gkE: GK_POINT.gkN, gkN: GK_POINT.gkE },
])('derives empty degrees from %j', async gkFields => {
  const { lat, lon } = await readEntry({ ...NO_DEGREES, ...gkFields });
  expect(lat).toBeCloseTo(45.92483, 4);
  expect(lon).toBeCloseTo(14.9012, 4);
});

test.each([
  [{ date: '01/02/2027' }, 'ambiguousDate'],
  [{ date: '31. 2. 2027' }, 'invalidDate'],
  [{ date: '1.13.2027' }, 'invalidDate'],
  [{ date: '7. 1. 18:30' }, 'invalidDate'],
  [{ date: '7. 1. 2027 25:00' }, 'invalidDate'],
  [{ date: '7. 1. 2027 6:30-8:00' }, 'invalidDate'],
  [{ date: 2027 }, 'invalidDate'],
  [{ date: null }, 'missingValue'],
  [{ date: '1. 5. 2028' }, 'futureDate'],
  [{ date: JANUARY_7_SERIAL, ura: 6.3 }, 'invalidTime'],
  [{ endsAt: '7. 1. 2027 6:00' }, 'endsBeforeStart'],
  [{ ura: '18:00' }, 'conflictingTimes'],
  [{ lat: 14.9012, lon: 45.92483 }, 'swappedDegrees'],
  [{ lat: 45.93, ...GK_POINT }, 'conflictingPositions'],
  [{ lat: '45,9 približno' }, 'invalidValue'],
  [{ lat: 4592483 }, 'invalidValue'],
  [{ lat: null }, 'missingValue'],
  [NO_DEGREES, 'missingPosition'],
  [{ ...NO_DEGREES, gkE: 12, gkN: 86_741 }, 'invalidGk'],
  [{ ...NO_DEGREES, gkE: 492_708, gkN: 86.741 }, 'invalidGk'],
  [{ lat: { t: 'e', v: 0x17 } }, 'formulaError'],
  [{ description: { t: 'n', f: 'A1' } }, 'formulaError'],
  [{ type: 'piknik' }, 'unknownType'],
  [{ title: ' ' }, 'missingValue'],
  [{ title: 'x'.repeat(81) }, 'textTooLong'],
  [{ areaSquareMeters: '1.500' }, 'ambiguousNumber'],
  [{ areaSquareMeters: '2 ha' }, 'invalidValue'],
  [{ animalCount: 1.5 }, 'invalidValue'],
])('skips %j with reason %s', async (fields, reason) => {
  expect(await parseRow(fields)).toMatchObject({
    entries: [],
    skippedRows: [{ rowNumber: 2, reason }],
  });
});
