import { useEffect, useEffectEvent } from 'react';
import type { GroupMember } from '../../services/group/groupMembers';
import type { MapController } from '../map/useMapController';

/** About 200 m, so that a single point is shown with its surroundings. */
const MARGIN_DEGREES = 0.002;
/** Keeps the northernmost point clear of the position label. */
const TOP_MARGIN_RATIO = 0.3;

interface GroupCamera {
  showAllPoints(): void;
}

/** Moves the map to the user, and to the points when the first ones appear, unless `isLocked`. */
export function useGroupCamera(
  { camera, viewport, location: { fix } }: MapController,
  members: readonly GroupMember[],
  isLocked: boolean,
): GroupCamera {
  const positions = members.length === 0 && fix ? [fix] : members.map(member => member.point);

  function showAllPoints(): void {
    const latitudes = positions.map(position => position.lat);
    const longitudes = positions.map(position => position.lon);
    if (positions.length > 0 && !isLocked) {
      const south = Math.min(...latitudes);
      const north = Math.max(...latitudes);
      camera.showBounds({
        south: south - MARGIN_DEGREES,
        west: Math.min(...longitudes) - MARGIN_DEGREES,
        north: north + MARGIN_DEGREES + (north - south) * TOP_MARGIN_RATIO,
        east: Math.max(...longitudes) + MARGIN_DEGREES,
      });
    }
  }

  const isReady = viewport !== null && positions.length > 0;
  const hasOtherMembers = members.some(member => !member.isOwn);
  const ownPoint = members.find(member => member.isOwn)?.point;
  const updateCamera = useEffectEvent(showAllPoints);
  useEffect(() => updateCamera(), [isReady, hasOtherMembers, ownPoint?.lat, ownPoint?.lon]);

  return { showAllPoints };
}
