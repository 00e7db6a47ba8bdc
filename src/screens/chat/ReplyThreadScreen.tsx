import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationView } from '@/components/chat/ConversationView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useConversation } from '@/hooks/inbox/useConversation';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ReplyThreadScreen({ route }: ScreenProps<'ReplyThread'>): ReactNode {
  const { conversationId, parentId, messageId } = route.params;
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { data: conversation } = useConversation(conversationId);

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader
        hasDivider
        onBack={navigation.goBack}
        subtitle={conversation?.title}
        title={t('thread.title')}
      />
      <ConversationView conversationId={conversationId} messageId={messageId} parentId={parentId} />
    </Screen>
  );
}
