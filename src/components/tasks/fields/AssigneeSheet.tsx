import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { MultiOptionSheet } from '@/components/ui/MultiOptionSheet';
import { useCurrentUser } from '@/contexts/SessionContext';

import { useProjectMemberOptions } from './useProjectMemberOptions';

interface AssigneeSheetProps {
  projectId: string;
  assigneeIds: string[];
  onChange: (assigneeIds: string[]) => void;
  onClose: () => void;
}

/** Reports the selection once, on closing, so that the thread gets one activity entry. */
export function AssigneeSheet({
  projectId,
  assigneeIds,
  onChange,
  onClose,
}: AssigneeSheetProps): ReactNode {
  const { t } = useTranslation('tasks');
  const confirm = useConfirm();
  const { canShareWithClients } = useCurrentUser().permissions;
  const { options, searchPlaceholder } = useProjectMemberOptions(projectId);
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const selectedIds = editedIds ?? assigneeIds;

  const unassignedClients = options
    .map(({ member }) => member)
    .filter(({ id, role }) => role === 'client' && !assigneeIds.includes(id));

  async function handleChange(ids: string[]) {
    const addedClient = unassignedClients.find(
      ({ id }) => ids.includes(id) && !selectedIds.includes(id),
    );
    const isConfirmed =
      !addedClient ||
      (await confirm({
        title: t('assignees.shareTitle', { name: addedClient.displayName }),
        message: t('assignees.shareMessage'),
        confirmLabel: t('assignees.shareConfirm'),
      }));
    if (isConfirmed) {
      setEditedIds(ids);
    }
  }

  function handleClose() {
    onClose();
    if (editedIds) {
      onChange(editedIds);
    }
  }

  return (
    <MultiOptionSheet
      isOpen
      onChange={(ids) => void handleChange(ids)}
      onClose={handleClose}
      options={options.filter(
        ({ member }) => canShareWithClients || !unassignedClients.includes(member),
      )}
      searchPlaceholder={searchPlaceholder}
      selectedValues={selectedIds}
      title={t('fields.assignees')}
    />
  );
}
