import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import {
  type Conversation,
  fetchConversations,
  type InboxFilter,
} from '@/services/conversations.service';
import { cursorPagination, flattenPages } from '@/utils/pages';

import { conversationKeys } from './conversationCache';

/** Events leave the rows unordered; show them through `sortConversations`. */
export function useInbox(filter: InboxFilter): UseInfiniteQueryResult<Conversation[]> {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: conversationKeys.list(filter),
    queryFn: ({ pageParam }) => fetchConversations(filter, pageParam),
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
