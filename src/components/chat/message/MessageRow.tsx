import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberAvatar } from '@/components/common/MemberAvatar';
import { useCurrentUser } from '@/contexts/SessionContext';
import { isUnsent } from '@/hooks/chat/outbox';
import { useOpenReplyThread } from '@/hooks/chat/useOpenReplyThread';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { TimelineRow } from '@/utils/chat/timelineRows';

import type { MessageSheet } from '../sheets/MessageSheets';
import { ActivityPill } from './ActivityPill';
import { Highlight } from './Highlight';
import { MessageBubble } from './MessageBubble';
import { useStyles } from './MessageRow.styles';
import { ReactionChips } from './ReactionChips';
import { RepliesLink } from './RepliesLink';
import { SendFailure } from './SendFailure';
import { SwipeToReply } from './SwipeToReply';
import { TimelineDivider } from './TimelineDivider';
import { TimelinePill } from './TimelinePill';

interface MessageRowProps extends TimelineRow {
  canPost: boolean;
  hasAuthorLabel: boolean;
  isHighlighted: boolean;
  isInReplyThread: boolean;
  /** The read position when the conversation was opened. */
  lastReadSequenceNumber: number;
  onOpenSheet: (sheet: MessageSheet) => void;
}

/** Memoized by hand, because the compiler does not cache the elements that `renderItem` returns. */
export const MessageRow = memo(function MessageRow({
  message,
  isFirstOfDay,
  isFirstOfRun,
  isFirstUnread,
  canPost,
  hasAuthorLabel,
  isHighlighted,
  isInReplyThread,
  lastReadSequenceNumber,
  onOpenSheet,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { formatDayLabel } = useFormatters();
  const openReplyThread = useOpenReplyThread();
  const isOwn = message.authorId === useCurrentUser().id;
  const hasAvatarColumn = hasAuthorLabel && !isOwn;
  const hasRepliesLink = !isInReplyThread && message.replyCount > 0;
  const canReply = canPost && !isInReplyThread && !isUnsent(message) && !message.deletedAt;
  const { replyCount } = message;

  return (
    <View testID="message-row">
      {isFirstOfDay && <TimelinePill isHeading text={formatDayLabel(message.createdAt)} />}
      {isFirstUnread && <TimelineDivider label={t('timeline.unread')} tone="brand" />}
      {message.activity ? (
        <ActivityPill activity={message.activity} authorId={message.authorId} />
      ) : (
        <SwipeToReply isEnabled={canReply} onReply={() => openReplyThread(message)}>
          <View style={[styles.row, isFirstOfRun && styles.firstOfRun]}>
            {isHighlighted && <Highlight />}
            {hasAvatarColumn && (
              <View style={styles.avatar}>
                {isFirstOfRun && <MemberAvatar memberId={message.authorId} size="sm" />}
              </View>
            )}
            <View style={[styles.column, isOwn && styles.ownColumn]}>
              <MessageBubble
                hasAuthorName={hasAvatarColumn && isFirstOfRun}
                isFirstOfRun={isFirstOfRun}
                isOwn={isOwn}
                message={message}
                onOpenActions={() => onOpenSheet({ kind: 'actions', message })}
              />
              {isUnsent(message) && <SendFailure messageId={message.id} />}
              {(message.reactions.length > 0 || hasRepliesLink) && (
                <View style={[styles.extras, isOwn && styles.ownExtras]}>
                  <ReactionChips canPost={canPost} message={message} onOpenSheet={onOpenSheet} />
                  {hasRepliesLink && (
                    <RepliesLink lastReadSequenceNumber={lastReadSequenceNumber} parent={message} />
                  )}
                </View>
              )}
            </View>
          </View>
        </SwipeToReply>
      )}
      {isInReplyThread && !message.parentId && (
        <TimelineDivider
          label={
            replyCount > 0 ? t('thread.replies', { count: replyCount }) : t('thread.noReplies')
          }
          tone="neutral"
        />
      )}
    </View>
  );
});
