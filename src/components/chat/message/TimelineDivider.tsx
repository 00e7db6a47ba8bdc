import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Tone } from '@/design/colors';
import { useTheme } from '@/design/ThemeProvider';

import { useStyles } from './TimelineDivider.styles';

export function TimelineDivider({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  const lineStyle = [styles.line, { backgroundColor: tones[tone].foreground }];

  return (
    <View style={styles.divider}>
      <View style={lineStyle} />
      <AppText color={tone} role="heading" variant="badge">
        {label}
      </AppText>
      <View style={lineStyle} />
    </View>
  );
}
