import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './SwitchRow.styles';
import { SwitchTrack } from './SwitchTrack';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  description?: string;
  icon?: LucideIcon;
  /** Non-interactive content before the switch. */
  accessory?: ReactNode;
  /** Controls beneath the row, outside its press target. */
  children?: ReactNode;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onValueChange,
  accessory,
  disabled,
  children,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View>
      <AppPressable
        accessibilityHint={description}
        aria-checked={value}
        disabled={disabled}
        feedback="highlight"
        label={label}
        onPress={() => onValueChange(!value)}
        role="switch"
        style={styles.row}
      >
        {icon && <Icon color="muted" icon={icon} />}
        <View style={styles.labels}>
          <AppText>{label}</AppText>
          {!!description && (
            <AppText color="muted" variant="caption">
              {description}
            </AppText>
          )}
        </View>
        {accessory}
        <SwitchTrack isOn={value} />
      </AppPressable>
      {!!children && <View style={styles.details}>{children}</View>}
    </View>
  );
}
