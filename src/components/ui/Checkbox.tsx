import type { ReactNode } from 'react';

import { AppPressable } from './AppPressable';
import { useStyles } from './Checkbox.styles';
import { SelectionMark } from './SelectionMark';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, disabled }: CheckboxProps): ReactNode {
  const styles = useStyles();

  return (
    <AppPressable
      aria-checked={isChecked}
      disabled={disabled}
      label={label}
      onPress={() => onChange(!isChecked)}
      role="checkbox"
      style={styles.target}
    >
      <SelectionMark isSelected={isChecked} />
    </AppPressable>
  );
}
