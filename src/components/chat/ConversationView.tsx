import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryView } from '@/components/common/QueryView';
import { ChatPattern } from '@/components/ui/ChatPattern';
import { messageKeys } from '@/hooks/chat/messageCache';
import { useMessage } from '@/hooks/chat/useMessage';
import { useTargetMessage } from '@/hooks/chat/useTargetMessage';
import { useRoom } from '@/hooks/common/useRoom';
import { useConversation } from '@/hooks/inbox/useConversation';
import { useNotificationSuppression } from '@/hooks/notifications/useNotificationSuppression';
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
  const insets = useSafeAreaInsets();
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

  function renderContent(parent?: Message) {
    return (
      <QueryView query={conversationQuery} skeleton={<TimelineSkeleton />}>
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
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <View style={[styles.container, { paddingBottom: insets.bottom }]}>
          {parentId ? (
            <QueryView query={parentQuery} skeleton={<TimelineSkeleton />}>
              {renderContent}
            </QueryView>
          ) : (
            renderContent()
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
