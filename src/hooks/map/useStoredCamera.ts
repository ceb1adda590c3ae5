import { useEffect, useEffectEvent } from 'react';
import { GROUND_ZOOM, isDefaultCamera, STORED_MAP_CAMERA } from '../../services/map/mapCamera';
import { useStoredValue } from '../common/useStoredValue';
import type { MapController } from './useMapController';

/** Stores each viewport of the map. A map that has never been moved goes to the user's first position. */
export function useStoredCamera({ viewport, location: { fix }, camera }: MapController): void {
  const { updateValue } = useStoredValue(STORED_MAP_CAMERA);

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
}
