import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useOptimisticMutation } from '@/hooks/common/useOptimisticMutation';
import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import {
  type Conversation,
  type ConversationSettings,
  fetchConversation,
  updateConversationSettings,
  updateReadState,
} from '@/services/conversations.service';
import { logFailure } from '@/utils/logFailure';

import {
  conversationKeys,
  findCachedConversation,
  findListedConversation,
  patchConversation,
  receiveConversation,
} from './conversationCache';

/** Starts from the Inbox row, so that a conversation opens at once, and also offline. */
export function useConversation(conversationId: string | undefined): UseQueryResult<Conversation> {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: conversationKeys.detail(conversationId),
    queryFn: conversationId ? () => fetchConversation(conversationId) : skipToken,
    initialData: () => findListedConversation(queryClient, conversationId),
    refetchInterval: useVisibleRefetchInterval(),
  });
}

/** Returns a function that moves the read position forward. It ignores a position already read. */
export function useMarkRead(conversationId: string): (sequenceNumber: number) => void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (sequenceNumber: number) => updateReadState(conversationId, sequenceNumber),
    onSuccess: (conversation) => receiveConversation(queryClient, conversation),
    onError: logFailure('Saving the read position'),
  });

  return (sequenceNumber) => {
    const cached = findCachedConversation(queryClient, conversationId);
    if (!cached || (cached.isMember && sequenceNumber > cached.lastReadSequenceNumber)) {
      mutate(sequenceNumber);
    }
  };
}

interface SettingsChange {
  conversationId: string;
  settings: ConversationSettings;
}

export function useConversationSettings(): UseMutationResult<Conversation, Error, SettingsChange> {
  const queryClient = useQueryClient();

  return useOptimisticMutation({
    mutationFn: ({ conversationId, settings }: SettingsChange) =>
      updateConversationSettings(conversationId, settings),
    getQueryKeys: () => [conversationKeys.all],
    updateCache: ({ conversationId, settings }) =>
      patchConversation(queryClient, conversationId, settings),
    onSuccess: (conversation) => receiveConversation(queryClient, conversation),
  });
}
