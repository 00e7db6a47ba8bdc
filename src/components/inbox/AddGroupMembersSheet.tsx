import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useConfirmClientAccess } from '@/hooks/inbox/useChatCandidates';
import { useAddGroupMembers } from '@/hooks/inbox/useGroupChanges';
import { toggleValue } from '@/utils/toggleValue';

import { MemberPickerList } from './MemberPickerList';

interface AddGroupMembersSheetProps {
  groupId: string;
  candidates: Member[];
  onClose: () => void;
}

export function AddGroupMembersSheet({
  groupId,
  candidates,
  onClose,
}: AddGroupMembersSheetProps): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const isOnline = useIsOnline();
  const confirmClientAccess = useConfirmClientAccess();
  const mutation = useAddGroupMembers(groupId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  async function addMembers(): Promise<void> {
    if (await confirmClientAccess(selectedIds)) {
      mutation.mutate(selectedIds, { onSuccess: onClose });
    }
  }

  return (
    <Sheet
      footer={
        <Button
          disabled={!isOnline || selectedIds.length === 0}
          isLoading={mutation.isPending}
          label={t('common:actions.add')}
          onPress={() => void addMembers()}
        />
      }
      isOpen
      onClose={onClose}
      title={t('info.addPeople')}
    >
      <MemberPickerList
        members={candidates}
        onPressMember={({ id }) => setSelectedIds((ids) => toggleValue(ids, id))}
        selectedIds={selectedIds}
      />
    </Sheet>
  );
}
