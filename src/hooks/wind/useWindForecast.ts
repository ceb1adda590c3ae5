import { addHours } from 'date-fns/addHours';
import { millisecondsInHour } from 'date-fns/constants';
import type { ForecastStep } from '../../../contracts/weather';
import { findStepAt, getHourIndex } from '../../services/wind/windTimeline';
import type { Entry } from '../../types/entry';
import { useNow } from '../common/useNow';
import type { MapPanelState } from '../map/useMapPanel';
import { useWeather, type WeatherState } from '../weather/useWeather';

export interface WindForecast {
  entry: Entry;
  weather: WeatherState;
  /** The start of the current hour. */
  startTime: Date;
  hourIndex: number;
  selectedTime: Date;
  /** Undefined where the forecast does not include `selectedTime`. */
  step: ForecastStep | undefined;
  selectHour(hourIndex: number): void;
}

/** Null unless the wind panel is open. A planned activity opens at its start if that is in range. */
export function useWindForecast({
  panel,
  selectedEntry: entry,
  openPanel,
}: MapPanelState): WindForecast | null {
  const weather = useWeather(panel?.kind === 'wind' ? entry : null);
  const startTime = useNow(millisecondsInHour);
  if (panel?.kind !== 'wind' || !entry) {
    return null;
  }
  const hourIndex = getHourIndex(startTime, panel.time);
  const selectedTime = addHours(startTime, hourIndex);
  return {
    entry,
    weather,
    startTime,
    hourIndex,
    selectedTime,
    step: findStepAt(weather.forecast?.steps ?? [], selectedTime),
    selectHour: nextIndex => openPanel({ ...panel, time: addHours(startTime, nextIndex) }),
  };
}
