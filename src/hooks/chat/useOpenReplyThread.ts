import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Message } from '@/services/messages.service';

export function useOpenReplyThread(): (parent: Pick<Message, 'conversationId' | 'id'>) => void {
  const navigation = useAppNavigation();
  return ({ conversationId, id }) =>
    navigation.navigate('ReplyThread', { conversationId, parentId: id });
}
