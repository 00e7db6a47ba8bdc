import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './ListFooterSpinner.styles';
import { Spinner } from './Spinner';

export function ListFooterSpinner({ isVisible }: { isVisible: boolean }): ReactNode {
  const styles = useStyles();

  return isVisible ? (
    <View style={styles.footer}>
      <Spinner />
    </View>
  ) : null;
}
