import { createRectangleRing } from '../../../test/fakes/fakeGroundDataSource';
import { buildGroundFeature, buildSourceText } from '../../../test/support/geodataFactories';
import { cleanGrounds } from '../cleanGrounds';
import { cleanPolygons } from '../cleanPolygons';
import { formatGroundName } from '../formatGroundName';
import { parseSource } from '../parseSource';
import type { Ring } from '../sourceGround';

const RING = createRectangleRing(14.9, 45.9, 15, 46);
const SLIVER = createRectangleRing(14.91, 45.91, 14.99, 45.910004);
const [southWest, southEast, northEast, northWest] = RING;

test.each([
  ['VELIKI GABER', 'Veliki Gaber'],
  ['ŠMARTNO PRI LITIJI', 'Šmartno pri Litiji'],
  ['LPN  LJUBLJANSKI VRH', 'LPN Ljubljanski vrh'],
  ['LOŽ -  STARI TRG', 'Lož - Stari trg'],
  ['SV. JURIJ-JUROVSKI DOL', 'Sv. Jurij-Jurovski Dol'],
  ['LENART V SLOVENSKIH GORICAH', 'Lenart v Slovenskih goricah'],
  ['KRANJSKA GORA', 'Kranjska Gora'],
  ['ŠMARNA GORA', 'Šmarna gora'],
  ['BABNO POLJE', 'Babno Polje'],
  ['GOZD-HRIB', 'Gozd-Hrib'],
])('formats %s as %s', (sourceName, expectedName) => {
  expect(formatGroundName(sourceName)).toBe(expectedName);
});

test.each<[string, Ring]>([
  ['a duplicate vertex', [southWest, southEast, southEast, northEast, northWest, southWest]],
  ['no closing vertex', [southWest, southEast, northEast, northWest]],
  [
    'a bent spike',
    [southWest, southEast, [15.1, 45.8], [15.2, 45.9], [15.1, 45.8], ...RING.slice(1)],
  ],
  ['a spike at its start', [[14.8, 45.8], ...RING, [14.8, 45.8]]],
])('repairs a ring with %s', (_, ring) => {
  expect(cleanPolygons([[ring]])).toEqual([[RING]]);
});

test('removes sliver parts and holes, and keeps a hole of one hectare', () => {
  const hole = createRectangleRing(14.95, 45.95, 14.9513, 45.9509);
  expect(cleanPolygons([[SLIVER], [RING, SLIVER, hole], [[southWest, southWest]]])).toEqual([
    [RING, hole],
  ]);
});

test('rejects a ground without an area', () => {
  const grounds = parseSource(buildSourceText([buildGroundFeature({}, SLIVER)]));
  expect(() => cleanGrounds(grounds)).toThrow('geometry of ground 9001 has no area');
});

test('gives a district its most frequent spelling', () => {
  const features = ['Dolnje Gričevje', 'Dolnje  gričevje', 'Dolnje gričevje'].map((name, index) =>
    buildGroundFeature({ lov: 9001 + index, luo_naziv: name }),
  );
  const grounds = cleanGrounds(parseSource(buildSourceText(features)));
  expect(new Set(grounds.map(ground => ground.districtName))).toEqual(new Set(['Dolnje gričevje']));
});
