import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { PersonRow } from '@/components/ui/PersonRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useOpenDirectChat } from '@/hooks/inbox/useOpenDirectChat';
import { useAvatarPerson } from '@/hooks/members/useAvatarPerson';
import { useMemberActions } from '@/hooks/team/useMemberActions';

import { RoleSheet } from './RoleSheet';

interface MemberGroupProps {
  title: string;
  members: Member[];
}

export function MemberGroup({ title, members }: MemberGroupProps): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const toAvatarPerson = useAvatarPerson();
  const directChat = useOpenDirectChat();
  const { changeRole, removeMember } = useMemberActions();
  const [openSheet, setOpenSheet] = useState<{ kind: 'actions' | 'role'; memberId: string }>();
  const selectedMember = members.find(({ id }) => id === openSheet?.memberId);
  const closeSheet = () => setOpenSheet(undefined);

  function getActions(member: Member): SheetAction[] {
    const isOtherPerson = member.id !== user.id;
    const { canManageMembers } = user.permissions;
    const actions = [
      isOtherPerson && {
        label: t('member.sendMessage'),
        icon: MessageCircle,
        onPress: () => directChat.mutate(member.id),
      },
      canManageMembers && {
        label: t('member.changeRole'),
        icon: ShieldCheck,
        onPress: () => setOpenSheet({ kind: 'role', memberId: member.id }),
      },
      canManageMembers &&
        isOtherPerson && {
          label: t('member.remove'),
          icon: UserMinus,
          onPress: () => void removeMember(member),
          isDestructive: true,
        },
    ];
    return actions.flatMap((action) => (action ? { ...action, disabled: !isOnline } : []));
  }

  function renderMember(member: Member): ReactNode {
    const name =
      member.id === user.id ? t('member.you', { name: member.displayName }) : member.displayName;
    const hasActions = getActions(member).length > 0;
    const openActions = () => setOpenSheet({ kind: 'actions', memberId: member.id });
    return (
      <PersonRow
        key={member.id}
        person={toAvatarPerson(member)}
        title={name}
        subtitle={member.email ?? undefined}
        subtitleLineCount={1}
        label={`${name}, ${t(`common:roles.${member.role}`)}`}
        hasChevron={hasActions}
        onPress={hasActions ? openActions : undefined}
      />
    );
  }

  return (
    <>
      {members.length > 0 && <RowGroup title={title}>{members.map(renderMember)}</RowGroup>}
      <ActionSheet
        isOpen={!!selectedMember && openSheet?.kind === 'actions'}
        onClose={closeSheet}
        title={selectedMember?.displayName}
        actions={selectedMember ? getActions(selectedMember) : []}
      />
      <RoleSheet
        isOpen={!!selectedMember && openSheet?.kind === 'role'}
        onClose={closeSheet}
        selectedRole={selectedMember?.role}
        onSelect={(role) => selectedMember && void changeRole(selectedMember, role)}
      />
    </>
  );
}
