import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import { useStyles } from './TimelinePill.styles';

interface TimelinePillProps {
  text: string;
  isHeading?: boolean;
}

export function TimelinePill({ text, isHeading = false }: TimelinePillProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.pill}>
      <AppText
        align="center"
        color="secondary"
        role={isHeading ? 'heading' : undefined}
        variant="badge"
        weight={isHeading ? 'semibold' : 'medium'}
      >
        {text}
      </AppText>
    </View>
  );
}
