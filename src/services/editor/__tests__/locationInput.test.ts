import { measurePath } from '../../coordinates/measurePath';
import {
  checkCoordinateTexts,
  findSwappedLocation,
  resolvePosition,
  setCoordinateSystem,
} from '../locationInput';

const position = { lat: 45.924830123, lon: 14.901200456, accuracyMeters: 6 };

function buildLocation(system, texts) {
  return { position, isAutomatic: false, system, texts };
}

test.each([
  ['wgs', ['45,92483', '14.9012']],
  ['wgs', ['', 'Y 492708.0 X 86741.3']],
  ['gk', ['492708,0', '86741,3']],
  ['gk', ['492.708', '86.741']],
  ['gk', ['492 708', '86 741']],
])('resolves %s input %j', (system, texts) => {
  const resolvedPosition = resolvePosition(buildLocation(system, texts));
  expect(measurePath(resolvedPosition, position).distanceMeters).toBeLessThan(1);
  expect(resolvedPosition).not.toHaveProperty('accuracyMeters');
});

test.each([
  ['wgs', ['91', '14'], [false, true]],
  ['wgs', ['46', ''], [true, false]],
  ['wgs', ['46,05,69', '181'], [false, false]],
  ['gk', ['12', '86741'], [false, true]],
  ['gk', ['700000', '250001'], [true, false]],
])(
  'rejects %s input %j instead of using the previous position',
  (system, texts, expectedValidities) => {
    const location = buildLocation(system, texts);
    expect(checkCoordinateTexts(location)).toEqual(expectedValidities);
    expect(resolvePosition(location)).toBeNull();
  },
);

test('switching the coordinate system does not move the position', () => {
  const location = setCoordinateSystem(
    setCoordinateSystem(buildLocation('wgs', null), 'gk'),
    'wgs',
  );
  expect(resolvePosition(location)).toEqual(position);
});

test('offers a swap only when it leads into Slovenia', () => {
  expect(findSwappedLocation(buildLocation('gk', ['86741', '492708'])).texts).toEqual([
    '492708',
    '86741',
  ]);
  expect(findSwappedLocation(buildLocation('wgs', ['46', '15']))).toBeNull();
  expect(findSwappedLocation(buildLocation('wgs', ['48.2', '16.4']))).toBeNull();
});
