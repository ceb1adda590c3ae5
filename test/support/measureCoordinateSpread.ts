import { convertGkToWgs } from '../../src/services/coordinates/gkConversion';
import { measurePath } from '../../src/services/coordinates/measurePath';

/** The largest distance in metres between the WGS84, D48/GK and map-link texts, in that order. */
export function measureCoordinateSpread(texts: readonly string[]) {
  const [[lat, lon], [gkE, gkN], [linkLat, linkLon]] = texts.map(text =>
    text.match(/\d+\.\d+/g)!.map(Number),
  );
  const points = [{ lat, lon }, convertGkToWgs({ gkE, gkN }), { lat: linkLat, lon: linkLon }];
  return Math.max(
    ...points.flatMap(origin => points.map(target => measurePath(origin, target).distanceMeters)),
  );
}
