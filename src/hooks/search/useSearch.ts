import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { fetchSearchResults, type SearchKind, type SearchResult } from '@/services/search.service';
import { cursorPagination, flattenPages } from '@/utils/pages';

export const SEARCH_QUERY_KEY = ['search'];

/** The number of results that each kind shows while all kinds are listed together. */
export const OVERVIEW_RESULT_COUNT = 4;
const DEBOUNCE_DELAY_MS = 200;

/** Without `kind`, each kind has one result more than is shown, which tells that it has more. */
export function useSearch(
  text: string,
  kind: SearchKind | null,
): UseInfiniteQueryResult<SearchResult[]> {
  const [q] = useDebounce(text, DEBOUNCE_DELAY_MS);
  const limitPerKind = kind ? null : OVERVIEW_RESULT_COUNT + 1;

  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...SEARCH_QUERY_KEY, q, kind, limitPerKind],
    queryFn: ({ pageParam, signal }) =>
      fetchSearchResults({ q, kind, limitPerKind, cursor: pageParam }, signal),
    select: flattenPages,
    // The results of the previous keystroke stay until the next ones arrive.
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
