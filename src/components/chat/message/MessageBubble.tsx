import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MessageAttachments } from '@/components/attachments/MessageAttachments';
import { TranslationToggle } from '@/components/translation/TranslationToggle';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { getToneForId } from '@/design/getToneForId';
import { useMember } from '@/hooks/members/useMembers';
import type { Message } from '@/services/messages.service';
import { playHaptic } from '@/utils/playHaptic';

import { BUBBLE_PADDING, useStyles } from './MessageBubble.styles';
import { MessageText } from './MessageText';
import { MessageTime } from './MessageTime';

const MAX_WIDTH_RATIO = 0.78;
const MAX_ATTACHMENT_WIDTH = 260;
const LONG_PRESS_DELAY_MS = 300;

interface MessageBubbleProps {
  message: Message;
  isOwn: boolean;
  isFirstOfRun: boolean;
  hasAuthorName: boolean;
  onOpenActions: () => void;
}

export function MessageBubble({
  message,
  isOwn,
  isFirstOfRun,
  hasAuthorName,
  onOpenActions,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_RATIO;
  const authorName = useMember(message.authorId)?.displayName ?? t('common:unknownMember');
  const [isShowingOriginal, setIsShowingOriginal] = useRecyclingState(false, [message.id]);
  const isDeleted = message.deletedAt !== null;
  const hasAttachments = message.attachments.length > 0 && !isDeleted;
  const attachmentWidth = Math.min(maxWidth - 2 * BUBBLE_PADDING, MAX_ATTACHMENT_WIDTH);
  const text = isShowingOriginal ? message.originalText : message.displayText;

  function handleLongPress() {
    playHaptic('medium');
    onOpenActions();
  }

  return (
    // Not one accessible element: that would hide its links and buttons from screen readers.
    <AppPressable
      accessible={false}
      delayLongPress={LONG_PRESS_DELAY_MS}
      feedback="none"
      label={authorName}
      onLongPress={isDeleted ? undefined : handleLongPress}
      role="article"
      style={[
        styles.bubble,
        isOwn && styles.outgoing,
        isFirstOfRun && (isOwn ? styles.firstOutgoing : styles.firstIncoming),
        { maxWidth: hasAttachments ? attachmentWidth + 2 * BUBBLE_PADDING : maxWidth },
      ]}
    >
      {hasAuthorName && (
        <AppText color={getToneForId(message.authorId)} numberOfLines={1} variant="captionStrong">
          {authorName}
        </AppText>
      )}
      {hasAttachments && (
        <View style={styles.attachments}>
          <MessageAttachments
            attachments={message.attachments}
            onLongPress={handleLongPress}
            width={attachmentWidth}
          />
        </View>
      )}
      <View style={message.translationStatus === 'none' ? styles.inlineContent : styles.content}>
        {isDeleted ? (
          <AppText color="secondary" style={styles.deletedText}>
            {t('message.deleted')}
          </AppText>
        ) : (
          !!text && <MessageText message={message} onLongPress={handleLongPress} text={text} />
        )}
        <View style={styles.footer}>
          {!isDeleted && (
            <TranslationToggle
              isShowingOriginal={isShowingOriginal}
              onToggle={() => setIsShowingOriginal(!isShowingOriginal)}
              status={message.translationStatus}
            />
          )}
          <MessageTime
            authorName={authorName}
            isOwn={isOwn}
            message={message}
            onOpenActions={onOpenActions}
          />
        </View>
      </View>
    </AppPressable>
  );
}
