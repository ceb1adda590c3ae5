import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { getUpcomingPlans } from '../../services/planning/upcomingPlans';
import type { Entry } from '../../types/entry';
import { useDatabaseQuery } from '../common/useDatabaseQuery';
import { useNow } from '../common/useNow';

const INITIAL_PLAN_COUNT = 3;
const PAGE_SIZE = 10;

interface UpcomingPlans {
  plans: Entry[];
  hasMorePlans: boolean;
  showMorePlans(): void;
}

export function useUpcomingPlans(): UpcomingPlans {
  const now = useNow();
  const [planCount, setPlanCount] = useState(INITIAL_PLAN_COUNT);
  const { data = [] } = useDatabaseQuery(
    ['upcomingPlans', now, planCount],
    database => getUpcomingPlans(database, now, planCount + 1),
    { placeholderData: keepPreviousData },
  );
  return {
    plans: data.slice(0, planCount),
    hasMorePlans: data.length > planCount,
    showMorePlans: () => setPlanCount(planCount + PAGE_SIZE),
  };
}
