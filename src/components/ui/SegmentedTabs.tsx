import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { maxFontScale } from '@/design/typography';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { useStyles } from './SegmentedTabs.styles';
import { formatUnreadCount, UnreadBadge } from './UnreadBadge';

interface SegmentedTabsProps<Key extends string> {
  tabs: readonly { key: Key; label: string; badgeCount?: number }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export function SegmentedTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: SegmentedTabsProps<Key>): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.tabList}>
      {tabs.map(({ key, label, badgeCount = 0 }) => {
        const isSelected = key === selectedKey;
        return (
          <AppPressable
            aria-selected={isSelected}
            key={key}
            label={
              badgeCount > 0
                ? t('labelWithUnreadCount', { label, total: formatUnreadCount(badgeCount) })
                : label
            }
            onPress={() => onSelect(key)}
            role="tab"
            style={styles.tab}
          >
            <AppText
              color={isSelected ? 'brand' : 'muted'}
              maxFontSizeMultiplier={maxFontScale.compact}
              numberOfLines={1}
              style={styles.label}
              variant="secondary"
              weight="semibold"
            >
              {label}
            </AppText>
            <UnreadBadge count={badgeCount} />
            {isSelected && <View style={styles.indicator} />}
          </AppPressable>
        );
      })}
    </View>
  );
}
