import { selectLegibleCaptions } from '../captionLayout';

/** Stands on an east-west line, 77 m apart. */
const POINTS = ['Ana', 'Bojan', 'Cene'].map((name, index) => ({
  name,
  position: { lat: 46, lon: 15 + index * 0.001 },
  caption: `${name} · 60 min`,
  isSelected: false,
}));

const getNames = (points, zoom) => selectLegibleCaptions(points, zoom).map(point => point.name);

test.each([
  [13, ['Ana']],
  [16, ['Ana', 'Cene']],
  [18, ['Ana', 'Bojan', 'Cene']],
])('at zoom %i, no captions overlap', (zoom, expectedNames) => {
  expect(getNames(POINTS, zoom)).toEqual(expectedNames);
});

test('the selected caption has priority', () => {
  expect(getNames([POINTS[0], { ...POINTS[1], isSelected: true }], 13)).toEqual(['Bojan']);
});

test('a caption under another avatar is left out', () => {
  const southernPoint = { ...POINTS[1], position: { lat: 45.9992, lon: 15 } };
  expect(getNames([POINTS[0], southernPoint], 15)).toEqual(['Bojan']);
});
