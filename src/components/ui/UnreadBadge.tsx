import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { useStyles } from './UnreadBadge.styles';

const MAX_DISPLAYED_COUNT = 99;

interface UnreadBadgeProps {
  count: number;
  isMuted?: boolean;
}

export function UnreadBadge({ count, isMuted = false }: UnreadBadgeProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();

  if (count <= 0) {
    return null;
  }
  return (
    <View
      accessible
      aria-label={t('unreadCount', { total: formatUnreadCount(count) })}
      role="img"
      style={[styles.badge, isMuted && styles.muted]}
    >
      <AppText color={isMuted ? 'secondary' : 'onFill'} variant="badge">
        {formatUnreadCount(count)}
      </AppText>
    </View>
  );
}

export function formatUnreadCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}
