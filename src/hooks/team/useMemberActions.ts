import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Member, Role } from '@/api/types';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { useOptimisticMutation } from '@/hooks/common/useOptimisticMutation';
import { memberDirectoryQuery } from '@/hooks/members/useMembers';
import * as teamService from '@/services/team.service';
import { upsertRow } from '@/utils/pages';

/** Each action first says what it changes and asks for confirmation. */
interface MemberActions {
  changeRole: (member: Member, role: Role) => Promise<void>;
  removeMember: (member: Member) => Promise<void>;
}

export function useMemberActions(): MemberActions {
  const { t } = useTranslation(['team', 'common']);
  const queryClient = useQueryClient();
  const confirm = useConfirm();

  function storeMember(member: Member): void {
    queryClient.setQueryData(
      memberDirectoryQuery.queryKey,
      (members) => members && upsertRow(members, member),
    );
  }

  const cacheOptions = {
    getQueryKeys: () => [memberDirectoryQuery.queryKey],
    updateCache: storeMember,
  };
  const roleChange = useOptimisticMutation({
    ...cacheOptions,
    mutationFn: ({ id, role }: Member) => teamService.changeMemberRole(id, role),
  });
  const removal = useOptimisticMutation({
    ...cacheOptions,
    mutationFn: ({ id }: Member) => teamService.removeMember(id),
  });

  return {
    async changeRole(member, role) {
      if (role === member.role) {
        return;
      }
      const isConfirmed = await confirm({
        title: t('roleChange.title', { role: t(`common:roles.${role}`) }),
        message: t(`roleChange.${role}`, { name: member.displayName }),
        confirmLabel: t('member.changeRole'),
      });
      if (isConfirmed) {
        roleChange.mutate({ ...member, role });
      }
    },
    async removeMember(member) {
      const isConfirmed = await confirm({
        title: t('member.removeTitle', { name: member.displayName }),
        message: t('member.removeMessage'),
        confirmLabel: t('common:actions.remove'),
        isDestructive: true,
      });
      if (isConfirmed) {
        removal.mutate({ ...member, isActive: false });
      }
    },
  };
}
