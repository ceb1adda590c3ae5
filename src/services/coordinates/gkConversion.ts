import proj4 from 'proj4';
import type { GeoPoint, GkPoint } from '../../types/geo';
import { isWithinGkRange } from './coordinateRanges';

/** EPSG:3912 with the country-wide seven-parameter transformation EPSG:8688. */
const D48_GK_DEFINITION =
  '+proj=tmerc +lat_0=0 +lon_0=15 +k=0.9999 +x_0=500000 +y_0=-5000000 +ellps=bessel ' +
  '+towgs84=476.08,125.947,417.81,4.610862,2.388137,-11.942335,9.896638 +units=m +no_defs';

const converter = proj4('EPSG:4326', D48_GK_DEFINITION);

/** Returns null where the result is outside the range in which D48/GK is meaningful. */
export function convertWgsToGk({ lat, lon }: GeoPoint): GkPoint | null {
  const [gkE, gkN] = converter.forward([lon, lat]);
  return isWithinGkRange({ gkE, gkN }) ? { gkE, gkN } : null;
}

export function convertGkToWgs({ gkE, gkN }: GkPoint): GeoPoint {
  const [lon, lat] = converter.inverse([gkE, gkN]);
  return { lat, lon };
}
