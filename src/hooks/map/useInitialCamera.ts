import type { MapCamera } from '../../platform/map';
import { STORED_MAP_CAMERA } from '../../services/map/mapCamera';
import { useStoredValue } from '../common/useStoredValue';

/** The last camera of the Map tab; undefined while it loads. */
export function useInitialCamera(): MapCamera | undefined {
  const { value, isError } = useStoredValue(STORED_MAP_CAMERA);
  return isError ? STORED_MAP_CAMERA.defaultValue : value;
}
