import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppPressable } from './AppPressable';
import { useStyles } from './Card.styles';

type CardProps = { style?: StyleProp<ViewStyle>; children: ReactNode } & (
  | { onPress: () => void; onLongPress?: () => void; label: string }
  | { onPress?: never; onLongPress?: never; label?: never }
);

export function Card({ onPress, onLongPress, label, style, children }: CardProps): ReactNode {
  const styles = useStyles();

  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <AppPressable
      feedback="highlight"
      label={label}
      onLongPress={onLongPress}
      onPress={() => onPress()}
      style={[styles.card, style]}
    >
      {children}
    </AppPressable>
  );
}
