import { readCsvFixture } from '../../../../test/support/readCsvFixture';
import { formatCoordinates } from '../formatCoordinates';
import { convertGkToWgs, convertWgsToGk } from '../gkConversion';
import { measurePath } from '../measurePath';

const referencePoints = readCsvFixture('coordinates.csv').map(row => ({
  lat: Number(row.lat),
  lon: Number(row.lon),
  gkE: Number(row.gkE),
  gkN: Number(row.gkN),
}));

test('all 200 reference points convert within 0.05 m in both directions', () => {
  expect(referencePoints).toHaveLength(200);
  for (const point of referencePoints) {
    const { gkE, gkN } = convertWgsToGk(point);
    expect(Math.hypot(gkE - point.gkE, gkN - point.gkN)).toBeLessThan(0.05);
    expect(measurePath(convertGkToWgs(point), point).distanceMeters).toBeLessThan(0.05);
  }
});

test('no position far from Slovenia has a GK form', () => {
  for (let lat = -90; lat <= 90; lat += 2) {
    for (let lon = -180; lon <= 180; lon += 5) {
      expect([lat, lon, formatCoordinates({ lat, lon }, 'gk') !== null]).toEqual([
        lat,
        lon,
        lat === 46 && lon === 15,
      ]);
    }
  }
});
