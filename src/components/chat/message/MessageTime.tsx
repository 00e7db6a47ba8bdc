import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { isUnsent, useOutboxEntry } from '@/hooks/chat/outbox';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { Message } from '@/services/messages.service';

import { useStyles } from './MessageTime.styles';

interface MessageTimeProps {
  message: Message;
  authorName: string;
  isOwn: boolean;
  onOpenActions: () => void;
}

/** The time and delivery state. It also opens the actions, for those who cannot long-press. */
export function MessageTime({
  message,
  authorName,
  isOwn,
  onOpenActions,
}: MessageTimeProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const time = useFormatters().formatTime(message.createdAt);
  const isSending = useOutboxEntry(message.id)?.failureReason === null;
  const isSent = isOwn && !isUnsent(message) && !message.deletedAt;
  const text = message.editedAt && !message.deletedAt ? `${t('message.edited')} ${time}` : time;

  return (
    <AppPressable
      disabled={message.deletedAt !== null}
      label={`${t('actions.title')}, ${authorName}, ${isSending ? t('message.sending') : text}`}
      onLongPress={onOpenActions}
      onPress={onOpenActions}
      style={styles.time}
    >
      <AppText color="secondary" style={styles.text} variant="badge">
        {text}
      </AppText>
      {isSending && <Icon color="secondary" icon={Clock} size="xs" />}
      {isSent && <Icon color="secondary" icon={Check} size="xs" />}
    </AppPressable>
  );
}
