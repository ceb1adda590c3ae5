import { convertGkToWgs, convertWgsToGk } from '../../coordinates/gkConversion';
import { getInteriorPoint, measureAreaSquareMeters, measureLengthMeters } from '../measurement';

const ORIGIN = { gkE: 500_000, gkN: 90_000 };

/** `text` lists "east,north" offsets from `ORIGIN` in metres. */
function parsePoints(text) {
  return text.split(' ').map(pair => {
    const [east, north] = pair.split(',').map(Number);
    return convertGkToWgs({ gkE: ORIGIN.gkE + east, gkN: ORIGIN.gkN + north });
  });
}

test('sums the segments of a path', () => {
  expect(measureLengthMeters([])).toBe(0);
  expect(measureLengthMeters(parsePoints('0,0 300,400 300,500'))).toBeCloseTo(600, 0);
});

test.each([
  ['two points', '0,0 50,0', 0],
  ['an anticlockwise rectangle', '0,0 50,0 50,20 0,20', 1000],
  ['a clockwise rectangle', '0,20 50,20 50,0 0,0', 1000],
  ['a ring that repeats its first point', '0,0 50,0 50,20 0,20 0,0', 1000],
  ['a concave ring', '0,0 40,0 40,10 10,10 10,40 0,40', 700],
  ['crossing edges', '0,0 50,20 50,0 0,30', null],
])('measures the area of %s', (_name, text, expectedArea) => {
  expect(measureAreaSquareMeters(parsePoints(text))).toBe(expectedArea);
});

test('the interior point of an L-shaped field lies in the field', () => {
  const point = getInteriorPoint(parsePoints('0,0 100,0 100,10 10,10 10,100 0,100'));
  const { gkE, gkN } = convertWgsToGk(point);
  expect([Math.round(gkE - ORIGIN.gkE), Math.round(gkN - ORIGIN.gkN)]).toEqual([5, 50]);
});
