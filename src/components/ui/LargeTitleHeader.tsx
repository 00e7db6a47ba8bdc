import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { useStyles } from './LargeTitleHeader.styles';

interface LargeTitleHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Content beneath the title, such as a search field. */
  children?: ReactNode;
}

export function LargeTitleHeader({
  title,
  subtitle,
  actions,
  children,
}: LargeTitleHeaderProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText numberOfLines={1} role="heading" variant="largeTitle">
            {title}
          </AppText>
          {!!subtitle && (
            <AppText color="muted" numberOfLines={1} variant="secondary">
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}
