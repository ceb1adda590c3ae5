import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import type { LocationFailure } from '../../platform/device';
import { STORED_MAP_CAMERA } from '../../services/map/mapCamera';
import { readStoredValue } from '../../services/storage/storedValue';
import { STORED_WEATHER_SELECTION } from '../../services/weather/weatherLocation';
import type { GeoPoint } from '../../types/geo';
import { usePermission } from '../common/usePermission';
import { useStoredValue } from '../common/useStoredValue';
import { useEntry } from '../entries/useEntry';
import { useGroundAtPoint } from '../grounds/useGroundAtPoint';
import { useWeatherPosition } from './useWeatherPosition';

interface ResolvedLocation {
  source: 'position' | 'lastPosition' | 'entry' | 'mapCenter';
  point: GeoPoint | null;
}

export interface WeatherLocation extends ResolvedLocation {
  name: string;
  groundName: string | undefined;
  isLoading: boolean;
  /** Why the current position is unknown. Null for an entry and for the map's centre. */
  failure: LocationFailure | null;
  /** Asks for the permission where needed, and resolves to whether it is granted. */
  selectPosition(): Promise<boolean>;
  selectMapCenter(): Promise<unknown>;
  selectEntry(entryId: string): Promise<unknown>;
}

/** The selection persists. When the selected entry is deleted, the position takes its place. */
export function useWeatherLocation(): WeatherLocation {
  const { t } = useTranslation();
  const { keyValueStore } = usePlatform();
  const { requestPermission } = usePermission('location');
  const { value: selection, isError, updateValue } = useStoredValue(STORED_WEATHER_SELECTION);
  const { data: entry, isPending } = useEntry(
    selection?.source === 'entry' ? selection.entryId : null,
  );
  const mapCenter = selection?.source === 'mapCenter' ? selection.point : null;
  const isReadingSelection = (!selection && !isError) || isPending;
  const usesPosition = !isReadingSelection && !entry && !mapCenter;
  const { position, fix, failure } = useWeatherPosition(usesPosition);

  function resolveLocation(): ResolvedLocation {
    if (usesPosition) {
      return { source: position && !fix ? 'lastPosition' : 'position', point: position ?? null };
    }
    return entry ? { source: 'entry', point: entry } : { source: 'mapCenter', point: mapCenter };
  }

  const { source, point } = resolveLocation();
  return {
    source,
    point,
    name: entry?.title ?? t(`weather.location.sources.${source}`),
    groundName: useGroundAtPoint(fix ?? point)?.name,
    isLoading: isReadingSelection || (usesPosition && position === undefined),
    failure: usesPosition ? failure : null,
    async selectPosition() {
      const isGranted = (await requestPermission()) === 'granted';
      if (isGranted) {
        await updateValue(() => ({ source: 'position' }));
      }
      return isGranted;
    },
    async selectMapCenter() {
      const { center } = await readStoredValue(keyValueStore, STORED_MAP_CAMERA);
      return updateValue(() => ({ source: 'mapCenter', point: center }));
    },
    selectEntry: entryId => updateValue(() => ({ source: 'entry', entryId })),
  };
}
