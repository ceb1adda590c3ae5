import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { CFB } from 'xlsx';
import {
  buildJsonFile,
  buildTable,
  buildWorkbook,
  parseFile,
} from '../../../../test/support/exchange';

const TABLE = buildTable({});
const WORKBOOK = buildWorkbook({ List1: TABLE });
const CSV_HEADER = `${TABLE[0].join(';')}\n`;

function replaceSheet(xml) {
  return zipSync({ ...unzipSync(WORKBOOK), 'xl/worksheets/sheet1.xml': strToU8(xml) });
}

function buildKmzWithDeclaredSize(byteCount) {
  const archive = Buffer.from(
    zipSync(
      { 'doc.kml': strToU8(`<kml>${' '.repeat(200_000)}</kml>`) },
      { level: byteCount > 1e6 ? 0 : 6 },
    ),
  );
  archive.writeUInt32LE(byteCount, archive.lastIndexOf('PK\x01\x02') + 24);
  return new Uint8Array(archive);
}

function buildRepeatedOds(tag, attribute) {
  const parts = unzipSync(buildWorkbook({ List1: TABLE }, { bookType: 'ods' }));
  const xml = strFromU8(parts['content.xml']).replace(
    `<table:${tag}`,
    `$& table:${attribute}="900000000"`,
  );
  return zipSync({ ...parts, 'content.xml': strToU8(xml) });
}

function buildEncryptedWorkbook() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptedPackage', [0]);
  return new Uint8Array(CFB.write(container, { type: 'buffer' }));
}

test.each([
  ['fileTooLarge', 'a file over 5 MB', () => new Uint8Array(5 * 1024 * 1024 + 1)],
  ['unpackedTooLarge', 'an archive over 100 MB', () => buildKmzWithDeclaredSize(105e6)],
  ['damagedFile', 'an archive that understates its size', () => buildKmzWithDeclaredSize(100)],
  ['tooManyRows', 'JSON', () => buildJsonFile('A', new Array(50_001).fill({}))],
  ['tooManyRows', 'CSV', () => CSV_HEADER + 'a\n'.repeat(50_001)],
  ['tooManyRows', 'GPX', () => `<gpx>${'<wpt/>'.repeat(50_001)}</gpx>`],
  [
    'tooManyRows',
    'a workbook',
    () => replaceSheet(`<worksheet>${'<row><c><v>1</v></c></row>'.repeat(60_000)}</worksheet>`),
  ],
  ['tooManyRows', 'repeated ODS rows', () => buildRepeatedOds('table-row', 'number-rows-repeated')],
  [
    'tooComplex',
    'repeated ODS cells',
    () => buildRepeatedOds('table-cell', 'number-columns-repeated'),
  ],
  ['tooComplex', 'deep nesting', () => `<kml>${'<Folder>'.repeat(100_000)}`],
  ['newerVersion', 'version 2', () => '{"version":2,"items":[]}'],
  ['foreignJson', 'GeoJSON', () => '{"type":"FeatureCollection"}'],
  ['damagedFile', 'truncated JSON', () => '{"version":1,"list":{'],
  ['damagedFile', 'truncated GPX', () => '<gpx><wpt lat="46" lon="15"/><wpt lat="4'],
  ['damagedFile', 'a truncated workbook', () => WORKBOOK.slice(0, 2000)],
  ['damagedFile', 'a truncated sheet', () => replaceSheet('<worksheet><row><c><v>1</v></c>')],
  ['passwordProtected', 'an encrypted workbook', buildEncryptedWorkbook],
  ['unknownFormat', 'a photo', () => new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 16])],
  ['unknownFormat', 'a web page', () => '<html><body>Odstrel</body></html>'],
  ['unknownFormat', 'prose', () => 'Dober pogled'],
  ['unknownFormat', 'another archive', () => zipSync({ 'word/document.xml': strToU8('<a/>') })],
  ['unsupportedEncoding', 'Windows-1250', () => Buffer.from(`${CSV_HEADER}Pre\x9ea`, 'latin1')],
  ['unsupportedEncoding', 'UTF-16', () => Buffer.from(`\ufeff${CSV_HEADER}`, 'utf16le')],
  ['unbalancedQuotes', 'an open quote', () => `${CSV_HEADER}"a;b\nc;d`],
  ['duplicateColumn', 'two lat columns', () => buildWorkbook({ A: buildTable({ LAT: 46 }) })],
  ['noEntries', 'an empty file', () => ''],
  ['noEntries', 'only a header', () => CSV_HEADER],
])('refuses with %s: %s', async (reason, _name, buildContent) => {
  await expect(parseFile(buildContent())).rejects.toMatchObject({ reason });
});

test('names the missing columns of the closest sheet', async () => {
  const bytes = buildWorkbook({ A: [['title']], B: TABLE.map(row => row.slice(0, -2)) });
  await expect(parseFile(bytes)).rejects.toMatchObject({
    reason: 'missingColumns',
    detail: 'gkN, description',
  });
});
