import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { usePlatform } from '../../context/PlatformContext';
import type { EntryFilter } from '../../services/entries/entryFilter';
import {
  getEntryPage,
  type EntryCursor,
  type EntryPage,
} from '../../services/entries/entryRepository';
import type { Entry } from '../../types/entry';
import { DATABASE_QUERY_KEY } from '../common/useDatabaseQuery';

/** SQLite runs one statement at a time, so a scan for each keystroke would delay the last one. */
const SEARCH_DEBOUNCE_MS = 200;

function joinPages({ pages }: InfiniteData<EntryPage>): Entry[] {
  return pages.flatMap(page => page.entries);
}

/** The data is every entry loaded so far. The previous result remains while a new filter loads. */
export function useEntryPages({
  query = '',
  ...fieldFilter
}: EntryFilter): UseInfiniteQueryResult<Entry[]> {
  const platform = usePlatform();
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const filter = { ...fieldFilter, query: query && debouncedQuery };
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'entryPages', filter],
    queryFn: ({ pageParam }) => getEntryPage(platform, filter, pageParam),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
    // Each search text is a new query; retaining them all would only cost memory.
    gcTime: 0,
  });
}
