import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProjectOptions } from '@/components/projects/useProjectOptions';
import { FormRow } from '@/components/ui/FormRow';
import { MultiOptionSheet } from '@/components/ui/MultiOptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { useErrorMessages } from '@/hooks/common/useErrorMessages';
import type { InvitationValues } from '@/hooks/team/useInvitationForm';
import { isInEveryProject } from '@/utils/roles';

import { RoleSheet } from './RoleSheet';

export function InvitationAccessFields({
  control,
}: {
  control: Control<InvitationValues>;
}): ReactNode {
  const { t } = useTranslation(['team', 'projects', 'common']);
  const { getFieldMessage } = useErrorMessages('team');
  const projectOptions = useProjectOptions();
  const { field: role } = useController({ control, name: 'role' });
  const { field: projectIds, fieldState } = useController({ control, name: 'projectIds' });
  const [openSheet, setOpenSheet] = useState<'role' | 'projects'>();
  const closeSheet = () => setOpenSheet(undefined);

  const projectNames = projectOptions
    .filter(({ value }) => projectIds.value.includes(value))
    .map(({ label }) => label);
  const hasNoProjects = !isInEveryProject(role.value) && projectNames.length === 0;

  return (
    <>
      <RowGroup footer={t(`roleDescriptions.${role.value}`)}>
        <FormRow
          icon={ShieldCheck}
          label={t('role')}
          value={t(`common:roles.${role.value}`)}
          onPress={() => setOpenSheet('role')}
        />
      </RowGroup>
      <RowGroup footer={hasNoProjects ? t('invite.noProjectsHint') : undefined}>
        {isInEveryProject(role.value) ? (
          <FormRow
            icon={FolderKanban}
            label={t('common:tabs.projects')}
            value={t('invite.allProjects')}
          />
        ) : (
          <FormRow
            icon={FolderKanban}
            label={t('common:tabs.projects')}
            value={projectNames.join(', ')}
            placeholder={t('invite.noProjects')}
            error={getFieldMessage(fieldState.error)}
            onPress={() => setOpenSheet('projects')}
          />
        )}
      </RowGroup>
      <RoleSheet
        isOpen={openSheet === 'role'}
        onClose={closeSheet}
        selectedRole={role.value}
        onSelect={role.onChange}
      />
      <MultiOptionSheet
        isOpen={openSheet === 'projects'}
        onClose={closeSheet}
        title={t('common:tabs.projects')}
        options={projectOptions}
        selectedValues={projectIds.value}
        onChange={projectIds.onChange}
        emptyMessage={t('projects:empty.title')}
      />
    </>
  );
}
