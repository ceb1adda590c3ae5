import { encodeGrounds } from '../../../../scripts/geodata/encodeGrounds';
import { createFakeGroundDataSource } from '../../../../test/fakes/fakeGroundDataSource';
import type { GroundIndex } from '../groundIndex';
import { loadGroundIndex } from '../loadGroundIndex';

const METERS_PER_DEGREE_LON = 77_578;

let index: GroundIndex;
beforeAll(async () => {
  index = await loadGroundIndex(createFakeGroundDataSource());
});

describe('hit test and boundary distance', () => {
  test.each([
    ['inside a ground', 45.92483, 14.9012, '9001', 1_458],
    ['beside a hole', 45.925, 14.934, '9002', 78],
    ['inside a hole', 45.925, 14.94, '9003', 388],
    ['outside every ground', 45.95, 14.9, undefined, 1_112],
    ['far from every ground', 45.5, 14.9, undefined, 45_568],
  ])('%s', (_, lat, lon, expectedCode, expectedMeters) => {
    const position = index.getGroundPosition({ lat, lon, accuracyMeters: 10 });
    expect(index.findGroundAtPoint({ lat, lon })).toBe(position.ground);
    expect(position.ground?.groundCode).toBe(expectedCode);
    expect(Math.abs(position.boundaryDistanceMeters - expectedMeters)).toBeLessThan(1);
    expect(position.isNearBoundary).toBe(false);
    expect(position.nearbyGrounds).toEqual(position.ground ? [position.ground] : []);
  });

  test('a point on a shared edge is in a ground', () => {
    expect(index.findGroundAtPoint({ lat: 45.925, lon: 14.92 })?.groundCode).toBe('9002');
  });

  test('a shape has its holes', () => {
    expect(index.getGroundShape('9002')?.polygons[0].holes).toHaveLength(1);
    expect(index.getGroundShape('0000')).toBeNull();
  });
});

describe('near the boundary', () => {
  test.each([
    [20, 30, ['9001', '9002']],
    [20, 16, ['9001', '9002']],
    [20, 14, ['9001']],
    [4, 0, ['9001', '9002']],
    [20, 2_000, ['9001', '9002', '9003']],
  ])(
    '%d m from it with an accuracy of %d m may be in %j',
    (meters, accuracyMeters, expectedCodes) => {
      const lon = 14.92 - meters / METERS_PER_DEGREE_LON;
      const position = index.getGroundPosition({ lat: 45.925, lon, accuracyMeters });
      expect(position.nearbyGrounds.map(ground => ground.groundCode)).toEqual(expectedCodes);
      expect(position.isNearBoundary).toBe(expectedCodes.length > 1);
    },
  );

  test('a fix just outside every ground claims no side either', () => {
    expect(index.getGroundPosition({ lat: 45.9401, lon: 14.9, accuracyMeters: 10 })).toMatchObject({
      ground: null,
      isNearBoundary: true,
      nearbyGrounds: [{ groundCode: '9001' }],
    });
  });
});

describe('loading', () => {
  test('retries after a failure and then caches the index', async () => {
    const source = createFakeGroundDataSource();
    const loadGroundData = jest
      .spyOn(source, 'loadGroundData')
      .mockRejectedValueOnce(new Error('read failed'));
    await expect(loadGroundIndex(source)).rejects.toThrow('read failed');
    expect(await loadGroundIndex(source)).toBe(await loadGroundIndex(source));
    expect(loadGroundData).toHaveBeenCalledTimes(2);
  });

  test('a build without boundaries fails instead of reporting points as in no ground', async () => {
    const source = { loadGroundData: async () => encodeGrounds([]) };
    await expect(loadGroundIndex(source)).rejects.toThrow('npm run build:geodata');
  });
});
