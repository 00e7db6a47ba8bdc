import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from '@/contexts/SessionContext';
import { useErrorToast } from '@/hooks/common/useErrorToast';
import { useOptimisticMutation } from '@/hooks/common/useOptimisticMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  addGroupMembers,
  type Conversation,
  removeGroupMember,
  renameGroup,
} from '@/services/conversations.service';

import {
  conversationKeys,
  patchConversation,
  receiveConversation,
  removeConversation,
} from './conversationCache';

export function useRenameGroup(groupId: string): UseMutationResult<Conversation, Error, string> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (name: string) => renameGroup(groupId, name),
    onSuccess: (group) => receiveConversation(queryClient, group),
  });
}

export function useAddGroupMembers(
  groupId: string,
): UseMutationResult<Conversation, Error, string[]> {
  const queryClient = useQueryClient();

  return useMutation<Conversation, Error, string[]>({
    mutationFn: (memberIds) => addGroupMembers(groupId, memberIds),
    onSuccess: (group) => receiveConversation(queryClient, group),
    onError: useErrorToast(),
  });
}

export function useRemoveGroupMember(group: Conversation): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();

  return useOptimisticMutation({
    mutationFn: (memberId: string) => removeGroupMember(group.id, memberId),
    getQueryKeys: () => [conversationKeys.all],
    updateCache: (memberId) =>
      patchConversation(queryClient, group.id, {
        memberIds: group.memberIds.filter((id) => id !== memberId),
      }),
  });
}

/** Leaves the group and closes its screens. */
export function useLeaveGroup(groupId: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const user = useCurrentUser();

  return useMutation<void, Error, void>({
    mutationFn: () => removeGroupMember(groupId, user.id),
    onSuccess() {
      navigation.popTo('Tabs');
      removeConversation(queryClient, groupId);
    },
    onError: useErrorToast(),
  });
}
