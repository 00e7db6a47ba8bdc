import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, TextSpan } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useOpenLink } from '@/hooks/common/useOpenLink';
import { useMember } from '@/hooks/members/useMembers';
import type { Message } from '@/services/messages.service';
import { isEmojiOnly, parseMessageText, type TextSegment } from '@/utils/chat/messageText';

import { useStyles } from './MessageText.styles';

/** A longer text always exceeds `COLLAPSED_LINE_COUNT` lines on a phone. */
const MAX_EXPANDED_LENGTH = 1_000;
const COLLAPSED_LINE_COUNT = 14;

interface MessageTextProps {
  message: Message;
  /** The message's original or translated text. */
  text: string;
  onLongPress: () => void;
}

function MentionSpan({ userId, isResolved }: { userId: string; isResolved: boolean }): ReactNode {
  const { t } = useTranslation('chat');
  const text = `@${useMember(userId)?.displayName ?? t('someone')}`;

  return isResolved ? (
    <TextSpan color="brand" weight="semibold">
      {text}
    </TextSpan>
  ) : (
    text
  );
}

export function MessageText({ message, text, onLongPress }: MessageTextProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const openLink = useOpenLink();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [message.id]);
  const isCollapsed = text.length > MAX_EXPANDED_LENGTH && !isExpanded;

  function renderSegment(segment: TextSegment, index: number) {
    switch (segment.kind) {
      case 'text':
        return segment.text;
      case 'code':
        return (
          <TextSpan key={index} style={styles.code}>
            {segment.text}
          </TextSpan>
        );
      case 'link':
        return (
          <TextSpan
            color="blue"
            key={index}
            onLongPress={onLongPress}
            onPress={() => openLink(segment.url)}
            role="link"
            style={styles.link}
          >
            {segment.text}
          </TextSpan>
        );
      case 'mention':
        return (
          <MentionSpan
            isResolved={message.mentions.includes(segment.userId)}
            key={index}
            userId={segment.userId}
          />
        );
    }
  }

  return (
    <View style={styles.container}>
      <AppText
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        style={isEmojiOnly(text) && styles.largeEmoji}
      >
        {parseMessageText(text).map(renderSegment)}
      </AppText>
      {isCollapsed && (
        <Button
          label={t('message.readMore')}
          onPress={() => setIsExpanded(true)}
          size="sm"
          style={styles.readMore}
          variant="text"
        />
      )}
    </View>
  );
}
