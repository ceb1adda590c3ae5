import { addDays } from 'date-fns/addDays';
import type { RadarFrame, RadarResponse } from '../../contracts/radar';
import { encodeStep, type ForecastStep, type WeatherResponse } from '../../contracts/weather';
import type { Clock } from '../../src/platform/device';
import { formatIsoDate } from '../../src/services/common/isoDate';
import type { FakeResponse, RequestHandler } from './fakeHttpClient';

const HOUR_MS = 3_600_000;
const FRAME_INTERVAL_MS = 300_000;
const PNG_MARKERS = Uint8Array.from('\x89PNG IEND\xaeB`\x82', character => character.charCodeAt(0));
const COMMON_VALUES = {
  condition: 'partlyCloudy',
  hasThunder: false,
  isNight: false,
  precipitationMm: 0,
  windSpeedMps: 3,
  windFromDegrees: 45,
} as const;

type OverrideStep = (hourOffset: number) => Partial<ForecastStep>;

/** 60 one-hour steps from the current hour, then 26 six-hour steps: −2 °C, wind NE 3 m/s. */
export function buildWeatherResponse(now: Date, overrideStep?: OverrideStep): WeatherResponse {
  const startTimeMs = Math.floor(now.getTime() / HOUR_MS) * HOUR_MS;
  const steps = Array.from({ length: 86 }, (_, index) => {
    const hourOffset = index < 60 ? index : 60 + (index - 60) * 6;
    return {
      ...COMMON_VALUES,
      time: new Date(startTimeMs + hourOffset * HOUR_MS).toISOString(),
      durationHours: index < 60 ? 1 : 6,
      temperatureC: -2,
      apparentTemperatureC: -5,
      pressureHpa: 1024,
      humidityPercent: 86,
      ...overrideStep?.(hourOffset),
    };
  });
  return {
    fetchedAt: now.toISOString(),
    isSample: false,
    current: steps[0],
    hourly: steps.map(encodeStep),
    daily: Array.from({ length: 9 }, (_, index) => ({
      ...COMMON_VALUES,
      date: formatIsoDate(addDays(now, index)),
      isPartial: index === 0,
      minTemperatureC: -4,
      maxTemperatureC: index,
    })),
  };
}

/** Three frames per layer, of which the newest is at most 5 minutes old. */
export function buildRadarResponse(now: Date): RadarResponse {
  const frames = [2, 1, 0].map((frameAge): RadarFrame => {
    const frameNumber = Math.floor(now.getTime() / FRAME_INTERVAL_MS) - frameAge;
    return {
      time: new Date(frameNumber * FRAME_INTERVAL_MS).toISOString(),
      imageName: `${String(frameNumber).padStart(32, '0')}.png`,
      bounds: { south: 44.67, west: 12.1, north: 47.42, east: 17.44 },
    };
  });
  return { fetchedAt: now.toISOString(), isSample: false, precipitation: frames, hail: frames };
}

/** Answers the weather and radar routes, unless `overrideResponse` returns a response. */
export function installFakeWeatherBackend({
  requestHandlers,
  clock,
}: {
  requestHandlers: RequestHandler[];
  clock: Clock;
}) {
  const backend = {
    /** The query string of each forecast request. */
    weatherQueries: [] as string[],
    radarPaths: [] as string[],
    overrideStep: (() => ({})) as OverrideStep,
    overrideResponse: (_path: string): FakeResponse | Promise<FakeResponse> | false => false,
  };
  requestHandlers.push(({ url: { pathname, search } }) => {
    const buildResponse = (data: unknown) =>
      backend.overrideResponse(pathname) || { status: 200, data };
    if (pathname === '/weather') {
      backend.weatherQueries.push(search);
      return buildResponse(buildWeatherResponse(clock.now(), backend.overrideStep));
    }
    if (pathname.startsWith('/radar/frames')) {
      backend.radarPaths.push(pathname);
      return buildResponse(
        pathname.endsWith('.png') ? PNG_MARKERS.buffer : buildRadarResponse(clock.now()),
      );
    }
    return undefined;
  });
  return backend;
}
