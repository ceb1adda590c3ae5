import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getForecastKey } from '../../../contracts/weather';
import { usePlatform } from '../../context/PlatformContext';
import { measurePath, type PathMeasurement } from '../../services/coordinates/measurePath';
import { readStoredValue } from '../../services/storage/storedValue';
import { decodeForecast, trimForecast, type Forecast } from '../../services/weather/forecast';
import {
  fetchWeather,
  findClosestWeather,
  isWeatherFresh,
  parseForecastKey,
  STORED_WEATHER_CACHE,
  storeWeather,
} from '../../services/weather/weatherCache';
import type { GeoPoint } from '../../types/geo';
import { useIsOnline } from '../common/useIsOnline';
import { useIsScreenVisible } from '../common/useIsScreenVisible';
import { useNow } from '../common/useNow';
import { WEATHER_QUERY_KEY } from './weatherQueryKey';

const CACHE_QUERY_KEY = [WEATHER_QUERY_KEY, 'cache'];
const RETRY_INTERVAL_MS = 60_000;

export interface WeatherState {
  /** Starts at the current step. Null while loading and when the weather is unavailable. */
  forecast: Forecast | null;
  /** Set when `forecast` was cached for another position: the path from `point` to it. */
  substituteOffset: PathMeasurement | null;
  isLoading: boolean;
  failure: 'offline' | 'requestFailed' | null;
  refreshWeather(): Promise<unknown>;
}

/** Serves the cache, and fetches while the screen is visible and the cache is not fresh. */
export function useWeather(point: GeoPoint | null): WeatherState {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const now = useNow();
  const key = point && getForecastKey(point);

  const cache = useQuery({
    queryKey: CACHE_QUERY_KEY,
    queryFn: () => readStoredValue(platform.keyValueStore, STORED_WEATHER_CACHE),
    structuralSharing: false,
  });
  const records = cache.data ?? [];
  const freshRecord = records.find(record => record.key === key && isWeatherFresh(record, now));
  const canFetch = !!key && isVisible && isOnline && !cache.isPending;

  const request = useQuery({
    queryKey: [WEATHER_QUERY_KEY, 'request', key],
    async queryFn() {
      const record = await fetchWeather(platform, point!);
      // On a full disk the forecast is still displayed.
      const nextRecords = await storeWeather(platform.keyValueStore, record).catch(() => [
        record,
        ...records,
      ]);
      queryClient.setQueryData(CACHE_QUERY_KEY, nextRecords);
      return null;
    },
    // A failed manual refresh is retried too, or its banner would last until the record expires.
    enabled: ({ state }) => canFetch && (!freshRecord || state.status === 'error'),
    refetchInterval: RETRY_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });

  const shownRecord = key ? (freshRecord ?? findClosestWeather(records, key)) : undefined;
  const fullForecast = useMemo(
    () => shownRecord && decodeForecast(shownRecord.payload),
    [shownRecord],
  );
  const forecast = useMemo(
    () => (fullForecast ? trimForecast(fullForecast, now) : null),
    [fullForecast, now],
  );
  const requestFailure = request.isError ? 'requestFailed' : null;

  return {
    forecast,
    substituteOffset:
      point && shownRecord && shownRecord.key !== key
        ? measurePath(point, parseForecastKey(shownRecord.key))
        : null,
    isLoading: cache.isPending || request.isFetching,
    failure: isOnline ? requestFailure : 'offline',
    refreshWeather: async () => key && request.refetch(),
  };
}
