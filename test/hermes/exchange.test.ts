import { zipSync } from 'fflate';
import { read, utils, write } from 'xlsx';
import { runOnHermes } from '../../scripts/hermes/runOnHermes';
import { EXPORT_FORMATS } from '../../src/services/exchange/export/exportTypes';
import { buildEntryContent } from '../support/factories';

const contents = [
  buildEntryContent({ title: 'Preža <Črni vrh> & "Šiška" 🦌', description: 'žleb\n=1+1' }),
  buildEntryContent({ type: 'harvest', weightKg: 17.5, occurredAt: '2026-07-01T03:15:00.000Z' }),
];
const rows = [
  ['title', 'type', 'species', 'date', 'lat', 'lon', 'gkE', 'gkN', 'description'],
  ['Škoda', 'damage', '', '1. 7. 2026 05:15', '46,05', '14,5', '', '', 'Požeta pšenica'],
  ['No position', 'damage', '', '1. 7. 2026 05:15', '', '', '', '', ''],
];
const csv = rows.map(row => row.join(';')).join('\r\n');
const kml = `<kml><Placemark><name>Preža</name>
  <Point><coordinates>14.5,46.05</coordinates></Point></Placemark></kml>`;

let result;

beforeAll(async () => {
  const workbook = utils.book_new(utils.aoa_to_sheet(rows));
  const files = {
    'table.xlsx': write(workbook, { bookType: 'xlsx', type: 'base64', bookSST: true }),
    'table.xls': write(workbook, { bookType: 'xls', type: 'base64' }),
    'table.ods': write(workbook, { bookType: 'ods', type: 'base64' }),
    'utf-8.csv': Buffer.from(`\ufeff${csv}`).toString('base64'),
    'points.kmz': Buffer.from(zipSync({ 'doc.kml': Uint8Array.from(Buffer.from(kml)) })).toString(
      'base64',
    ),
    'report.pdf': Buffer.from('%PDF-1.7').toString('base64'),
  };
  result = await runOnHermes(require.resolve('./programs/runExchange'), { contents, files });
});

test.each(EXPORT_FORMATS)('an export to %s imports with identical fields', format => {
  expect(result.imports[format]).toMatchObject({ entries: contents, skippedRows: [] });
});

test('other programs read the exported text', () => {
  const { json, xlsx } = result.exportedFiles;
  const [sheet] = Object.values(read(xlsx, { type: 'base64' }).Sheets);
  const expectedRows = contents.map(({ title, lat }) => ({ title, lat }));

  expect(utils.sheet_to_json(sheet)).toMatchObject(expectedRows);
  expect(JSON.parse(Buffer.from(json, 'base64').toString()).entries).toMatchObject(expectedRows);
});

test.each(['table.xlsx', 'table.xls', 'table.ods', 'utf-8.csv'])('imports %s', name => {
  const occurredAt = new Date('2026-07-01T05:15').toISOString();

  expect(result.imports[name]).toMatchObject({
    entries: [{ title: 'Škoda', description: 'Požeta pšenica', lat: 46.05, lon: 14.5, occurredAt }],
    skippedRows: [{ rowNumber: 3 }],
  });
});

test('imports a KMZ archive', () => {
  expect(result.imports['points.kmz']).toMatchObject({
    entries: [{ title: 'Preža', lat: 46.05, lon: 14.5 }],
  });
});

test('refuses an unknown format', () => {
  expect(result.imports['report.pdf']).toContain('unknownFormat');
});
