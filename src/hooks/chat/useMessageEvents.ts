import { useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from '@/contexts/SessionContext';
import { useSocketEvent } from '@/hooks/common/useSocketEvent';
import type { Mention, Message } from '@/services/messages.service';
import { EMPTY_DRAFT } from '@/utils/chat/draft';
import { flattenPages, type PagedData } from '@/utils/pages';

import {
  isOlderThan,
  messageKeys,
  patchMessage,
  receiveNewMessage,
  receiveUpdatedMessage,
} from './messageCache';
import { removeOutboxEntries } from './outbox';
import { saveDraft } from './useDraft';
import { useOutboxDelivery } from './useOutboxDelivery';

/** Applies message events to the cache and sends the outbox. Mounted once while signed in. */
export function useMessageEvents(): void {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  useOutboxDelivery();

  function getCachedMentions() {
    return flattenPages(queryClient.getQueryData<PagedData<Mention>>(messageKeys.mentions));
  }

  function refetchMentions() {
    void queryClient.invalidateQueries({ queryKey: messageKeys.mentions });
  }

  function refetchMentionsIfAffected(message: Message) {
    if (
      message.mentions.includes(userId) ||
      getCachedMentions().some(({ id }) => id === message.id)
    ) {
      refetchMentions();
    }
  }

  function evictConversation(conversationId: string) {
    queryClient.removeQueries({ queryKey: messageKeys.conversation(conversationId) });
    queryClient.setQueryData<PagedData<Mention>>(
      messageKeys.mentions,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            items: page.items.filter((mention) => mention.conversationId !== conversationId),
          })),
        },
    );
    removeOutboxEntries((message) => message.conversationId === conversationId);
    saveDraft(conversationId, EMPTY_DRAFT);
  }

  useSocketEvent('message.created', (message) => {
    receiveNewMessage(queryClient, message);
    removeOutboxEntries(({ id }) => id === message.id);
    refetchMentionsIfAffected(message);
  });

  useSocketEvent('message.updated', (message) => {
    receiveUpdatedMessage(queryClient, message);
    refetchMentionsIfAffected(message);
  });

  useSocketEvent('reaction.changed', (change) => {
    const { messageId: id, conversationId, parentId, reactions, updatedAt } = change;
    patchMessage(queryClient, { id, conversationId, parentId }, (cached) =>
      isOlderThan(change, cached) ? cached : { ...cached, reactions, updatedAt },
    );
  });

  useSocketEvent('conversation.updated', ({ id, lastReadSequenceNumber }) => {
    const hasReadMention = getCachedMentions().some(
      (mention) =>
        mention.conversationId === id &&
        mention.isUnread &&
        mention.sequenceNumber <= lastReadSequenceNumber,
    );
    if (hasReadMention) {
      refetchMentions();
    }
  });

  useSocketEvent('conversation.removed', ({ id }) => evictConversation(id));
  useSocketEvent('task.removed', ({ conversationId }) => evictConversation(conversationId));
}
