import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import { MemberPickerList } from '@/components/inbox/MemberPickerList';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { toggleValue } from '@/utils/toggleValue';

interface AddProjectMembersSheetProps {
  isOpen: boolean;
  onClose: () => void;
  candidates: Member[];
  onAdd: (userIds: string[]) => void;
  /** Set for a user who may invite people to the workspace. */
  onInvite?: () => void;
}

export function AddProjectMembersSheet({
  isOpen,
  onClose,
  candidates,
  onAdd,
  onInvite,
}: AddProjectMembersSheetProps): ReactNode {
  const { t } = useTranslation(['projects', 'team']);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const hasCandidates = candidates.length > 0;

  function closeSheet(): void {
    setSelectedIds([]);
    onClose();
  }

  function addSelectedMembers(): void {
    onAdd(selectedIds);
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('members.add')}
      footer={
        hasCandidates ? (
          <Button
            label={t('members.addSelected')}
            onPress={addSelectedMembers}
            disabled={selectedIds.length === 0}
          />
        ) : (
          onInvite && <Button label={t('team:invite.title')} onPress={onInvite} />
        )
      }
    >
      {hasCandidates ? (
        <MemberPickerList
          members={candidates}
          selectedIds={selectedIds}
          onPressMember={({ id }) => setSelectedIds(toggleValue(selectedIds, id))}
        />
      ) : (
        <Notice message={t('members.noCandidates')} />
      )}
    </Sheet>
  );
}
