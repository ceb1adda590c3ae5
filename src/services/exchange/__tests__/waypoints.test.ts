import { strToU8, zipSync } from 'fflate';
import { IMPORT_CONTEXT, parseFile } from '../../../../test/support/exchange';

const POINT = '<Point><coordinates> 14.9, 45.9,0 </coordinates></Point>';

function buildKml(...placemarks) {
  return `<kml><Document><name>Preže.kml</name><Folder>${placemarks.map(content => `<Placemark>${content}</Placemark>`).join('')}</Folder></Document></kml>`;
}

test('imports a waypoint without a name or time', async () => {
  expect((await parseFile('<gpx><wpt lat="46,05" lon="14.5"/></gpx>')).entries).toEqual([
    {
      type: 'facility',
      title: 'Point 1',
      description: '',
      speciesId: null,
      lat: 46.05,
      lon: 14.5,
      occurredAt: IMPORT_CONTEXT.now.toISOString(),
    },
  ]);
});

test('keeps a waypoint whose name and description are too long', async () => {
  const name = `${'a'.repeat(78)}🦌 preža`;
  const { entries } = await parseFile(
    `<gpx><wpt lat="46" lon="15"><name>${name}</name><desc>${'b'.repeat(3000)}</desc></wpt></gpx>`,
  );
  expect(entries[0].title).toBe(`${'a'.repeat(78)}…`);
  expect(entries[0].description).toHaveLength(2000);
  expect(entries[0].description).toContain(`${name}\nbbb`);
});

test('reports tracks, routes and broken waypoints by position', async () => {
  const { entries, skippedRows } = await parseFile(
    '<gpx><wpt lat="46" lon="15"/><wpt lon="15"/><wpt lat="96" lon="15"/>' +
      '<rte><rtept lat="46" lon="15"/></rte><trk><trkseg/></trk></gpx>',
  );
  expect(entries).toHaveLength(1);
  expect(skippedRows).toMatchObject([
    { rowNumber: 2, reason: 'missingValue', field: 'lat' },
    { rowNumber: 3, reason: 'invalidValue', value: '96' },
    { rowNumber: 4, reason: 'track' },
    { rowNumber: 5, reason: 'track' },
  ]);
});

test('imports the points of a KMZ file and reports its other shapes', async () => {
  const kml = buildKml(`<name>Preža</name>${POINT}`, '<Polygon/>', '<LineString/>', '');
  expect(await parseFile(zipSync({ 'doc.kml': strToU8(kml) }))).toMatchObject({
    listName: 'Preže',
    entries: [{ title: 'Preža', lat: 45.9, lon: 14.9 }],
    skippedRows: [{ reason: 'polygon' }, { reason: 'track' }, { reason: 'notPoint' }],
  });
});

test.each([
  ['<b>Nova</b> lestev<br>sol &amp; koruza<script>run()</script>', 'Nova lestev\nsol & koruza'],
  ['razdalja <a 100 m\nveter', 'razdalja <a 100 m\nveter'],
])('converts the KML description %j to text', async (description, expectedText) => {
  const { entries } = await parseFile(
    buildKml(`<description><![CDATA[${description}]]></description>${POINT}`),
  );
  expect(entries[0].description).toBe(expectedText);
});

test('does not misread KML coordinates with decimal commas', async () => {
  const result = await parseFile(buildKml('<Point><coordinates>14,9,45,9</coordinates></Point>'));
  expect(result).toMatchObject({ entries: [], skippedRows: [{ reason: 'invalidValue' }] });
});
