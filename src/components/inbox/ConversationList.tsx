import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { sortConversations, useInbox } from '@/hooks/inbox/useInbox';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Conversation, InboxFilter } from '@/services/conversations.service';

import { ConversationMenu } from './ConversationMenu';
import { ConversationRow } from './ConversationRow';
import { InboxList } from './InboxList';

export function ConversationList({ filter }: { filter: InboxFilter }): ReactNode {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const query = useInbox(filter);
  const [menuConversationId, setMenuConversationId] = useState<string | null>(null);
  const menuConversation = query.data?.find(({ id }) => id === menuConversationId);

  const newTask = {
    label: t('newTask'),
    onPress: () => navigation.navigate('TaskEditor'),
    disabled: !isOnline,
  };
  const newChat = {
    label: t('newChat.title'),
    onPress: () => navigation.navigate('NewChat'),
    disabled: !isOnline,
  };

  function renderRow({ item }: { item: Conversation }) {
    return <ConversationRow conversation={item} onOpenMenu={setMenuConversationId} />;
  }

  const emptyState = (
    <EmptyState
      action={filter === 'chats' ? newChat : newTask}
      icon={filter === 'tasks' ? CircleCheck : MessagesSquare}
      message={t(`empty.${filter}.message`)}
      secondaryAction={filter === 'all' ? newChat : undefined}
      title={t(`empty.${filter}.title`)}
    />
  );

  return (
    <>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={8} />}>
        {(conversations) => (
          <InboxList
            emptyState={emptyState}
            query={query}
            renderItem={renderRow}
            rows={sortConversations(conversations)}
          />
        )}
      </QueryView>
      {isOnline && !!query.data?.length && <FloatingButton {...newChat} icon={SquarePen} />}
      {menuConversation && (
        <ConversationMenu
          conversation={menuConversation}
          onClose={() => setMenuConversationId(null)}
        />
      )}
    </>
  );
}
