import { useAppNavigation } from '@/navigation/useAppNavigation';

interface ConversationTarget {
  conversationId: string;
  taskId?: string | null;
  /** The message to scroll to and highlight. */
  messageId?: string;
}

/** A task's conversation opens as the Thread tab of its task. */
export function useOpenConversation(): (target: ConversationTarget) => void {
  const navigation = useAppNavigation();

  return ({ conversationId, taskId, messageId }) => {
    if (taskId) {
      navigation.navigate('TaskDetail', { taskId, tab: 'thread', messageId });
    } else {
      navigation.navigate('Conversation', { conversationId, messageId });
    }
  };
}
