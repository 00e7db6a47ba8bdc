import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { ConversationMembers } from '@/components/inbox/ConversationMembers';
import { ConversationOptions } from '@/components/inbox/ConversationOptions';
import { ConversationSummary } from '@/components/inbox/ConversationSummary';
import { LeaveGroupRow } from '@/components/inbox/LeaveGroupRow';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { useConversation } from '@/hooks/inbox/useConversation';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ConversationInfoScreen({ route }: ScreenProps<'ConversationInfo'>): ReactNode {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const query = useConversation(route.params.conversationId);

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} title={t('info.title')} />
      <QueryView
        query={query}
        skeleton={<ListSkeleton />}
        unavailable={<UnavailableState onBack={() => navigation.popTo('Tabs')} />}
      >
        {(conversation) => (
          <FormScrollView>
            <ConversationSummary conversation={conversation} />
            {conversation.isVisibleToClient && (
              <Notice kind="warning" message={t('info.visibleToClient')} />
            )}
            <ConversationOptions conversation={conversation} />
            {conversation.kind !== 'direct' && <ConversationMembers conversation={conversation} />}
            {conversation.kind === 'group' && <LeaveGroupRow group={conversation} />}
          </FormScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
