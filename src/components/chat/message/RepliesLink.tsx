import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { useHasNewReplies } from '@/hooks/chat/seenReplies';
import { useOpenReplyThread } from '@/hooks/chat/useOpenReplyThread';
import type { Message } from '@/services/messages.service';

import { CHIP_HIT_SLOP } from './ReactionChips.styles';
import { useStyles } from './RepliesLink.styles';

interface RepliesLinkProps {
  parent: Message;
  lastReadSequenceNumber: number;
}

export function RepliesLink({ parent, lastReadSequenceNumber }: RepliesLinkProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const openReplyThread = useOpenReplyThread();
  const hasNewReplies = useHasNewReplies(parent, lastReadSequenceNumber);
  const label = t('thread.replies', { count: parent.replyCount });

  return (
    <AppPressable
      hitSlop={CHIP_HIT_SLOP}
      label={hasNewReplies ? `${label}, ${t('thread.new')}` : label}
      onPress={() => openReplyThread(parent)}
      style={styles.link}
    >
      <Icon color="brand" icon={CornerDownRight} size="xs" />
      <AppText color="brand" variant="captionStrong">
        {label}
      </AppText>
      {hasNewReplies && <Badge label={t('thread.new')} tone="green" />}
    </AppPressable>
  );
}
