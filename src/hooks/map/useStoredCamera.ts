import { useEffect, useEffectEvent } from 'react';
import type { MapCamera } from '../../platform/map';
import { isDefaultCamera, STORED_MAP_CAMERA } from '../../services/map/mapCamera';
import { useStoredValue } from '../common/useStoredValue';
import type { MapController } from './useMapController';

const GROUND_ZOOM = 13;

/**
 * Stores each viewport of the map and returns the camera to start from, undefined while it loads.
 * A map that has never been moved goes to the user's first position.
 */
export function useStoredCamera({
  viewport,
  location: { fix },
  camera,
}: MapController): MapCamera | undefined {
  const { value, isError, updateValue } = useStoredValue(STORED_MAP_CAMERA);

  useEffect(() => {
    if (viewport) {
      void updateValue(() => ({ center: viewport.center, zoom: viewport.zoom }));
    }
  }, [viewport, updateValue]);

  const isLocated = viewport !== null && fix !== null;
  const showFirstFix = useEffectEvent(() => {
    if (isLocated && isDefaultCamera(viewport)) {
      camera.showPoint(fix, GROUND_ZOOM);
    }
  });
  useEffect(() => showFirstFix(), [isLocated]);

  return isError ? STORED_MAP_CAMERA.defaultValue : value;
}
