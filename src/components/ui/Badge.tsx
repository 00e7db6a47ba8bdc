import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/design/colors';
import { useTheme } from '@/design/ThemeProvider';

import { AppText } from './AppText';
import { useStyles } from './Badge.styles';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon color={tone} icon={icon} size="xs" />}
        <AppText color={tone} numberOfLines={1} style={styles.label} variant="badge">
          {label}
        </AppText>
      </View>
    </View>
  );
}
