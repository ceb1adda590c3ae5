import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { usePlatform } from '../../context/PlatformContext';
import type { EntryFilter } from '../../services/entries/entryFilter';
import {
  getEntryPage,
  type EntryCursor,
  type EntryPage,
} from '../../services/entries/entryRepository';
import type { Entry } from '../../types/entry';
import { DATABASE_QUERY_KEY } from '../common/useDatabaseQuery';

function joinPages({ pages }: InfiniteData<EntryPage>): Entry[] {
  return pages.flatMap(page => page.entries);
}

/** The data is every entry loaded so far. The previous result remains while a new filter loads. */
export function useEntryPages(filter: EntryFilter): UseInfiniteQueryResult<Entry[]> {
  const platform = usePlatform();
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'entryPages', filter],
    queryFn: ({ pageParam }) => getEntryPage(platform, filter, pageParam),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
    // Each keystroke in a search is a new query; retaining them all would only cost memory.
    gcTime: 0,
  });
}
