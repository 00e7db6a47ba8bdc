import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import { fetchHistory, type HistoryPage, type MessageScope } from '@/services/messages.service';
import { cursorPagination } from '@/utils/pages';

import { type History, messageKeys, shareMessagesById } from './messageCache';

export const HISTORY_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
/** A refetch requests every loaded page, so a long history is not polled. */
const MAX_POLLED_PAGE_COUNT = 4;

/** Events lengthen the first page. A refetch keeps that length, so that no loaded row drops out. */
function getFirstPageSize(history: History | undefined): number {
  const cachedCount = history?.pages[0]?.items.length ?? 0;
  return Math.min(Math.max(cachedCount, HISTORY_PAGE_SIZE), MAX_PAGE_SIZE);
}

function keepFirstPage({ pages, pageParams }: History): History {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/**
 * The messages around the sequence number `around`, or the newest if it is null. The next page is
 * older and the previous page is newer.
 */
export function useMessageHistory(
  { conversationId, parentId }: MessageScope,
  around: number | null,
): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const queryClient = useQueryClient();
  const refetchInterval = useVisibleRefetchInterval();
  const scope = { conversationId, parentId };

  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: messageKeys.history(scope, around),
    queryFn: ({ pageParam: cursor, queryKey }) => {
      const limit = cursor
        ? HISTORY_PAGE_SIZE
        : getFirstPageSize(queryClient.getQueryData(queryKey));
      return fetchHistory(scope, { cursor, around, limit });
    },
    getPreviousPageParam: (page) => page.previousCursor,
    structuralSharing: shareMessagesById,
    refetchInterval: ({ state }) =>
      (state.data?.pages.length ?? 0) <= MAX_POLLED_PAGE_COUNT && refetchInterval,
    ...(around !== null && { gcTime: 0, meta: { isPersisted: false } }),
  });

  // Otherwise the next visit would refetch every page that this one has loaded.
  useEffect(
    () => () => {
      queryClient.setQueriesData<History>(
        {
          queryKey: messageKeys.history({ conversationId, parentId }, null),
          predicate: (cachedQuery) => cachedQuery.getObserversCount() === 0,
        },
        (history) => history && keepFirstPage(history),
      );
    },
    [queryClient, conversationId, parentId],
  );

  return query;
}
