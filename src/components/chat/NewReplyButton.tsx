import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useLastSeenReply } from '@/hooks/chat/seenReplies';
import { useMemberNames } from '@/hooks/chat/useMemberNames';
import { useOpenReplyThread } from '@/hooks/chat/useOpenReplyThread';
import type { Conversation } from '@/services/conversations.service';

import { useStyles } from './NewReplyButton.styles';

interface NewReplyButtonProps {
  conversation: Conversation;
  /** The read position when the conversation was opened. */
  lastReadSequenceNumber: number;
  visibleMessageIds: string[];
}

/** Opens the thread of the conversation's last message, if that is a new reply to a hidden row. */
export function NewReplyButton({
  conversation: { id: conversationId, lastMessage },
  lastReadSequenceNumber,
  visibleMessageIds,
}: NewReplyButtonProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const userId = useCurrentUser().id;
  const { getFirstName } = useMemberNames();
  const openReplyThread = useOpenReplyThread();
  const seenSequenceNumber = useLastSeenReply(lastMessage?.parentId);

  if (!lastMessage?.parentId || visibleMessageIds.includes(lastMessage.parentId)) {
    return null;
  }
  const { parentId, authorId, sequenceNumber, deletedAt } = lastMessage;
  const isSeen = sequenceNumber <= Math.max(lastReadSequenceNumber, seenSequenceNumber);
  if (isSeen || authorId === userId || deletedAt) {
    return null;
  }
  return (
    <Button
      icon={CornerDownRight}
      label={t('thread.newReply', { name: getFirstName(authorId) })}
      onPress={() => openReplyThread({ conversationId, id: parentId })}
      size="sm"
      style={styles.button}
    />
  );
}
