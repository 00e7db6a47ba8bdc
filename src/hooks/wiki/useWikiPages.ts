import {
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useErrorToast } from '@/hooks/common/useErrorToast';
import {
  createWikiPage,
  deleteWikiPage,
  fetchWikiPage,
  fetchWikiPages,
  updateWikiPage,
  type WikiPage,
  type WikiPageSummary,
  type WikiPageText,
} from '@/services/wiki.service';
import { cursorPagination, flattenPages, type PagedData, removePagedRow } from '@/utils/pages';

const SEARCH_DEBOUNCE_MS = 250;
const SEARCH_CACHE_TIME_MS = 60_000;

export const wikiKeys = {
  all: ['wiki'],
  lists: ['wiki', 'list'],
  pages: ['wiki', 'page'],
  getPageKey: (pageId: string | undefined): QueryKey => ['wiki', 'page', pageId],
  getRevisionsKey: (pageId: string): QueryKey => ['wiki', 'revisions', pageId],
};

interface PollingOptions {
  refetchInterval?: number | false;
}

export function useWikiPageList(
  searchText: string,
  options?: PollingOptions,
): UseInfiniteQueryResult<WikiPageSummary[]> {
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  return useInfiniteQuery({
    ...cursorPagination,
    ...options,
    ...(debouncedText && { meta: { isPersisted: false }, gcTime: SEARCH_CACHE_TIME_MS }),
    queryKey: [...wikiKeys.lists, debouncedText],
    queryFn: ({ pageParam, signal }) => fetchWikiPages(debouncedText, pageParam, signal),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

/** Fetches nothing while `pageId` is undefined. */
export function useWikiPage(
  pageId: string | undefined,
  options?: PollingOptions,
): UseQueryResult<WikiPage> {
  return useQuery({
    ...options,
    queryKey: wikiKeys.getPageKey(pageId),
    queryFn: pageId === undefined ? skipToken : ({ signal }) => fetchWikiPage(pageId, signal),
  });
}

export function storeSavedPage(queryClient: QueryClient, page: WikiPage): void {
  queryClient.setQueryData(wikiKeys.getPageKey(page.id), page);
  void queryClient.invalidateQueries({ queryKey: wikiKeys.lists });
  void queryClient.invalidateQueries({ queryKey: wikiKeys.getRevisionsKey(page.id) });
}

/** Drops a page from the cache. An open screen refetches it and shows that it is gone. */
export function evictPage(queryClient: QueryClient, pageId: string): void {
  queryClient.setQueriesData<PagedData<WikiPageSummary>>({ queryKey: wikiKeys.lists }, (data) =>
    removePagedRow(data, pageId),
  );
  for (const queryKey of [wikiKeys.getPageKey(pageId), wikiKeys.getRevisionsKey(pageId)]) {
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    void queryClient.invalidateQueries({ queryKey });
  }
}

interface PageSave extends WikiPageText {
  /** Undefined creates a page. */
  base: { pageId: string; revisionNumber: number } | undefined;
}

export function useSaveWikiPage(): UseMutationResult<WikiPage, Error, PageSave> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ base, ...text }) =>
      base
        ? updateWikiPage(base.pageId, { ...text, revisionNumber: base.revisionNumber })
        : createWikiPage(text),
    onSuccess: (page) => storeSavedPage(queryClient, page),
    // After a conflict, the editor needs the revision that won.
    onError(_error, { base }) {
      if (base) {
        void queryClient.invalidateQueries({ queryKey: wikiKeys.getPageKey(base.pageId) });
      }
    },
  });
}

export function useDeleteWikiPage(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation<void, Error, string>({
    mutationFn: deleteWikiPage,
    onSuccess(_data, pageId) {
      onDeleted();
      evictPage(queryClient, pageId);
    },
    onError: useErrorToast(),
  });
}
