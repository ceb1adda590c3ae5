import { readFileSync } from 'node:fs';
import path from 'node:path';
import { cleanGrounds } from '../../scripts/geodata/cleanGrounds';
import { encodeGrounds } from '../../scripts/geodata/encodeGrounds';
import { parseSource } from '../../scripts/geodata/parseSource';
import { SLOVENIA_BOUNDS } from '../../src/services/coordinates/coordinateRanges';
import { createGroundIndex } from '../../src/services/grounds/groundIndex';
import { searchGrounds } from '../../src/services/grounds/groundSearch';
import { createContainmentTest, getShapeRings } from '../../src/services/grounds/shapeGeometry';
import { readCsvFixture } from '../support/readCsvFixture';
import { THIRD_PARTY_DIRECTORY } from './thirdPartyDirectory';

const GEODATA_DIRECTORY = path.join(THIRD_PARTY_DIRECTORY, 'geodata');

const sourceGrounds = parseSource(
  readFileSync(path.join(GEODATA_DIRECTORY, 'hunting_grounds.geojson'), 'utf8'),
);
const index = createGroundIndex(encodeGrounds(cleanGrounds(sourceGrounds)));
const rows = readCsvFixture(path.join(GEODATA_DIRECTORY, 'ground_points.csv'));

test('all 421 points resolve to their ground and boundary distance', () => {
  const positions = rows.map(row =>
    index.getGroundPosition({ lat: Number(row.lat), lon: Number(row.lon), accuracyMeters: 0 }),
  );
  const distanceErrors = positions.map(({ boundaryDistanceMeters }, rowIndex) =>
    Math.abs(boundaryDistanceMeters - Number(rows[rowIndex].metres_to_boundary)),
  );
  expect(rows).toHaveLength(421);
  expect(positions.map(({ ground }) => ground?.groundCode)).toEqual(rows.map(row => row.lov));
  // The 5 m tolerance, plus the rounding of the expected distances.
  expect(Math.max(...distanceErrors)).toBeLessThan(6);
});

test('0220 is a hole of 0219', () => {
  const { labelPoint } = index.getGroundShape('0220')!;
  const [outerRing, ...holes] = getShapeRings(index.getGroundShape('0219')!);
  expect(createContainmentTest([outerRing])(labelPoint)).toBe(true);
  expect(createContainmentTest([outerRing, ...holes])(labelPoint)).toBe(false);
  expect(index.findGroundAtPoint(labelPoint)?.groundCode).toBe('0220');
});

test('only 0219 and 0330 have more than one ring', () => {
  const codes = index.grounds.map(ground => ground.groundCode);
  expect(codes.filter(code => getShapeRings(index.getGroundShape(code)!).length > 1)).toEqual([
    '0219',
    '0330',
  ]);
});

test('a point that simplification moves to another ground is reported as near the boundary', () => {
  const movedPoints = sourceGrounds.flatMap(({ code, polygons }) => {
    const rings = polygons.flat().map(ring => ring.map(([lon, lat]) => ({ lat, lon })));
    return rings
      .flat()
      .filter((_, vertexIndex) => vertexIndex % 10 === 0)
      .map(({ lat, lon }, angle) => ({
        lat: lat + 4e-5 * Math.sin(angle),
        lon: lon + 8e-5 * Math.cos(angle),
        accuracyMeters: 0,
      }))
      .filter(createContainmentTest(rings))
      .filter(point => index.findGroundAtPoint(point)?.groundCode !== code);
  });
  expect(movedPoints.length).toBeGreaterThan(100);
  expect(movedPoints.filter(point => !index.getGroundPosition(point).isNearBoundary)).toEqual([]);
});

test.each([
  [8, 15],
  [9, 421],
])('the whole country at zoom %d has %d shapes within 12,000 vertices', (zoom, expectedCount) => {
  const shapes = index.getViewportShapes({ bounds: SLOVENIA_BOUNDS, zoom });
  expect(shapes).toHaveLength(expectedCount);
  expect(shapes.flatMap(getShapeRings).flat().length).toBeLessThanOrEqual(12_000);
});

test('each ground contains its label point and is found by its code and source name', () => {
  for (const { lov, lov_naziv: sourceName } of rows) {
    const [ground] = searchGrounds(index.grounds, lov);
    expect(ground.groundCode).toBe(lov);
    expect(searchGrounds(index.grounds, sourceName)[0]).toBe(ground);
    expect(index.findGroundAtPoint(ground.labelPoint)).toBe(ground);
  }
  expect(new Set(index.grounds.map(ground => ground.district)).size).toBe(15);
});
