import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './Divider.styles';

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  const styles = useStyles();

  return <View style={[styles.divider, { marginStart: inset }]} />;
}
