import { useMemo } from 'react';
import type { LocationFix } from '../../types/geo';
import type { GroundPosition } from '../../types/ground';
import { useGroundIndex } from './useGroundIndex';

/** Undefined without the boundaries or a fix. */
export function useGroundPosition(fix: LocationFix | null): GroundPosition | undefined {
  const { data: groundIndex } = useGroundIndex(fix !== null);
  return useMemo(() => (fix ? groundIndex?.getGroundPosition(fix) : undefined), [groundIndex, fix]);
}
