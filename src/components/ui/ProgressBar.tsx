import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/design/colors';
import { useTheme } from '@/design/ThemeProvider';

import { useStyles } from './ProgressBar.styles';

interface ProgressBarProps {
  /** A fraction from 0 to 1. */
  progress: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone }: ProgressBarProps): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percentage}
      role="progressbar"
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%` },
          tone && { backgroundColor: tones[tone].foreground },
        ]}
      />
    </View>
  );
}
