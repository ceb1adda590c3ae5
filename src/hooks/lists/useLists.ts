import type { UseQueryResult } from '@tanstack/react-query';
import { getLists } from '../../services/lists/listRepository';
import type { List } from '../../types/entry';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

export function useLists(): UseQueryResult<List[]> {
  return useDatabaseQuery(['lists'], getLists);
}
