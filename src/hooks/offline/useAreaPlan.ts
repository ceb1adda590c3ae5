import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlatform } from '../../context/PlatformContext';
import { loadGroundIndex } from '../../services/grounds/loadGroundIndex';
import {
  planArea,
  validatePlan,
  type AreaPlan,
  type PlanError,
} from '../../services/offline/areaPlan';
import type { GeoBounds } from '../../types/geo';
import type { HuntingGround } from '../../types/ground';

export function useAreaPlan(
  { groundCode }: HuntingGround,
  visibleBounds: GeoBounds,
): UseQueryResult<{ plan: AreaPlan; planError: PlanError | null }> {
  const { fileSystem, groundDataSource } = usePlatform();
  return useQuery({
    queryKey: ['areaPlan', groundCode, visibleBounds],
    async queryFn() {
      const groundIndex = await loadGroundIndex(groundDataSource);
      const plan = planArea(groundIndex.getGroundShape(groundCode)!, visibleBounds);
      return { plan, planError: await validatePlan(fileSystem, plan) };
    },
    gcTime: 0,
  });
}
