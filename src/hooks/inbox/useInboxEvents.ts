import { type QueryClient, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from '@/contexts/SessionContext';
import { useSocketEvent } from '@/hooks/common/useSocketEvent';
import { SEARCH_QUERY_KEY } from '@/hooks/search/useSearch';
import type { Message } from '@/services/messages.service';

import {
  conversationKeys,
  findCachedConversation,
  patchConversation,
  receiveConversation,
  refetchConversation,
  removeConversation,
  repeatPendingFetches,
} from './conversationCache';

function applyNewMessage(queryClient: QueryClient, message: Message, userId: string): void {
  const { conversationId, sequenceNumber } = message;
  const cached = findCachedConversation(queryClient, conversationId);
  if (!cached || sequenceNumber > cached.lastSequenceNumber + 1) {
    refetchConversation(queryClient, conversationId);
  } else if (sequenceNumber > cached.lastSequenceNumber) {
    const isUnread = cached.isMember && message.authorId !== userId && !message.activity;
    patchConversation(queryClient, conversationId, {
      lastMessage: message,
      lastMessageAt: message.createdAt,
      lastSequenceNumber: sequenceNumber,
      unreadCount: cached.unreadCount + (isUnread ? 1 : 0),
    });
  }
}

function applyChangedMessage(queryClient: QueryClient, message: Message): void {
  const { conversationId } = message;
  const preview = findCachedConversation(queryClient, conversationId)?.lastMessage;
  if (message.deletedAt) {
    // Only the server knows whether the message was still part of the unread count.
    refetchConversation(queryClient, conversationId);
  } else if (
    preview?.id === message.id &&
    Date.parse(message.updatedAt) >= Date.parse(preview.updatedAt)
  ) {
    patchConversation(queryClient, conversationId, { lastMessage: message });
  }
}

/** Applies events to the Inbox, its badge and open conversations. Mounted once while signed in. */
export function useInboxEvents(): void {
  const queryClient = useQueryClient();
  const user = useCurrentUser();

  function refetchSearchResults(): void {
    void queryClient.invalidateQueries({ queryKey: SEARCH_QUERY_KEY });
  }

  function dropConversation(conversationId: string): void {
    repeatPendingFetches(queryClient);
    removeConversation(queryClient, conversationId);
    refetchSearchResults();
  }

  function refetchConversations(): void {
    void queryClient.invalidateQueries({ queryKey: conversationKeys.all });
  }

  useSocketEvent('conversation.updated', (conversation) => {
    repeatPendingFetches(queryClient);
    receiveConversation(queryClient, conversation);
  });
  useSocketEvent('message.created', (message) => {
    repeatPendingFetches(queryClient);
    applyNewMessage(queryClient, message, user.id);
  });
  useSocketEvent('message.updated', (message) => {
    repeatPendingFetches(queryClient);
    applyChangedMessage(queryClient, message);
    if (message.deletedAt || message.editedAt) {
      refetchSearchResults();
    }
  });
  useSocketEvent('task.updated', ({ conversationId, displayTitle, status }) =>
    patchConversation(queryClient, conversationId, { title: displayTitle, taskStatus: status }),
  );
  useSocketEvent('conversation.removed', ({ id }) => dropConversation(id));
  useSocketEvent('task.removed', ({ conversationId }) => dropConversation(conversationId));
  // These are rare, and can change the title of several rows.
  useSocketEvent('project.updated', refetchConversations);
  useSocketEvent('member.updated', refetchConversations);
}
