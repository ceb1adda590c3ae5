import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';
import { read, utils } from 'xlsx';
import { buildWorkbook, IMPORT_CONTEXT, parseFile } from '../../../../test/support/exchange';
import { buildEntryContent } from '../../../../test/support/factories';
import { AGE_CLASSES, ENTRY_TYPES, EVENT_KINDS, FACILITY_KINDS, SEXES } from '../../../types/entry';
import { buildEntry } from '../../entries/buildEntry';
import { writeParts } from '../export/writeParts';

const { referenceContent, now } = IMPORT_CONTEXT;
const TIME_ZONES = [
  'Europe/Ljubljana',
  'UTC',
  'Pacific/Auckland',
  'America/St_Johns',
  'Asia/Kathmandu',
];
const CLOCK_CHANGES = ['2026-10-25T01:00Z', '2027-03-28T01:00Z', '2027-04-03T14:00Z'].map(
  Date.parse,
);
const SPECIAL_TEXTS = [
  '=A1',
  '-',
  '_x0041_',
  '_x005F_',
  '&amp;',
  '<t>',
  '<![CDATA[',
  '\r\n',
  '\t',
  ' ',
  '\u0001',
  '\u00a0',
  'č',
  '007',
];

const textArbitrary = fc
  .array(
    fc.oneof(fc.constantFrom(...SPECIAL_TEXTS), fc.string({ unit: 'grapheme', maxLength: 1 })),
    { maxLength: 4 },
  )
  .map(parts => parts.join(''));
const labelArbitrary = textArbitrary
  .map(text => text.trim())
  .filter(text => text !== '' && text.length <= 40);
const instantArbitrary = fc
  .oneof(
    fc.date({ min: new Date('1960-01-01'), max: now, noInvalidDate: true }),
    fc
      .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -7.2e6, max: 7.2e6 }))
      .map(([changeMs, deltaMs]) => new Date(changeMs + deltaMs)),
  )
  .map(date => date.toISOString());
const createDecimalArbitrary = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map(value => value / 1e6);
const requiredFields = {
  type: fc.constantFrom(...ENTRY_TYPES),
  title: labelArbitrary,
  description: textArbitrary,
  speciesId: fc.constantFrom(null, ...referenceContent.species.map(species => species.id)),
  lat: fc.oneof(
    createDecimalArbitrary(45, 47),
    createDecimalArbitrary(-90, 90),
    fc.constantFrom(0, 15),
  ),
  lon: fc.oneof(
    createDecimalArbitrary(13, 17),
    createDecimalArbitrary(-180, 180),
    fc.constantFrom(0, 46),
  ),
  occurredAt: instantArbitrary,
};
const contentArbitrary = fc
  .record(
    {
      ...requiredFields,
      sex: fc.constantFrom(...SEXES),
      ageClass: fc.constantFrom(...AGE_CLASSES),
      animalCount: fc.integer({ min: 1, max: 9999 }),
      weightKg: createDecimalArbitrary(1, 300),
      tagNumber: labelArbitrary,
      facilityKind: fc.constantFrom(...FACILITY_KINDS),
      eventKind: fc.constantFrom(...EVENT_KINDS),
      cropName: labelArbitrary,
      areaSquareMeters: createDecimalArbitrary(1, 2000),
      accuracyMeters: createDecimalArbitrary(0, 100),
      endsAt: instantArbitrary,
    },
    { requiredKeys: Object.keys(requiredFields) },
  )
  .filter(({ occurredAt, endsAt }) => !endsAt || endsAt > occurredAt);

/** Jest cannot change the time zone of a running process. */
function setTimeZone(timeZone) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function getOffset() {
    return Number.isNaN(this.getTime()) ? NaN : -tzOffset(timeZone, this);
  });
}

async function exportContents(contents, format, language = 'sl') {
  const entries = contents.map(content => ({
    ...buildEntry(content, { listId: 'list' }, now),
    media: [],
    ground: null,
    groundCode: null,
  }));
  const [bytes] = await writeParts({ list: { name: 'List' }, entries }, format, {
    ...IMPORT_CONTEXT,
    language,
  });
  return bytes;
}

async function exportSheet(occurredAt) {
  setTimeZone('Europe/Ljubljana');
  return read(await exportContents([buildEntryContent({ occurredAt })], 'xlsx')).Sheets.List;
}

async function importInstants(content) {
  return (await parseFile(content)).entries.map(entry => entry.occurredAt);
}

afterEach(() => jest.restoreAllMocks());

test.each(['json', 'xlsx'])('%s keeps every field between any two time zones', async format => {
  const timeZoneArbitrary = fc.constantFrom(...TIME_ZONES);
  await fc.assert(
    fc.asyncProperty(
      fc.array(contentArbitrary, { minLength: 1, maxLength: 12 }),
      timeZoneArbitrary,
      timeZoneArbitrary,
      fc.constantFrom('sl', 'en'),
      async (contents, exportTimeZone, importTimeZone, language) => {
        setTimeZone(exportTimeZone);
        const bytes = await exportContents(contents, format, language);
        setTimeZone(importTimeZone);
        const { entries, skippedRows } = await parseFile(bytes);
        expect(skippedRows).toEqual([]);
        expect(entries).toEqual(contents);
      },
    ),
    { seed: 20270107, numRuns: 100 },
  );
});

test('a date edited across a clock change keeps the typed local time', async () => {
  const sheet = await exportSheet('2027-01-07T05:30:00.000Z');
  utils.sheet_add_aoa(sheet, [['7. 7. 2027 6:30']], { origin: 'D2' });
  expect(await importInstants(buildWorkbook({ sheet }))).toEqual(['2027-07-07T04:30:00.000Z']);
});

test('a row added under an export is in local time', async () => {
  const sheet = await exportSheet('2027-01-07T05:30:00.000Z');
  utils.sheet_add_aoa(sheet, [['Nova', 'odstrel', 'srnjak', '7. 7. 2027 6:30', 46, 15]], {
    origin: -1,
  });
  expect(await importInstants(buildWorkbook({ sheet }))).toEqual([
    '2027-01-07T05:30:00.000Z',
    '2027-07-07T04:30:00.000Z',
  ]);
});

test('an added summer row with a winter offset filled down is reported', async () => {
  const sheet = await exportSheet('2027-01-07T05:30:00.000Z');
  const [row] = utils.sheet_to_json(sheet, { defval: null });
  const addedRow = { ...row, date: '7. 7. 2027 6:30', exportedDate: null };
  utils.sheet_add_aoa(sheet, [Object.values(addedRow)], { origin: -1 });
  const { skippedRows } = await parseFile(buildWorkbook({ sheet }));
  expect(skippedRows).toMatchObject([{ rowNumber: 3, reason: 'conflictingOffset' }]);
});

test('an export saved as CSV keeps an instant in the repeated autumn hour', async () => {
  const sheet = await exportSheet('2026-10-25T01:30:45.123Z');
  expect(await importInstants(utils.sheet_to_csv(sheet, { FS: ';' }))).toEqual([
    '2026-10-25T01:30:45.123Z',
  ]);
});
