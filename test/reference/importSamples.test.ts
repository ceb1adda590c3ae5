import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { read } from 'xlsx';
import { REQUIRED_COLUMNS } from '../../src/services/exchange/columns';
import { openArchive } from '../../src/services/exchange/import/openArchive';
import { readXlsx } from '../../src/services/exchange/spreadsheet/readXlsx';
import { IMPORT_CONTEXT, parseFile } from '../support/exchange';
import { THIRD_PARTY_DIRECTORY } from './thirdPartyDirectory';

const SAMPLE_DIRECTORY = path.join(THIRD_PARTY_DIRECTORY, 'import-samples');
const WORKBOOK_PATHS = readdirSync(path.join(SAMPLE_DIRECTORY, 'xlsx')).map(name => `xlsx/${name}`);
const ISO_DATE_WORKBOOK_PATH = 'xlsx/iso-date-cells.xlsx';
const EXPECTED_SKIP_REASONS = {
  'gpx/garmin-basecamp.gpx': ['track', 'track'],
  'kml/google-earth-web.kml': ['polygon'],
};

function readSample(samplePath) {
  return readFileSync(path.join(SAMPLE_DIRECTORY, samplePath));
}

function readSampleWorkbook(samplePath) {
  return readXlsx(openArchive(readSample(samplePath)), () => {});
}

function listFilledCells(rows) {
  return rows.flatMap(({ rowNumber, cells }) =>
    cells.flatMap((value, columnIndex) =>
      (value ?? '') === '' ? [] : { rowNumber, columnIndex, value },
    ),
  );
}

test.each(Object.entries(JSON.parse(readSample('expected-points.json').toString())))(
  '%s gives the expected points',
  async (samplePath, expectedPoints) => {
    const { entries, skippedRows } = await parseFile(readSample(samplePath));
    expect(entries).toMatchObject(
      expectedPoints.map(({ name, lat, lon, time }) => ({
        title: name,
        lat,
        lon,
        occurredAt: new Date(time ?? IMPORT_CONTEXT.now).toISOString(),
      })),
    );
    expect(skippedRows.map(row => row.reason)).toEqual(EXPECTED_SKIP_REASONS[samplePath] ?? []);
  },
);

test("a Locus Map description keeps only the user's text", async () => {
  const { entries } = await parseFile(readSample('kml/locus-favorites.kmz'));
  expect(entries[0].description).toBe('My favorite tree');
});

test.each(WORKBOOK_PATHS)('%s is refused for its missing columns', async samplePath => {
  await expect(parseFile(readSample(samplePath))).rejects.toMatchObject({
    reason: 'missingColumns',
    detail: expect.stringContaining(REQUIRED_COLUMNS.slice(4, 8).join(', ')),
  });
});

test.each(WORKBOOK_PATHS.filter(samplePath => samplePath !== ISO_DATE_WORKBOOK_PATH))(
  '%s has the cell values that xlsx reads',
  async samplePath => {
    const { sheets } = await readSampleWorkbook(samplePath);
    const expectedWorkbook = read(readSample(samplePath), { dense: true });
    expect(sheets.map(sheet => sheet.name)).toEqual(expectedWorkbook.SheetNames);
    for (const { name, rows } of sheets) {
      const expectedRows = expectedWorkbook.Sheets[name]['!data'].map((cells, rowIndex) => ({
        rowNumber: rowIndex + 1,
        cells: cells.map(cell => cell.v),
      }));
      expect(listFilledCells(rows)).toEqual(listFilledCells(expectedRows));
    }
  },
);

test('reads ISO date cells and both date systems', async () => {
  const { sheets } = await readSampleWorkbook(ISO_DATE_WORKBOOK_PATH);
  expect(sheets[0].rows.slice(0, 3).map(row => row.cells[0])).toEqual([
    '2021-01-01',
    '2021-01-01T10:10:10',
    '10:10:10',
  ]);
  expect((await readSampleWorkbook('xlsx/libreoffice-dates-1900.xlsx')).dateSystem).toBe(1900);
  expect((await readSampleWorkbook('xlsx/libreoffice-dates-1904.xlsx')).dateSystem).toBe(1904);
});
