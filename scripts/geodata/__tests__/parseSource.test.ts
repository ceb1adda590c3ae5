import { createRectangleRing } from '../../../test/fakes/fakeGroundDataSource';
import {
  buildGroundFeature,
  buildProjectedSourceText,
  buildSourceText,
} from '../../../test/support/geodataFactories';
import { parseSource } from '../parseSource';

test('converts EPSG:3794 to WGS84', () => {
  // On the central meridian, the GRS80 meridian arc is 5,100,000 m / 0.9999.
  expect(parseSource(buildProjectedSourceText())[0].polygons[0][0][0]).toEqual([15, 46.039803]);
});

test('restores the leading zeros of numeric codes', () => {
  expect(parseSource(buildSourceText([buildGroundFeature({ lov: 101, luo: 1 })]))).toMatchObject([
    { code: '0101', districtCode: '01' },
  ]);
});

test.each([
  ['received invalid JSON', buildSourceText().slice(0, -20)],
  ['features: Too small', buildSourceText([])],
  [
    'features.0.properties.lov: must be a code',
    buildSourceText([buildGroundFeature({ lov: null })]),
  ],
  ['features.0.properties.povrsina', buildSourceText([buildGroundFeature({ povrsina: null })])],
  ['features.0.geometry', buildSourceText([{ ...buildGroundFeature(), geometry: null }])],
  ['received 9001 twice', buildSourceText([buildGroundFeature(), buildGroundFeature()])],
  ['expected 421 features, received only 1', buildSourceText(undefined, { numberMatched: 421 })],
  [
    'received EPSG:3912',
    buildSourceText(undefined, { crs: { properties: { name: 'EPSG:3912' } } }),
  ],
  [
    'outside Slovenia',
    buildSourceText([buildGroundFeature({}, createRectangleRing(45.9, 14.9, 46, 15))]),
  ],
])('rejects a source with the message "%s"', (expectedMessage, text) => {
  expect(() => parseSource(text)).toThrow(expectedMessage);
});
