import { useEffect, useEffectEvent, useRef } from 'react';
import type { MapViewport } from '../../platform/map';
import { getScreenOffset, getScreenSize, GROUND_ZOOM } from '../../services/map/mapCamera';
import type { GeoPoint } from '../../types/geo';

/** A shorter pan is a slip of the thumb and does not end the following. */
const PAN_TOLERANCE_POINTS = 16;
/** The share of the map's shorter side that the fix may move before the camera does. */
const MAX_DRIFT_RATIO = 0.2;

/** Returns a function that centres the user. The map then keeps `fix` in view until it is moved away. */
export function usePositionFollowing(
  viewport: MapViewport | null,
  fix: GeoPoint | null,
  showPoint: (point: GeoPoint, minZoom: number) => void,
): (position: GeoPoint) => void {
  const followedCenterRef = useRef<GeoPoint>(null);

  function centerPosition(position: GeoPoint, minZoom: number): void {
    followedCenterRef.current = position;
    showPoint(position, minZoom);
  }

  const followFix = useEffectEvent(() => {
    if (!viewport || !fix || !followedCenterRef.current) {
      return;
    }
    const { center, bounds, zoom } = viewport;
    const panPoints = Math.hypot(...getScreenOffset(center, followedCenterRef.current, zoom));
    const driftPoints = Math.hypot(...getScreenOffset(center, fix, zoom));
    const maxDriftPoints = Math.min(...getScreenSize(bounds, zoom)) * MAX_DRIFT_RATIO;
    if (panPoints < PAN_TOLERANCE_POINTS && driftPoints > maxDriftPoints) {
      centerPosition(fix, zoom);
    }
  });
  useEffect(() => followFix(), [fix]);

  return position => centerPosition(position, GROUND_ZOOM);
}
