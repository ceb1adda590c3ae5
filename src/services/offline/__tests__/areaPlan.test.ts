import fc from 'fast-check';
import proj4 from 'proj4';
import { createMemoryFileSystem } from '../../../../test/fakes/memoryFileSystem';
import { listAreaTiles, planArea, validatePlan } from '../areaPlan';
import { getTileFileName } from '../tileFiles';
import { getTileAtPoint } from '../tileGrid';
import { buildOrthophotoUrl, buildWmsTemplate } from '../tileUrls';

const COUNTRY_BOUNDS = { south: 45.3, west: 13.3, north: 47, east: 16.7 };

const buildShape = (...rings) => ({ polygons: rings.map(outerRing => ({ outerRing, holes: [] })) });

const buildSquare = (lat, lon, size) => [
  { lat, lon },
  { lat, lon: lon + size },
  { lat: lat + size, lon: lon + size },
  { lat: lat + size, lon },
];

function createCoverageTest({ tileRanges }) {
  const fileNames = new Set(listAreaTiles(tileRanges).map(getTileFileName));
  return (point, z = 17) => fileNames.has(getTileFileName(getTileAtPoint(point, z)));
}

test('the orthophoto template is the request that GURS accepts', () => {
  expect(buildWmsTemplate('https://ipi.eprostor.gov.si', 'orthophoto')).toBe(
    'https://ipi.eprostor.gov.si/wms-si-gurs-dts/wms?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&LAYERS=SI.GURS.ZPDZ:DOF025_3857&STYLES=&CRS=EPSG:3857&BBOX={minX},{minY},{maxX},{maxY}&WIDTH={width}&HEIGHT={height}&FORMAT=image/jpeg',
  );
});

test('the BBOX of a tile contains its point as projected by proj4', () => {
  const tile = getTileAtPoint({ lat: 46.378333, lon: 13.836667 }, 17);
  const { searchParams } = new URL(buildOrthophotoUrl('https://tiles.test', tile));
  const [minX, minY, maxX, maxY] = searchParams.get('BBOX').split(',').map(Number);
  const [x, y] = proj4('EPSG:3857', [13.836667, 46.378333]);
  expect([minX < x, x < maxX, minY < y, y < maxY]).toEqual([true, true, true, true]);
  expect(maxX - minX).toBeCloseTo(305.748, 3);
  expect([searchParams.get('WIDTH'), searchParams.get('HEIGHT')]).toEqual(['256', '256']);
});

test('a plan covers every point of a triangle at zoom 9 to 17', () => {
  const offset = fc.integer({ min: 0, max: 8_000 }).map(value => value / 1e5);
  const vertex = fc.tuple(offset, offset).map(([lat, lon]) => ({ lat: 46 + lat, lon: 14 + lon }));
  const weight = fc.integer({ min: 1, max: 1_000 });
  const property = fc.property(
    fc.uniqueArray(vertex, { minLength: 3, maxLength: 3, selector: JSON.stringify }),
    fc.array(fc.tuple(weight, weight, weight), { minLength: 50 }),
    (vertices, weightTriples) => {
      const coversPoint = createCoverageTest(planArea(buildShape(vertices), COUNTRY_BOUNDS));
      for (const [a, b, c] of weightTriples) {
        const [lat, lon] = ['lat', 'lon'].map(
          axis =>
            (a * vertices[0][axis] + b * vertices[1][axis] + c * vertices[2][axis]) / (a + b + c),
        );
        expect([9, 13, 16, 17].filter(z => !coversPoint({ lat, lon }, z))).toEqual([]);
      }
    },
  );
  fc.assert(property, { seed: 5, numRuns: 60 });
});

test('a plan has a margin beyond the boundary, but not the land between separate parts', () => {
  const shape = buildShape(buildSquare(46, 14, 0.02), buildSquare(46, 14.1, 0.02));
  const coversPoint = createCoverageTest(planArea(shape, COUNTRY_BOUNDS));
  const coveredLongitudes = [13.998, 14.01, 14.06, 14.11].filter(lon =>
    coversPoint({ lat: 46.01, lon }),
  );
  expect(coveredLongitudes).toEqual([13.998, 14.01, 14.11]);
});

test.each([
  [COUNTRY_BOUNDS, 8e9, 'tooLarge'],
  [{ south: 45.5, west: 15, north: 45.6, east: 15.1 }, 8e9, 'notVisible'],
  [{ south: 46.1, west: 14.1, north: 46.15, east: 14.15 }, 2.1e8, 'noSpace'],
  [{ south: 46.1, west: 14.1, north: 46.15, east: 14.15 }, 8e9, null],
])(
  'a large ground seen in %j with %d free bytes gives %s',
  async (bounds, freeBytes, expectedError) => {
    const fileSystem = { ...createMemoryFileSystem(), getFreeBytes: async () => freeBytes };
    const plan = planArea(buildShape(buildSquare(46, 14, 0.25)), bounds);
    expect(plan.isPartial).toBe(true);
    expect(await validatePlan(fileSystem, plan)).toBe(expectedError);
  },
);
