import { queryOptions, useQuery } from '@tanstack/react-query';

import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import { fetchUnreadConversationIds } from '@/services/conversations.service';

import { conversationKeys } from './conversationCache';

/** The number of conversations with unread messages, except muted ones. */
export const unreadTotalQuery = queryOptions({
  queryKey: conversationKeys.unreadIds,
  queryFn: fetchUnreadConversationIds,
  select: (conversationIds) => conversationIds.length,
});

export function useUnreadTotal(): number {
  const { data } = useQuery({ ...unreadTotalQuery, refetchInterval: useVisibleRefetchInterval() });
  return data ?? 0;
}
