import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/common/MemberAvatar';
import { ConversationPicture } from '@/components/inbox/ConversationPicture';
import { InboxRow } from '@/components/inbox/InboxRow';
import { IconTile } from '@/components/ui/IconTile';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMemberNames } from '@/hooks/chat/useMemberNames';
import { useOpenConversation } from '@/hooks/inbox/useOpenConversation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { SearchResult } from '@/services/search.service';

import { HighlightedText } from './HighlightedText';

interface SearchResultRowProps {
  result: SearchResult;
}

function ResultPicture({ result }: SearchResultRowProps): ReactNode {
  const { kind, personId, conversationKind, taskStatus = null } = result;

  if (personId) {
    return <MemberAvatar memberId={personId} />;
  }
  if (kind === 'wiki_page') {
    return <IconTile icon={FileText} />;
  }
  const conversation = { kind: conversationKind ?? 'task', taskStatus, memberIds: [] };
  return <ConversationPicture conversation={conversation} size="md" />;
}

/** What precedes the snippet: a chat's kind, a task's project or a message's author. */
function useResultContext(result: SearchResult): string {
  const { t } = useTranslation(['inbox', 'chat']);
  const { kind, conversationKind, personId, projectName, snippet } = result;
  const user = useCurrentUser();
  const { getFirstName } = useMemberNames();

  switch (kind) {
    case 'conversation':
      return t(`kinds.${conversationKind ?? 'group'}`);
    case 'task':
      return snippet ? `${projectName} · ` : `${projectName}`;
    case 'wiki_page':
      return '';
    case 'message':
      return `${personId && personId !== user.id ? getFirstName(personId) : t('chat:you')}: `;
  }
}

export function SearchResultRow({ result }: SearchResultRowProps): ReactNode {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const openConversation = useOpenConversation();
  const context = useResultContext(result);
  const { kind, id, conversationId, taskId, taskStatus } = result;

  function openResult(): void {
    if (conversationId) {
      openConversation({ conversationId, taskId, messageId: kind === 'message' ? id : undefined });
    } else if (kind === 'task') {
      navigation.navigate('TaskDetail', { taskId: id });
    } else {
      navigation.navigate('WikiPage', { pageId: id });
    }
  }

  return (
    <InboxRow
      labelParts={[
        result.title,
        kind === 'task' && taskStatus && t(`status.${taskStatus}`),
        context + result.snippet,
      ]}
      onPress={openResult}
      picture={<ResultPicture result={result} />}
      preview={
        <>
          {context}
          <HighlightedText segments={result.snippetSegments} />
        </>
      }
      previewLineCount={2}
      timestamp={result.timestamp}
      title={<HighlightedText segments={result.titleSegments} />}
    />
  );
}
