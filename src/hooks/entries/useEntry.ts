import type { UseQueryResult } from '@tanstack/react-query';
import { getEntry } from '../../services/entries/entryRepository';
import type { Entry } from '../../types/entry';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

/** The data is null when `entryId` is not given or no such entry exists. */
export function useEntry(entryId: string | null | undefined): UseQueryResult<Entry | null> {
  return useDatabaseQuery(['entry', entryId], async database =>
    entryId ? getEntry(database, entryId) : null,
  );
}
