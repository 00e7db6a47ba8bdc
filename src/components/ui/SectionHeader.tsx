import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ForegroundColor } from '@/design/theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { useStyles } from './SectionHeader.styles';

interface SectionHeaderProps {
  title: string;
  count?: number;
  icon?: LucideIcon;
  iconColor?: ForegroundColor;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  count,
  icon,
  iconColor,
  action,
  style,
}: SectionHeaderProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.header, style]}>
      {icon && <Icon color={iconColor} icon={icon} size="sm" />}
      <AppText color="secondary" role="heading" style={styles.title} variant="label">
        {title}
      </AppText>
      {count !== undefined && (
        <AppText color="muted" variant="captionStrong">
          {count}
        </AppText>
      )}
      {action && <Button {...action} size="sm" style={styles.action} variant="text" />}
    </View>
  );
}
