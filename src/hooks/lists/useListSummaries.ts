import type { UseQueryResult } from '@tanstack/react-query';
import { getListSummaries, type ListSummary } from '../../services/lists/listRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

export function useListSummaries(): UseQueryResult<ListSummary[]> {
  return useDatabaseQuery(['listSummaries'], getListSummaries);
}
