import type { Member } from '@/api/types';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMember } from '@/hooks/members/useMembers';
import type { Conversation } from '@/services/conversations.service';

/** The other member of a direct chat. Undefined for any other kind of conversation. */
export function useDirectChatPartner({ kind, memberIds }: Conversation): Member | undefined {
  const userId = useCurrentUser().id;
  return useMember(kind === 'direct' ? memberIds.find((id) => id !== userId) : undefined);
}
