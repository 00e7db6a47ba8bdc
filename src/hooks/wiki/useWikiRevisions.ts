import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useErrorToast } from '@/hooks/common/useErrorToast';
import {
  fetchWikiRevision,
  fetchWikiRevisions,
  restoreWikiRevision,
  type WikiPage,
  type WikiRevision,
  type WikiRevisionSummary,
} from '@/services/wiki.service';
import { cursorPagination } from '@/utils/pages';

import { storeSavedPage, wikiKeys } from './useWikiPages';

export function useWikiRevisionList(pageId: string): UseInfiniteQueryResult<WikiRevisionSummary[]> {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...wikiKeys.getRevisionsKey(pageId), 'list'],
    queryFn: ({ pageParam, signal }) => fetchWikiRevisions(pageId, pageParam, signal),
    select: (data) => data.pages.flatMap((page) => page.items),
  });
}

export function useWikiRevision(
  pageId: string,
  revisionNumber: number,
): UseQueryResult<WikiRevision> {
  return useQuery({
    queryKey: [...wikiKeys.getRevisionsKey(pageId), revisionNumber],
    queryFn: ({ signal }) => fetchWikiRevision(pageId, revisionNumber, signal),
    meta: { isPersisted: false },
  });
}

export function useRestoreWikiRevision(
  revisionNumber: number,
): UseMutationResult<WikiPage, Error, WikiPage> {
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: (page) => restoreWikiRevision(page, revisionNumber),
    onSuccess: (page) => storeSavedPage(queryClient, page),
    onError(error, page) {
      showError(error);
      void queryClient.invalidateQueries({ queryKey: wikiKeys.getPageKey(page.id) });
    },
  });
}
