import { TZDate, tzOffset } from '@date-fns/tz';
import { readGroundData } from '../../scripts/geodata/readGroundData';
import { MISSING_SOURCE_MESSAGE } from '../../scripts/geodata/updateGeodata';
import { formatIsoDate } from '../../src/services/common/isoDate';
import { convertWgsToGk } from '../../src/services/coordinates/gkConversion';
import { createGroundIndex, type GroundIndex } from '../../src/services/grounds/groundIndex';
import { getSkyDay } from '../../src/services/sky/skyDay';
import type { GeoPoint } from '../../src/types/geo';
import { parseDateArgument } from './parseDateArgument';

const TIME_ZONE = 'Europe/Ljubljana';
const DECIMAL_PATTERN = /^[-+]?\d+(\.\d+)?$/;

let cachedGroundIndex: Promise<GroundIndex | null> | undefined;

function loadBuiltGroundIndex(): Promise<GroundIndex | null> {
  cachedGroundIndex ??= readGroundData().then(data => {
    if (!data) {
      console.error(`${MISSING_SOURCE_MESSAGE} groundCode and boundaryDistanceMeters are null.`);
    }
    return data && createGroundIndex(data);
  });
  return cachedGroundIndex;
}

function parsePointArgument(input: string): { point: GeoPoint; isoDate: string } {
  const fields = input.split(',').map(field => field.trim());
  const [latText, lonText = '', dateText] = fields;
  if (fields.length > 3 || !DECIMAL_PATTERN.test(latText) || !DECIMAL_PATTERN.test(lonText)) {
    throw new Error(`point must be LAT,LON[,YYYY-MM-DD] in decimal degrees, received ${input}`);
  }
  const point = { lat: Number(latText), lon: Number(lonText) };
  if (Math.abs(point.lat) > 90 || Math.abs(point.lon) > 180) {
    throw new Error(`lat must be within -90..90 and lon within -180..180, received ${input}`);
  }
  const date = dateText === undefined ? TZDate.tz(TIME_ZONE) : parseDateArgument(dateText);
  return { point, isoDate: formatIsoDate(date) };
}

/** The date is a calendar day in Slovenia, today by default. */
export async function describePoint(
  input: string,
  loadIndex = loadBuiltGroundIndex,
): Promise<object> {
  const { point, isoDate } = parsePointArgument(input);
  const gkPoint = convertWgsToGk(point);
  const position = (await loadIndex())?.getGroundPosition({ ...point, accuracyMeters: 0 });
  const skyDay = getSkyDay(isoDate, point, instant => tzOffset(TIME_ZONE, instant));
  return {
    gkE: gkPoint?.gkE ?? null,
    gkN: gkPoint?.gkN ?? null,
    groundCode: position?.ground?.groundCode ?? null,
    boundaryDistanceMeters: position?.boundaryDistanceMeters ?? null,
    civilDawn: skyDay.civilDawn,
    sunrise: skyDay.sunrise,
    sunset: skyDay.sunset,
    civilDusk: skyDay.civilDusk,
    moonrise: skyDay.moonrise,
    moonset: skyDay.moonset,
    moonIllumination: skyDay.moonIllumination,
  };
}
