import { useEffect, useState } from 'react';
import type { LocationFailure } from '../../platform/device';
import { measurePath } from '../../services/coordinates/measurePath';
import { STORED_WEATHER_POSITION } from '../../services/weather/weatherLocation';
import type { GeoPoint } from '../../types/geo';
import { useStoredValue } from '../common/useStoredValue';
import { useLocationFix } from '../location/useLocationFix';

/** GPS noise at the edge of a forecast cell must not alternate between two forecasts. */
const MIN_MOVEMENT_METERS = 100;

interface WeatherPosition {
  /** The current position, or else the last known one. Undefined until storage has been read. */
  position: GeoPoint | null | undefined;
  fix: GeoPoint | null;
  failure: LocationFailure | null;
}

export function useWeatherPosition(isEnabled: boolean): WeatherPosition {
  const { fix, failure } = useLocationFix(isEnabled);
  const { value: storedPosition, isError, updateValue } = useStoredValue(STORED_WEATHER_POSITION);
  const [position, setPosition] = useState<GeoPoint>();

  if (fix && (!position || measurePath(position, fix).distanceMeters > MIN_MOVEMENT_METERS)) {
    setPosition({ lat: fix.lat, lon: fix.lon });
  }

  useEffect(() => {
    if (position) {
      void updateValue(() => position);
    }
  }, [position, updateValue]);

  return { position: position ?? (isError ? null : storedPosition), fix, failure };
}
