import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useStyles } from './ChipRow.styles';

interface ChipRowProps {
  /** Wraps onto further lines, without padding, instead of scrolling from edge to edge. */
  isWrapping?: boolean;
  children: ReactNode;
}

export function ChipRow({ isWrapping = false, children }: ChipRowProps): ReactNode {
  const styles = useStyles();

  if (isWrapping) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      contentContainerStyle={styles.scrollContent}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {children}
    </ScrollView>
  );
}
