import SmilePlus from 'lucide-react-native/icons/smile-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useToggleReaction } from '@/hooks/chat/useMessage';
import type { Message } from '@/services/messages.service';

import type { MessageSheet } from '../sheets/MessageSheets';
import { CHIP_HIT_SLOP, useStyles } from './ReactionChips.styles';

interface ReactionChipsProps {
  message: Message;
  canPost: boolean;
  onOpenSheet: (sheet: MessageSheet) => void;
}

export function ReactionChips({ message, canPost, onOpenSheet }: ReactionChipsProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const userId = useCurrentUser().id;
  const canReact = useIsOnline() && canPost;
  const toggleReaction = useToggleReaction();
  const showReactors = () => onOpenSheet({ kind: 'reactors', message });

  return (
    <>
      {message.reactions.map(({ emoji, count, userIds }) => {
        const isOwn = userIds.includes(userId);
        return (
          <AppPressable
            accessibilityHint={t('reactions.hint')}
            aria-checked={isOwn}
            hitSlop={CHIP_HIT_SLOP}
            key={emoji}
            label={`${emoji} ${count}`}
            onLongPress={showReactors}
            onPress={canReact ? () => toggleReaction(message, emoji) : showReactors}
            role="checkbox"
            style={[styles.chip, isOwn && styles.ownChip]}
          >
            <AppText variant="label">{emoji}</AppText>
            <AppText color={isOwn ? 'brand' : 'primary'} variant="captionStrong">
              {count}
            </AppText>
          </AppPressable>
        );
      })}
      {canReact && message.reactions.length > 0 && (
        <AppPressable
          hitSlop={CHIP_HIT_SLOP}
          label={t('reactions.add')}
          onPress={() => onOpenSheet({ kind: 'emoji', message })}
          style={styles.chip}
        >
          <Icon icon={SmilePlus} size="sm" />
        </AppPressable>
      )}
    </>
  );
}
