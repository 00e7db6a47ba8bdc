import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useChatCandidates } from '@/hooks/inbox/useChatCandidates';
import { useRemoveGroupMember } from '@/hooks/inbox/useGroupChanges';
import { useOpenDirectChat } from '@/hooks/inbox/useOpenDirectChat';
import { useMembers } from '@/hooks/members/useMembers';
import type { Conversation } from '@/services/conversations.service';

import { AddGroupMembersSheet } from './AddGroupMembersSheet';
import { MemberRow } from './MemberRow';

interface MemberMenuProps {
  conversation: Conversation;
  member: Member;
  onClose: () => void;
}

function MemberMenu({ conversation, member, onClose }: MemberMenuProps): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const openDirectChat = useOpenDirectChat();
  const removeMember = useRemoveGroupMember(conversation);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('info.removeTitle', { name: member.displayName }),
      message: t('info.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMember.mutate(member.id);
    }
  }

  const messageAction: SheetAction = {
    label: t('info.sendMessage'),
    icon: MessageCircle,
    onPress: () => openDirectChat.mutate(member.id),
    disabled: !isOnline,
  };
  const removeAction: SheetAction = {
    label: t('info.removeMember'),
    icon: UserMinus,
    onPress: () => void confirmRemoval(),
    isDestructive: true,
    disabled: !isOnline,
  };
  const actions = conversation.canManage ? [messageAction, removeAction] : [messageAction];

  return <ActionSheet actions={actions} isOpen onClose={onClose} title={member.displayName} />;
}

export function ConversationMembers({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('inbox');
  const isOnline = useIsOnline();
  const [menuMember, setMenuMember] = useState<Member | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  const { kind, memberIds, canManage } = conversation;
  const members = (useMembers().data ?? []).filter(({ id }) => memberIds.includes(id));
  const contactIds = useChatCandidates('direct').map(({ id }) => id);
  const candidates = useChatCandidates('group').filter(({ id }) => !memberIds.includes(id));

  if (members.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup
        title={t(kind === 'task' ? 'info.followerCount' : 'info.memberCount', {
          count: members.length,
        })}
      >
        {canManage && candidates.length > 0 && (
          <ListRow
            disabled={!isOnline}
            leading={<IconTile icon={UserPlus} shape="circle" />}
            onPress={() => setIsAdding(true)}
            title={t('info.addPeople')}
          />
        )}
        {members.map((member) => (
          <MemberRow
            hasChevron={contactIds.includes(member.id)}
            key={member.id}
            member={member}
            onPress={contactIds.includes(member.id) ? () => setMenuMember(member) : undefined}
          />
        ))}
      </RowGroup>
      {menuMember && (
        <MemberMenu
          conversation={conversation}
          member={menuMember}
          onClose={() => setMenuMember(null)}
        />
      )}
      {isAdding && (
        <AddGroupMembersSheet
          candidates={candidates}
          groupId={conversation.id}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
