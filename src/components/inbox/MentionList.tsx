import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePreview } from '@/components/chat/MessagePreview';
import { MemberAvatar } from '@/components/common/MemberAvatar';
import { QueryView } from '@/components/common/QueryView';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useMentionList } from '@/hooks/chat/useMentionList';
import { useMessagePreviewText } from '@/hooks/chat/useMessagePreviewText';
import { useOpenConversation } from '@/hooks/inbox/useOpenConversation';
import type { Mention } from '@/services/messages.service';
import { flattenPages } from '@/utils/pages';

import { InboxList } from './InboxList';
import { InboxRow } from './InboxRow';

function MentionRow({ mention }: { mention: Mention }): ReactNode {
  const { t } = useTranslation('inbox');
  const openConversation = useOpenConversation();
  const getPreviewText = useMessagePreviewText();
  const { id, conversationId, conversationKind, conversationTitle, taskId, isUnread } = mention;
  const isAuthorShown = conversationKind !== 'direct';

  return (
    <InboxRow
      indicators={isUnread && <Badge label={t('row.new')} tone="green" />}
      labelParts={[
        conversationTitle,
        isUnread && t('row.new'),
        getPreviewText(mention, isAuthorShown),
      ]}
      onPress={() => openConversation({ conversationId, taskId, messageId: id })}
      picture={<MemberAvatar memberId={mention.authorId} size="lg" />}
      preview={<MessagePreview isAuthorShown={isAuthorShown} message={mention} />}
      previewLineCount={2}
      timestamp={mention.createdAt}
      title={conversationTitle}
    />
  );
}

function renderMention({ item }: { item: Mention }) {
  return <MentionRow mention={item} />;
}

export function MentionList(): ReactNode {
  const { t } = useTranslation('inbox');
  const query = useMentionList();

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={8} />}>
      {(pages) => (
        <InboxList
          emptyState={
            <EmptyState
              icon={AtSign}
              message={t('empty.mentions.message')}
              title={t('empty.mentions.title')}
            />
          }
          query={query}
          renderItem={renderMention}
          rows={flattenPages(pages)}
        />
      )}
    </QueryView>
  );
}
