import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useStyles } from './AppPressable.styles';

interface AppPressableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessible name. */
  label: string;
  /** `opacity` suits buttons; `highlight` suits rows and cards. */
  feedback?: 'opacity' | 'highlight' | 'none';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function AppPressable({
  label,
  role = 'button',
  feedback = 'opacity',
  disabled,
  style,
  ...pressableProps
}: AppPressableProps): ReactNode {
  const styles = useStyles();

  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      role={role}
      style={({ pressed }) => [
        disabled && styles.disabled,
        style,
        pressed && feedback !== 'none' && styles[feedback],
      ]}
      {...pressableProps}
    />
  );
}
