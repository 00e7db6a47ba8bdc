import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import { QueryView } from '@/components/common/QueryView';
import { MemberPickerList } from '@/components/inbox/MemberPickerList';
import { NewGroupFields } from '@/components/inbox/NewGroupFields';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useErrorToast } from '@/hooks/common/useErrorToast';
import { useChatCandidates } from '@/hooks/inbox/useChatCandidates';
import { useCreateConversation } from '@/hooks/inbox/useCreateConversation';
import { useNewGroupForm } from '@/hooks/inbox/useNewGroupForm';
import { useMembers } from '@/hooks/members/useMembers';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Conversation } from '@/services/conversations.service';

const CHAT_KINDS = ['direct', 'group'] as const;

function NobodyToMessage(): ReactNode {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const { canManageMembers } = useCurrentUser().permissions;
  const invite = { label: t('newChat.invite'), onPress: () => navigation.navigate('InviteMember') };

  return (
    <EmptyState
      action={canManageMembers ? invite : undefined}
      icon={UserPlus}
      message={t('newChat.emptyMessage')}
      title={t('newChat.emptyTitle')}
    />
  );
}

export function NewChatScreen(): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { canCreateGroups } = useCurrentUser().permissions;
  const showErrorToast = useErrorToast();
  const [kind, setKind] = useState<(typeof CHAT_KINDS)[number]>('direct');
  const membersQuery = useMembers();
  const candidates = useChatCandidates(kind);
  const directChat = useCreateConversation();
  const { form, submitForm, isSubmitting } = useNewGroupForm();
  const { allowLeaving } = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const selectedCount = useWatch({ control: form.control, name: 'memberIds' }).length;

  function openChat({ id }: Conversation): void {
    allowLeaving();
    navigation.replace('Conversation', { conversationId: id });
  }

  function startDirectChat(member: Member): void {
    directChat.mutate(
      { kind: 'direct', memberIds: [member.id] },
      { onSuccess: openChat, onError: showErrorToast },
    );
  }

  const createGroup = {
    label: t('common:actions.create'),
    onPress: () => submitForm(openChat),
    isLoading: isSubmitting,
    disabled: !isOnline,
  };

  return (
    <Screen>
      <ScreenHeader
        backIcon="close"
        onBack={navigation.goBack}
        submit={kind === 'group' ? createGroup : undefined}
        subtitle={
          kind === 'group' && selectedCount > 0
            ? t('info.memberCount', { count: selectedCount + 1 })
            : undefined
        }
        title={t('newChat.title')}
      />
      {canCreateGroups && (
        <SegmentedTabs
          onSelect={setKind}
          selectedKey={kind}
          tabs={CHAT_KINDS.map((key) => ({ key, label: t(`kinds.${key}`) }))}
        />
      )}
      <QueryView query={membersQuery} skeleton={<ListSkeleton />}>
        {() =>
          candidates.length === 0 ? (
            <NobodyToMessage />
          ) : (
            <FormScrollView>
              {kind === 'group' ? (
                <NewGroupFields candidates={candidates} control={form.control} />
              ) : (
                <MemberPickerList
                  disabled={!isOnline || directChat.isPending}
                  members={candidates}
                  onPressMember={startDirectChat}
                />
              )}
            </FormScrollView>
          )
        }
      </QueryView>
    </Screen>
  );
}
