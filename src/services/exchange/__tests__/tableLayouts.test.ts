import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { utils } from 'xlsx';
import { buildTable, buildWorkbook, parseFile } from '../../../../test/support/exchange';

const TABLE = buildTable({}, { title: 'Na jasi', date: 46_394.75, description: 'a;b, "c"\nd' });
const [HEADER, ...ROWS] = TABLE;

async function expectCleanResult(content) {
  const { entries: expectedEntries } = await parseFile(buildWorkbook({ List1: TABLE }));
  const result = await parseFile(content);
  expect(expectedEntries).toHaveLength(2);
  expect(result.skippedRows).toEqual([]);
  expect(result.entries).toEqual(expectedEntries);
  return result;
}

test.each([
  ['a title above the header', [['Odstrel 2027'], ['Datum', '9. 1. 2027'], [], ...TABLE]],
  ['an offset table', [[], [], ...TABLE.map(row => [null, null, ...row])]],
  ['blank rows', [HEADER, [], ROWS[0], ['', ' '], ROWS[1]]],
  ['reordered columns', TABLE.map(row => [...row].reverse())],
  ['padded upper-case headers', [HEADER.map(name => ` ${name.toUpperCase()}\u00a0`), ...ROWS]],
  ['a totals row', [...TABLE, ['SKUPAJ:', { t: 'n', v: 2, f: 'COUNTA(B2:B3)' }]]],
  ['a repeated header', [HEADER, ROWS[0], HEADER, ROWS[1]]],
  [
    '"Vrsta" as the species',
    ['Naslov,Tip,Vrsta,Datum,Širina (WGS84),Dolžina,GK Y,GK X,Opis'.split(','), ...ROWS],
  ],
  [
    '"Vrsta" as the type',
    ['naslov,vrsta,divjad,datum in ura,lat,lon,Y,X,opombe'.split(','), ...ROWS],
  ],
])('accepts %s', async (_name, rows) => {
  await expectCleanResult(buildWorkbook({ List1: rows }));
});

test.each(['biff8', 'ods'])('accepts the %s format', async bookType => {
  await expectCleanResult(buildWorkbook({ List1: TABLE }, { bookType }));
});

test('accepts CSV as Slovenian Excel saves it', async () => {
  const lines = [
    '\ufeffOdstrel, januar, 2027;;;;;;;;',
    HEADER.join(';'),
    'Pri potoku;Odstrel;Srna;7.01.2027 06:30;45,92483;14,9012;;;Čez žago',
    'Na jasi;Odstrel;Srna;7.01.2027 18:00;45,92483;14,9012;;;"a;b, ""c""\nd"',
  ];
  await expectCleanResult(lines.join('\r\n'));
});

test('skips a CSV row whose unquoted delimiter shifts its values', async () => {
  const result = await parseFile(`${HEADER.join(',')}\nA,harvest,,7.1.2027,45,92,14,9,,,Opis`);
  expect(result).toMatchObject({
    entries: [],
    skippedRows: [{ rowNumber: 2, reason: 'extraValues' }],
  });
});

test.each([
  ['a namespace prefix', xml => xml.replace(/<(\/?)(?=\w)/g, '<$1x:')],
  ['reordered attributes', xml => xml.replace(/<c (r="\w+") (t="s")/g, '<c $2 $1')],
  ['indentation', xml => xml.replace(/<(row|c|v)\b/g, '\n  <$1')],
  [
    'no references',
    xml => xml.replace(/<c r="I[23]"/g, '<c/><c s="1"/>$&').replace(/ r="\w+"/g, ''),
  ],
])('reads sheet markup with %s', async (_name, rewriteXml) => {
  const parts = unzipSync(buildWorkbook({ List1: TABLE }));
  const path = 'xl/worksheets/sheet1.xml';
  await expectCleanResult(
    zipSync({ ...parts, [path]: strToU8(rewriteXml(strFromU8(parts[path]))) }),
  );
});

test('names the columns and sheets that it leaves out', async () => {
  const rows = [[...HEADER, 'Lovec', 'Površina (ha)'], ...ROWS.map(row => [...row, 'A', 2])];
  const result = await expectCleanResult(buildWorkbook({ Navodila: [['Datum']], Odstrel: rows }));
  expect(result).toMatchObject({
    ignoredColumns: ['Lovec', 'Površina (ha)'],
    ignoredSheets: ['Navodila'],
  });
});

test('applies a vertically merged cell to each of its rows', async () => {
  const sheet = utils.aoa_to_sheet([['Odstrel 2027'], ...TABLE]);
  delete sheet.C4;
  sheet['!merges'] = ['A1:I1', 'C3:C4'].map(utils.decode_range);
  await expectCleanResult(buildWorkbook({ List1: sheet }));
});

test('imports every sheet with the headers and locates a skipped row as Excel shows it', async () => {
  const result = await parseFile(
    buildWorkbook({ Januar: TABLE, Februar: [[], [], ...buildTable({}, { lon: null })] }),
  );
  expect(result.entries).toHaveLength(3);
  expect(result.skippedRows).toEqual([
    { sheetName: 'Februar', rowNumber: 5, reason: 'missingValue', field: 'lon' },
  ]);
});
