import type { GeoPoint } from '../../types/geo';
import type { HuntingGround } from '../../types/ground';

// PENDING(geodata)
/** Undefined while the boundaries load or without a point; null where the point is in no ground. */
export function useGroundAtPoint(_point: GeoPoint | null): HuntingGround | null | undefined {
  return undefined;
}
