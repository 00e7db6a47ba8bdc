import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { useStyles } from './FieldError.styles';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactNode {
  const styles = useStyles();

  return (
    <View accessible aria-live="polite" role="alert" style={styles.container}>
      <View style={styles.icon}>
        <Icon color="danger" icon={CircleAlert} size="xs" />
      </View>
      <AppText color="danger" style={styles.message} variant="caption">
        {message}
      </AppText>
    </View>
  );
}
