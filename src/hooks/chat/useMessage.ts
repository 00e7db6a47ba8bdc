import {
  skipToken,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useCurrentUser } from '@/contexts/SessionContext';
import { useOptimisticMutation } from '@/hooks/common/useOptimisticMutation';
import {
  deleteMessage,
  editMessage,
  fetchMessage,
  type Message,
  setReaction,
} from '@/services/messages.service';
import { applyReaction, hasReacted } from '@/utils/chat/reactions';
import { playHaptic } from '@/utils/playHaptic';

import {
  findListedMessage,
  messageKeys,
  patchMessage,
  receiveUpdatedMessage,
} from './messageCache';

/** Starts from a loaded list, so that a reply thread opens at once, and also offline. */
export function useMessage(
  conversationId: string,
  messageId: string | null | undefined,
): UseQueryResult<Message> {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: messageKeys.detail(conversationId, messageId),
    queryFn: messageId ? () => fetchMessage(messageId) : skipToken,
    initialData: () => findListedMessage(queryClient, conversationId, messageId),
  });
}

function useMessageMutation<Variables extends { message: Message }>(
  mutationFn: (variables: Variables) => Promise<Message>,
  getChanges: (cached: Message, variables: Variables) => Partial<Message>,
): UseMutationResult<Message, Error, Variables> {
  const queryClient = useQueryClient();

  return useOptimisticMutation<Message, Variables>({
    mutationFn,
    getQueryKeys: ({ message }) => [
      messageKeys.scope(message),
      messageKeys.detail(message.conversationId, message.id),
    ],
    updateCache: (variables) =>
      patchMessage(queryClient, variables.message, (cached) => ({
        ...cached,
        ...getChanges(cached, variables),
      })),
    onSuccess: (message) => receiveUpdatedMessage(queryClient, message),
  });
}

interface MessageEdit {
  message: Message;
  text: string;
}

export function useEditMessage(): UseMutationResult<Message, Error, MessageEdit> {
  return useMessageMutation<MessageEdit>(
    ({ message, text }) => editMessage(message.id, text),
    (_cached, { text }) => ({
      originalText: text,
      displayText: text,
      editedAt: new Date().toISOString(),
    }),
  );
}

export function useDeleteMessage(): UseMutationResult<Message, Error, { message: Message }> {
  return useMessageMutation(
    ({ message }) => deleteMessage(message.id),
    () => ({ deletedAt: new Date().toISOString(), reactions: [] }),
  );
}

export function useToggleReaction(): (message: Message, emoji: string) => void {
  const userId = useCurrentUser().id;
  const { mutate } = useMessageMutation<{ message: Message; emoji: string; isAdded: boolean }>(
    ({ message, emoji, isAdded }) => setReaction(message.id, emoji, isAdded),
    (cached, { emoji, isAdded }) => ({
      reactions: applyReaction(cached.reactions, { emoji, userId, isAdded }),
    }),
  );

  return (message, emoji) => {
    playHaptic('selection');
    mutate({ message, emoji, isAdded: !hasReacted(message.reactions, emoji, userId) });
  };
}
