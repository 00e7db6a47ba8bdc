import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import { MemberRow } from '@/components/inbox/MemberRow';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMembers } from '@/hooks/members/useMembers';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Project } from '@/services/projects.service';
import { isInEveryProject } from '@/utils/roles';

import { AddProjectMembersSheet } from './AddProjectMembersSheet';

export function ProjectMemberGroup({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { permissions } = useCurrentUser();
  const isOnline = useIsOnline();
  const { data: members = [] } = useMembers();
  const { addMembers, removeMember } = useProjectActions(project);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  const isProjectMember = (member: Member) => project.memberIds.includes(member.id);

  function openInvitationForm(): void {
    setIsAddSheetOpen(false);
    navigation.navigate('InviteMember');
  }

  async function confirmRemoval({ id, displayName }: Member): Promise<void> {
    const isConfirmed = await confirm({
      title: t('members.removeTitle', { name: displayName }),
      message: t('members.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMember(id);
    }
  }

  return (
    <>
      <RowGroup
        title={t('memberCount', { count: project.memberIds.length })}
        footer={t('members.footer')}
      >
        {project.canManageMembers && (
          <ListRow
            title={t('members.add')}
            leading={<IconTile icon={UserPlus} shape="circle" />}
            onPress={() => setIsAddSheetOpen(true)}
            disabled={!isOnline}
          />
        )}
        {members.filter(isProjectMember).map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            action={
              project.canManageMembers &&
              !isInEveryProject(member.role) && (
                <IconButton
                  icon={UserMinus}
                  color="muted"
                  iconSize="md"
                  label={t('members.remove', { name: member.displayName })}
                  onPress={() => void confirmRemoval(member)}
                  disabled={!isOnline}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <AddProjectMembersSheet
        isOpen={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
        candidates={members.filter((member) => !isProjectMember(member))}
        onAdd={addMembers}
        onInvite={permissions.canManageMembers ? openInvitationForm : undefined}
      />
    </>
  );
}
