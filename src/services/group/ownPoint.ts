import type { GeoPoint, LocationFix } from '../../types/geo';
import { measurePath } from '../coordinates/measurePath';

/** A less accurate fix is shared only after the user has seen a warning. */
export const MAX_SHARED_ACCURACY_METERS = 100;
/** Allows for the error of the shared point itself. */
const MIN_DEPARTURE_METERS = 100;

/** The distance to the user's own `point`, or null unless `fix` proves that the user is elsewhere. */
export function measureDepartureMeters(point: GeoPoint, fix: LocationFix): number | null {
  const { distanceMeters } = measurePath(fix, point);
  const isElsewhere =
    fix.accuracyMeters <= MAX_SHARED_ACCURACY_METERS &&
    distanceMeters > fix.accuracyMeters + MIN_DEPARTURE_METERS;
  return isElsewhere ? distanceMeters : null;
}
