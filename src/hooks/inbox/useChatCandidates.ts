import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMembers } from '@/hooks/members/useMembers';

/** The other members whom the user may put in a chat of this kind. */
export function useChatCandidates(kind: 'direct' | 'group'): Member[] {
  const { id: userId, role, permissions } = useCurrentUser();
  const members = useMembers().data ?? [];
  const includesClients = kind === 'group' ? permissions.canShareWithClients : role !== 'client';

  return members.filter(
    (member) => member.id !== userId && (includesClients || member.role !== 'client'),
  );
}

/** Returns a function that says what a group shares, if `memberIds` holds a client. */
export function useConfirmClientAccess(): (memberIds: string[]) => Promise<boolean> {
  const { t } = useTranslation('inbox');
  const confirm = useConfirm();
  const members = useMembers().data ?? [];

  return async (memberIds) => {
    const clients = members.filter(({ id, role }) => role === 'client' && memberIds.includes(id));
    if (clients.length === 0) {
      return true;
    }
    const names = clients.map(({ displayName }) => displayName).join(', ');
    return confirm({
      title: t('clientAccess.title'),
      message: t('clientAccess.message', { names }),
      confirmLabel: t('clientAccess.confirm'),
    });
  };
}
