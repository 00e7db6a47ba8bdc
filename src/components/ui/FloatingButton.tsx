import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ButtonAction } from './Button';
import { useStyles } from './FloatingButton.styles';
import { IconButton } from './IconButton';

interface FloatingButtonProps extends ButtonAction {
  icon: LucideIcon;
}

export function FloatingButton(props: FloatingButtonProps): ReactNode {
  const styles = useStyles();

  return <IconButton {...props} style={styles.button} variant="filled" />;
}
