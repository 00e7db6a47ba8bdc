import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Reaction } from '@/services/messages.service';
import { hasReacted } from '@/utils/chat/reactions';

import { useStyles } from './QuickReactions.styles';

const QUICK_EMOJIS = ['👍', '❤️', '😂', '🎉', '👀', '🙏'];
/** Seven buttons are narrower than 44 points on a small phone. */
const HIT_SLOP = 4;

interface QuickReactionsProps {
  reactions: Reaction[];
  disabled: boolean;
  onSelect: (emoji: string) => void;
  onOpenPicker: () => void;
}

export function QuickReactions({
  reactions,
  disabled,
  onSelect,
  onOpenPicker,
}: QuickReactionsProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const userId = useCurrentUser().id;

  return (
    <View style={styles.row}>
      {QUICK_EMOJIS.map((emoji) => {
        const isOwn = hasReacted(reactions, emoji, userId);
        return (
          <AppPressable
            aria-checked={isOwn}
            disabled={disabled}
            hitSlop={HIT_SLOP}
            key={emoji}
            label={emoji}
            onPress={() => onSelect(emoji)}
            role="checkbox"
            style={[styles.button, isOwn && styles.ownButton]}
          >
            <AppText allowFontScaling={false} variant="heading">
              {emoji}
            </AppText>
          </AppPressable>
        );
      })}
      <AppPressable
        disabled={disabled}
        hitSlop={HIT_SLOP}
        label={t('reactions.add')}
        onPress={onOpenPicker}
        style={styles.button}
      >
        <Icon icon={Plus} />
      </AppPressable>
    </View>
  );
}
