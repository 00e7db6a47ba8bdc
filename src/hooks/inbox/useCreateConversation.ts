import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import {
  type Conversation,
  type ConversationCreate,
  createConversation,
} from '@/services/conversations.service';

import { receiveConversation } from './conversationCache';

/** For a pair that already has a direct chat, the result is that chat. */
export function useCreateConversation(): UseMutationResult<
  Conversation,
  Error,
  ConversationCreate
> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: createConversation,
    onSuccess: (conversation) => receiveConversation(queryClient, conversation),
  });
}
