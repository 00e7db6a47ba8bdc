import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useErrorToast } from '@/hooks/common/useErrorToast';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Conversation } from '@/services/conversations.service';

import { useCreateConversation } from './useCreateConversation';

/** `mutate(memberId)` opens the direct chat with that member, creating it if there is none. */
export function useOpenDirectChat(): UseMutationResult<Conversation, Error, string> {
  const navigation = useAppNavigation();
  const { mutateAsync } = useCreateConversation();

  return useMutation<Conversation, Error, string>({
    mutationFn: (memberId) => mutateAsync({ kind: 'direct', memberIds: [memberId] }),
    onSuccess: ({ id }) => navigation.navigate('Conversation', { conversationId: id }),
    onError: useErrorToast(),
  });
}
