import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationView } from '@/components/chat/ConversationView';
import { ConversationPicture } from '@/components/inbox/ConversationPicture';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useConversation } from '@/hooks/inbox/useConversation';
import { useDirectChatPartner } from '@/hooks/inbox/useDirectChatPartner';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Conversation } from '@/services/conversations.service';

function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { id: conversationId, kind, taskId, memberIds } = conversation;
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const partner = useDirectChatPartner(conversation);

  function getSubtitle(): string | undefined {
    if (kind === 'direct') {
      return (
        partner && t(partner.isActive ? `common:roles.${partner.role}` : 'common:unknownMember')
      );
    }
    return taskId
      ? (conversation.projectName ?? undefined)
      : t('header.members', { count: memberIds.length });
  }

  function openDetails() {
    if (taskId) {
      navigation.navigate('TaskDetail', { taskId, tab: 'details' });
    } else {
      navigation.navigate('ConversationInfo', { conversationId });
    }
  }

  return (
    <ScreenHeader
      actions={
        <IconButton
          color="secondary"
          icon={taskId ? ClipboardList : Info}
          label={t(taskId ? 'header.openTask' : 'header.info')}
          onPress={openDetails}
        />
      }
      hasDivider
      leading={<ConversationPicture conversation={conversation} size="md" />}
      onBack={navigation.goBack}
      onTitlePress={openDetails}
      subtitle={getSubtitle()}
      title={conversation.title}
    />
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { conversationId, messageId } = route.params;
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { data: conversation } = useConversation(conversationId);

  return (
    <Screen hasBottomInset={false}>
      {conversation ? (
        <ConversationHeader conversation={conversation} />
      ) : (
        <ScreenHeader hasDivider onBack={navigation.goBack} title={t('header.fallbackTitle')} />
      )}
      <ConversationView conversationId={conversationId} messageId={messageId} />
    </Screen>
  );
}
