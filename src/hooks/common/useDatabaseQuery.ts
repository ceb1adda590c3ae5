import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import type { Database } from '../../platform/storage';

/** The first element of the key of every query that reads SQLite. */
export const DATABASE_QUERY_KEY = 'database';

/** A cached SQLite read. `key` must contain every input of `readData`. */
export function useDatabaseQuery<Data>(
  key: readonly unknown[],
  readData: (database: Database) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const { database } = usePlatform();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => readData(database),
    ...options,
  });
}

/** Returns the function to call after a SQLite write, so that every screen shows the change. */
export function useDatabaseInvalidation(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] }),
    [queryClient],
  );
}
