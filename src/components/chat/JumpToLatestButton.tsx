import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { UnreadBadge } from '@/components/ui/UnreadBadge';

import { useStyles } from './JumpToLatestButton.styles';

interface JumpToLatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({ unreadCount, onPress }: JumpToLatestButtonProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <IconButton
        color="secondary"
        icon={ChevronDown}
        label={t('timeline.jumpToLatest')}
        onPress={onPress}
        style={styles.button}
      />
      <View style={styles.badge}>
        <UnreadBadge count={unreadCount} />
      </View>
    </View>
  );
}
