import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/common/QueryView';
import { ChatPattern } from '@/components/ui/ChatPattern';
import { KeyboardInsetView } from '@/components/ui/KeyboardInsetView';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { messageKeys } from '@/hooks/chat/messageCache';
import { useMessage } from '@/hooks/chat/useMessage';
import { useTargetMessage } from '@/hooks/chat/useTargetMessage';
import { useRoom } from '@/hooks/common/useRoom';
import { useConversation } from '@/hooks/inbox/useConversation';
import { useNotificationSuppression } from '@/hooks/notifications/useNotificationSuppression';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Message } from '@/services/messages.service';

import { ConversationContent } from './ConversationContent';
import { useStyles } from './ConversationView.styles';
import { TimelineSkeleton } from './TimelineSkeleton';

interface ConversationViewProps {
  conversationId: string;
  /** Shows this message's reply thread instead of the conversation. */
  parentId?: string;
  /** The route's `messageId` parameter: the message to scroll to and highlight. */
  messageId?: string;
}

/** The messages and the composer. It applies the bottom inset and avoids the keyboard itself. */
export function ConversationView({
  conversationId,
  parentId,
  messageId,
}: ConversationViewProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const conversationQuery = useConversation(conversationId);
  const parentQuery = useMessage(conversationId, parentId);
  const { target, isLoading } = useTargetMessage(
    { conversationId, parentId: parentId ?? null },
    messageId,
  );

  useNotificationSuppression(conversationId);
  useRoom('conversation', conversationId, () => {
    // A member has received the events all along, in the user's room.
    if (!conversationQuery.data?.isMember) {
      void queryClient.invalidateQueries({ queryKey: messageKeys.conversation(conversationId) });
    }
  });

  const placeholders = {
    skeleton: <TimelineSkeleton />,
    unavailable: <UnavailableState onBack={navigation.goBack} />,
  };

  function renderContent(parent?: Message) {
    return (
      <QueryView query={conversationQuery} {...placeholders}>
        {(conversation) => (
          <ConversationContent
            conversation={conversation}
            isTargetLoading={isLoading}
            parent={parent}
            target={target}
          />
        )}
      </QueryView>
    );
  }

  return (
    <View style={styles.container}>
      <ChatPattern />
      <KeyboardInsetView>
        {parentId ? (
          <QueryView query={parentQuery} {...placeholders}>
            {renderContent}
          </QueryView>
        ) : (
          renderContent()
        )}
      </KeyboardInsetView>
    </View>
  );
}
