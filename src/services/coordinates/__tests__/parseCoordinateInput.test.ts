import fc from 'fast-check';
import { COORDINATE_FORMATS } from '../../../types/geo';
import { formatCoordinates } from '../formatCoordinates';
import { measurePath } from '../measurePath';
import { parseCoordinateInput } from '../parseCoordinateInput';

test.each([
  '46.0569, 14.5058',
  '46.0569,14.5058',
  '46,0569 14,5058',
  '46,0569, 14,5058',
  '46,0569,14,5058',
  '46,0569; 14,5058',
  '46,0569\t14,5058\n',
  '(46.0569, 14.5058)',
  '46.0569°, 14.5058°',
  '46.0569° N, 14.5058° E',
  '46,0569° S, 14,5058° V',
  '46°03\'24.84"N 14°30\'20.88"E',
  "46° 3.414' N, 14° 30.348' E",
  'https://www.google.com/maps?q=46.0569,14.5058',
  'Hide 3\nhttps://www.google.com/maps?q=46.0569,14.5058.',
  'https://www.google.com/maps/search/?api=1&query=46.0569%2C14.5058',
  'https://www.google.com/maps/search/46.0569,+14.5058?entry=tts',
  'https://www.google.com/maps/@46.0569,14.5058,15z',
  'https://www.google.com/maps/place/Ljubljana/@46.1,14.4,12z/data=!4m6!8m2!3d46.0569!4d14.5058',
  'https://maps.apple.com/?ll=46.0569,14.5058&q=Hide',
  'https://www.openstreetmap.org/?mlat=46.0569&mlon=14.5058#map=12/46.1/14.4',
  'geo:46.0569,14.5058',
  'geo:0,0?q=46.0569,14.5058(Hide)',
])('parses %j', text => {
  expect(parseCoordinateInput(text)).toEqual({
    lat: expect.closeTo(46.0569, 8),
    lon: expect.closeTo(14.5058, 8),
  });
});

test('applies southern and western hemispheres', () => {
  expect(parseCoordinateInput('33.5 S, 70.25 W')).toEqual({ lat: -33.5, lon: -70.25 });
});

test.each([
  '492708.0 86741.3',
  '492708,0; 86741,3',
  '492 708, 86 741',
  'Y 492708.0 X 86741.3',
  'x=86741,3 y=492708',
])('parses the D48/GK pair %j', text => {
  const { distanceMeters } = measurePath(parseCoordinateInput(text), {
    lat: 45.92483,
    lon: 14.9012,
  });
  expect(distanceMeters).toBeLessThan(1);
});

test.each([
  '',
  '46,0569',
  '46,14',
  '46,05,14',
  '46.0569',
  '46 056',
  '46 15.123',
  '46° 14,5',
  '46, 15',
  '46. 15',
  '91.5, 14',
  '46.5, 181',
  '12 86741',
  'Y 492708 Y 86741',
  '46°75\'00"N 14°30\'00"E',
  'Hide 3',
  'geo:0,0?q=Ljubljana',
  'https://www.google.com/maps?q=46,05,14,50',
  'https://maps.app.goo.gl/AbC123',
])('rejects %j', text => {
  expect(parseCoordinateInput(text)).toBeNull();
});

test('reads every displayed form back within 1 m', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({ min: 45.3, max: 47, noNaN: true }),
    lon: fc.double({ min: 13.3, max: 16.7, noNaN: true }),
  });
  fc.assert(
    fc.property(pointArbitrary, fc.constantFrom(...COORDINATE_FORMATS), (point, format) => {
      const parsedPoint = parseCoordinateInput(formatCoordinates(point, format));
      expect(measurePath(point, parsedPoint).distanceMeters).toBeLessThan(1);
    }),
    { seed: 1 },
  );
});
