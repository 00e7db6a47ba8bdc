import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import {
  type Conversation,
  fetchConversations,
  type InboxFilter,
} from '@/services/conversations.service';
import { cursorPagination, flattenPages } from '@/utils/pages';

import {
  conversationKeys,
  filterCachedInbox,
  updateClosedConversations,
} from './conversationCache';

/** Events leave the rows unordered; show them through `sortConversations`. */
export function useInbox(filter: InboxFilter): UseInfiniteQueryResult<Conversation[]> {
  const queryClient = useQueryClient();

  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: conversationKeys.list(filter),
    async queryFn({ pageParam }) {
      const page = await fetchConversations(filter, pageParam);
      updateClosedConversations(queryClient, page.items);
      return page;
    },
    // A filter then shows its rows at once, and also offline.
    placeholderData: () => filterCachedInbox(queryClient, filter),
    select: flattenPages,
    refetchInterval: useVisibleRefetchInterval(),
  });
}

/** Pinned conversations first, then by last activity. */
export function sortConversations(conversations: Conversation[]): Conversation[] {
  return [...conversations].sort(
    (first, second) =>
      Number(second.isPinned) - Number(first.isPinned) ||
      Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt),
  );
}
