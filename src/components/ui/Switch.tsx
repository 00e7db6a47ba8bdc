import type { ReactNode } from 'react';

import { AppPressable } from './AppPressable';
import { useStyles } from './Switch.styles';
import { SwitchTrack } from './SwitchTrack';

export interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onValueChange, disabled }: SwitchProps): ReactNode {
  const styles = useStyles();

  return (
    <AppPressable
      aria-checked={value}
      disabled={disabled}
      label={label}
      onPress={() => onValueChange(!value)}
      role="switch"
      style={styles.target}
    >
      <SwitchTrack isOn={value} />
    </AppPressable>
  );
}
