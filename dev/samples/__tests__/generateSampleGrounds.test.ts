import { encodeGrounds } from '../../../scripts/geodata/encodeGrounds';
import { createGroundIndex } from '../../../src/services/grounds/groundIndex';
import { generateSampleGrounds } from '../generateSampleGrounds';

test('sample grounds cover the country and are named as samples', () => {
  const index = createGroundIndex(encodeGrounds(generateSampleGrounds()));
  const points = [
    { lat: 45.55, lon: 13.73 },
    { lat: 46.48, lon: 13.79 },
    { lat: 46.66, lon: 16.17 },
    { lat: 45.57, lon: 15.19 },
    { lat: 45.92483, lon: 14.9012 },
  ];
  expect(points.filter(point => !index.findGroundAtPoint(point))).toEqual([]);
  expect(index.grounds.filter(({ name }) => !name.startsWith('Vzorec / Sample'))).toEqual([]);
});
