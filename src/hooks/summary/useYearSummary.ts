import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { getRecordedYears, type SummaryScope } from '../../services/summary/summaryScope';
import { getYearSummary, type YearSummary } from '../../services/summary/yearSummary';
import type { List } from '../../types/entry';
import { useDatabaseQuery } from '../common/useDatabaseQuery';
import { useToday } from '../common/useNow';
import { useLists } from '../lists/useLists';

export interface ScopeSelection {
  scope: SummaryScope;
  years: number[];
  lists: List[];
  setScope(scope: SummaryScope): void;
}

interface YearSummaryState {
  selection: ScopeSelection;
  /** The previous scope's summary remains while the next one loads. */
  summary: YearSummary | undefined;
  isError: boolean;
  reloadSummary(): void;
}

/** Starts with all lists, in the latest year that has records. */
export function useYearSummary(): YearSummaryState {
  const currentYear = useToday().getFullYear();
  const listsQuery = useLists();
  const yearsQuery = useDatabaseQuery(['recordedYears'], getRecordedYears);
  const recordedYears = yearsQuery.data ?? [];
  const [selectedScope, setScope] = useState<SummaryScope>();
  const scope = selectedScope ?? { year: recordedYears[0] ?? currentYear };
  const summaryQuery = useDatabaseQuery(
    ['yearSummary', scope],
    database => getYearSummary(database, scope),
    { enabled: yearsQuery.isSuccess && listsQuery.isSuccess, placeholderData: keepPreviousData },
  );
  const queries = [listsQuery, yearsQuery, summaryQuery];
  const years = [...new Set([currentYear, scope.year, ...recordedYears])].sort(
    (left, right) => right - left,
  );
  return {
    selection: { scope, years, lists: listsQuery.data ?? [], setScope },
    summary: summaryQuery.data,
    isError: queries.some(query => query.isError),
    reloadSummary: () => queries.forEach(query => query.refetch()),
  };
}
