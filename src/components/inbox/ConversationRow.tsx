import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePreview } from '@/components/chat/MessagePreview';
import { TextSpan } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { formatUnreadCount, UnreadBadge } from '@/components/ui/UnreadBadge';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useFailedMessage } from '@/hooks/chat/outbox';
import { useDraftText } from '@/hooks/chat/useDraft';
import { useMessagePreviewText } from '@/hooks/chat/useMessagePreviewText';
import { useOpenConversation } from '@/hooks/inbox/useOpenConversation';
import type { Conversation } from '@/services/conversations.service';
import { playHaptic } from '@/utils/playHaptic';

import { ConversationPicture } from './ConversationPicture';
import { InboxRow } from './InboxRow';

interface Preview {
  content: ReactNode;
  text: string;
}

function buildUnsentPreview(label: string, text: string): Preview {
  return {
    content: (
      <>
        <TextSpan color="danger">{label}</TextSpan> {text}
      </>
    ),
    text: `${label} ${text}`,
  };
}

function usePreview({ id, kind, lastMessage, projectName, unreadCount }: Conversation): Preview {
  const { t } = useTranslation('inbox');
  const user = useCurrentUser();
  const draftText = useDraftText(id);
  const failedMessage = useFailedMessage(id);
  const getPreviewText = useMessagePreviewText();

  if (failedMessage) {
    return buildUnsentPreview(t('row.notSent'), getPreviewText(failedMessage, false));
  }
  // An unread message matters more than a draft.
  if (draftText && unreadCount === 0) {
    return buildUnsentPreview(t('row.draft'), draftText);
  }
  if (lastMessage) {
    const isAuthorShown = kind !== 'direct' || lastMessage.authorId === user.id;
    return {
      content: <MessagePreview isAuthorShown={isAuthorShown} message={lastMessage} />,
      text: getPreviewText(lastMessage, isAuthorShown),
    };
  }
  const text = kind === 'task' ? t('row.newTask', { project: projectName }) : t('row.noMessages');
  return { content: <TextSpan color="muted">{text}</TextSpan>, text };
}

interface ConversationRowProps {
  conversation: Conversation;
  onOpenMenu: (conversationId: string) => void;
}

/** Memoized, so that an event renders only the row that it changed. */
export const ConversationRow = memo(function ConversationRow({
  conversation,
  onOpenMenu,
}: ConversationRowProps): ReactNode {
  const { t } = useTranslation(['inbox', 'ui', 'tasks']);
  const openConversation = useOpenConversation();
  const preview = usePreview(conversation);
  const { id, title, taskId, taskStatus, unreadCount, isMuted, isPinned } = conversation;

  function openMenu(): void {
    playHaptic('medium');
    onOpenMenu(id);
  }

  return (
    <InboxRow
      indicators={
        <>
          {isMuted && <Icon color="muted" icon={BellOff} size="sm" />}
          {isPinned && <Icon color="muted" icon={Pin} size="sm" />}
          <UnreadBadge count={unreadCount} isMuted={isMuted} />
        </>
      }
      labelParts={[
        title,
        taskStatus && t(`tasks:status.${taskStatus}`),
        unreadCount > 0 && t('ui:unreadCount', { total: formatUnreadCount(unreadCount) }),
        isPinned && t('row.pinned'),
        isMuted && t('row.muted'),
        preview.text,
      ]}
      menu={{ label: t('row.moreActions'), onOpen: openMenu }}
      onPress={() => openConversation({ conversationId: id, taskId })}
      picture={<ConversationPicture conversation={conversation} />}
      preview={preview.content}
      timestamp={conversation.lastMessageAt}
      title={title}
    />
  );
});
