import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { FormRow } from '@/components/ui/FormRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useLeaveGroup } from '@/hooks/inbox/useGroupChanges';
import type { Conversation } from '@/services/conversations.service';

export function LeaveGroupRow({ group }: { group: Conversation }): ReactNode {
  const { t } = useTranslation('inbox');
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const leaveGroup = useLeaveGroup(group.id);

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('info.leaveTitle', { name: group.title }),
      message: t('info.leaveMessage'),
      confirmLabel: t('info.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      leaveGroup.mutate();
    }
  }

  return (
    <RowGroup>
      <FormRow
        disabled={!isOnline || leaveGroup.isPending}
        icon={LogOut}
        isDestructive
        label={t('info.leave')}
        onPress={() => void confirmLeaving()}
      />
    </RowGroup>
  );
}
