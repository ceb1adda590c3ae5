import type { GeoPoint } from '../../types/geo';
import type { HuntingGround } from '../../types/ground';
import { useGroundIndex } from './useGroundIndex';

/** Undefined without the boundaries or a point; null where the point is in no ground. */
export function useGroundAtPoint(point: GeoPoint | null): HuntingGround | null | undefined {
  const { data: groundIndex } = useGroundIndex(point !== null);
  return point ? groundIndex?.findGroundAtPoint(point) : undefined;
}
