import { strFromU8, unzipSync } from 'fflate';
import { read, utils } from 'xlsx';
import { createFakeGroundDataSource } from '../../../../test/fakes/fakeGroundDataSource';
import { createMemoryFileSystem } from '../../../../test/fakes/memoryFileSystem';
import { IMPORT_CONTEXT, parseFile } from '../../../../test/support/exchange';
import { buildEntryContent, seedList } from '../../../../test/support/factories';
import { createMigratedDatabase } from '../../../../test/support/testDatabase';
import { buildMediaUpserts } from '../../media/mediaRepository';
import { exportEntries } from '../export/exportEntries';
import { EXPORT_FORMATS } from '../export/exportTypes';

const HARVEST = buildEntryContent({
  type: 'harvest',
  title: '=1+1 <Čez> & "žago"',
  description: 'Prva <b>vrstica</b> &amp;\nDruga',
  speciesId: 'roe-deer',
  occurredAt: new Date(2027, 0, 7, 6, 30).toISOString(),
  sex: 'male',
  weightKg: 18.5,
  tagNumber: '00123',
});

async function createExporter() {
  const database = await createMigratedDatabase();
  const source = await seedList(database, 'Odstrel', [{ ...HARVEST, groupCode: 'SECRET77' }]);
  const photo = {
    id: 'photo',
    entryId: source.entries[0].id,
    kind: 'photo',
    localPath: 'media/buck.jpg',
    takenAt: HARVEST.occurredAt,
  };
  await database.executeBatch(buildMediaUpserts([photo]));
  const platform = {
    database,
    fileSystem: createMemoryFileSystem(),
    clock: { now: () => IMPORT_CONTEXT.now },
    groundDataSource: createFakeGroundDataSource(),
    referenceContent: IMPORT_CONTEXT.referenceContent,
  };
  async function exportFiles(format, overrides = {}) {
    const files = await exportEntries(
      platform,
      { ...source, ...overrides },
      { format, language: 'sl', reportProgress: () => {} },
    );
    return files.map(({ path }) => ({
      name: path.split('/').at(-1),
      bytes: platform.fileSystem.files.get(path).bytes,
    }));
  }
  return { platform, source, exportFiles };
}

test('a workbook has the nine columns first, real cells, readable names and widths', async () => {
  const [{ bytes }] = await (await createExporter()).exportFiles('xlsx');
  const sheet = read(bytes, { cellStyles: true }).Sheets.Odstrel;
  const [header, row] = utils.sheet_to_json(sheet, { header: 1, raw: false });
  expect(header.slice(0, 10).join()).toBe(
    'title,type,species,date,lat,lon,gkE,gkN,description,media',
  );
  expect(row.slice(1, 8).join()).toBe(
    'Odstrel,Srna,7. 1. 2027 06:30,45.924830,14.901200,492708.0,86741.3',
  );
  expect(['D2', 'E2', 'G2'].map(address => sheet[address].t)).toEqual(['n', 'n', 'n']);
  expect(sheet.A2).toMatchObject({ t: 's', v: HARVEST.title });
  expect(sheet.A2.f).toBeUndefined();
  expect(sheet['!cols']).toHaveLength(header.length);
});

test('JSON has the version, the list and the entries', async () => {
  const { source, exportFiles } = await createExporter();
  const [{ bytes }] = await exportFiles('json');
  expect(JSON.parse(strFromU8(bytes))).toEqual({
    version: 1,
    list: source.list,
    entries: [
      {
        ...source.entries[0],
        groupCode: undefined,
        media: ['buck.jpg'],
        ground: 'Bukov Gaj',
        groundCode: '9001',
      },
    ],
  });
});

test.each(EXPORT_FORMATS)(
  '%s names the ground and media, omits the group code and imports again',
  async format => {
    const [{ name, bytes }] = await (await createExporter()).exportFiles(format);
    const text = (format === 'xlsx' ? Object.values(unzipSync(bytes)) : [bytes])
      .map(part => strFromU8(part))
      .join();
    expect(name).toBe(`Odstrel.${format}`);
    expect(text).toContain('Bukov Gaj');
    expect(text).toContain('buck.jpg');
    expect(text).not.toMatch(/SECRET77|groupCode|media\//);
    const { listName, entries } = await parseFile(bytes);
    expect({ listName, entries }).toEqual({ listName: 'Odstrel', entries: [HARVEST] });
  },
);

test.each([
  ['Preže 2026/27: "sever"?', 'Preže 2026 27 sever.xlsx'],
  ['../../100% #1 & [a]', '100 1 a.xlsx'],
  ['🦌', 'Zalaz.xlsx'],
  ['CON', 'Zalaz CON.xlsx'],
  ['History', 'History.xlsx'],
])('the list %s is exported as %s and keeps its name', async (listName, expectedFileName) => {
  const [{ name, bytes }] = await (
    await createExporter()
  ).exportFiles('xlsx', { list: { name: listName } });
  expect(name).toBe(expectedFileName);
  expect((await parseFile(bytes)).listName).toBe(listName);
});

test('an extra sheet follows the entries and does not affect importing', async () => {
  const rows = [
    ['Vrsta', 'Število'],
    ['Srna', 1],
  ];
  const [{ bytes }] = await (
    await createExporter()
  ).exportFiles('xlsx', { extraSheet: { name: 'Skupaj', rows } });
  expect(utils.sheet_to_json(read(bytes).Sheets.Skupaj, { header: 1 })).toEqual(rows);
  expect((await parseFile(bytes)).entries).toEqual([HARVEST]);
});

test.each([3000, 5200])(
  '%i long entries are exported in parts that each import',
  async entryCount => {
    const { source, exportFiles } = await createExporter();
    const entries = Array.from({ length: entryCount }, (_item, index) => ({
      ...source.entries[0],
      title: String(index),
      description: index < 500 ? '' : 'a'.repeat(2000),
    }));
    const files = await exportFiles('json', { entries });
    const parts = await Promise.all(files.map(file => parseFile(file.bytes)));
    expect(files[1].name).toBe(`Odstrel (2-${files.length}).json`);
    expect(parts.flatMap(part => part.entries.map(entry => entry.title))).toEqual(
      entries.map(entry => entry.title),
    );
  },
);

test('an export deletes only the exports that are over a day old', async () => {
  const { platform, exportFiles } = await createExporter();
  for (const now of ['2028-01-01T10:00Z', '2028-01-02T09:00Z', '2028-01-02T11:00Z']) {
    platform.clock.now = () => new Date(now);
    await exportFiles('json');
  }
  expect(platform.fileSystem.files.size).toBe(2);
});
