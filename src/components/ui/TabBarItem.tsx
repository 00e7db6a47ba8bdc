import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/design/ThemeProvider';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { useStyles } from './TabBarItem.styles';
import { formatUnreadCount, UnreadBadge } from './UnreadBadge';

interface TabBarItemProps {
  label: string;
  isSelected: boolean;
  badgeCount: number;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  onPress: () => void;
}

export function TabBarItem({
  label,
  isSelected,
  badgeCount,
  renderIcon,
  onPress,
}: TabBarItemProps): ReactNode {
  const { t } = useTranslation('ui');
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'muted';

  return (
    <AppPressable
      accessibilityLargeContentTitle={label}
      accessibilityShowsLargeContentViewer
      aria-selected={isSelected}
      label={
        badgeCount > 0
          ? t('labelWithUnreadCount', { label, total: formatUnreadCount(badgeCount) })
          : label
      }
      onPress={onPress}
      role="tab"
      style={styles.item}
    >
      {isSelected && <View style={styles.indicator} />}
      <View aria-hidden>
        {renderIcon?.({ focused: isSelected, color: colors.text[color], size: sizes.icon.lg })}
        <View style={styles.badge}>
          <UnreadBadge count={badgeCount} />
        </View>
      </View>
      <AppText
        adjustsFontSizeToFit
        color={color}
        numberOfLines={1}
        style={styles.label}
        variant="badge"
      >
        {label}
      </AppText>
    </AppPressable>
  );
}
