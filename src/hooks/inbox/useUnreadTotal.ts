import { useQuery } from '@tanstack/react-query';

import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import { fetchUnreadConversationIds } from '@/services/conversations.service';

import { conversationKeys } from './conversationCache';

/** The number on the Inbox tab's badge: conversations with unread messages, except muted ones. */
export function useUnreadTotal(): number {
  const { data } = useQuery({
    queryKey: conversationKeys.unreadIds,
    queryFn: fetchUnreadConversationIds,
    select: (conversationIds) => conversationIds.length,
    refetchInterval: useVisibleRefetchInterval(),
  });
  return data ?? 0;
}
