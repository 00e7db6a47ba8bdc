import { useEffect } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Message, MessageScope } from '@/services/messages.service';

import { useMessage } from './useMessage';

interface TargetMessage {
  target: Message | undefined;
  isLoading: boolean;
}

/**
 * Loads the message that a route's `messageId` names. For a reply, the conversation's route moves
 * to the parent, and the reply thread opens above it.
 */
export function useTargetMessage(
  scope: MessageScope,
  messageId: string | undefined,
): TargetMessage {
  const { conversationId } = scope;
  const navigation = useAppNavigation();
  const { data, isLoading } = useMessage(conversationId, messageId);
  const message = data?.conversationId === conversationId ? data : undefined;
  const parentId = scope.parentId ? null : message?.parentId;

  useEffect(() => {
    if (parentId) {
      navigation.setParams({ messageId: parentId });
      navigation.navigate('ReplyThread', { conversationId, parentId, messageId });
    }
  }, [navigation, conversationId, parentId, messageId]);

  return { target: message, isLoading: isLoading || !!parentId };
}
