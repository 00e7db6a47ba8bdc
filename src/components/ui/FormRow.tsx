import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { useStyles } from './FormRow.styles';
import { Icon } from './Icon';

interface FormRowProps {
  label: string;
  icon?: LucideIcon;
  /** The value as text. It is part of the accessible name even when `children` are drawn instead. */
  value?: string;
  placeholder?: string;
  onPress?: () => void;
  error?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

export function FormRow({
  label,
  icon,
  value,
  placeholder,
  onPress,
  error,
  isDestructive = false,
  disabled,
  children,
}: FormRowProps): ReactNode {
  const styles = useStyles();
  const valueText = value || placeholder;
  const labelColor = valueText || children ? 'secondary' : 'primary';

  const content = (
    <>
      {icon && <Icon color={isDestructive ? 'danger' : 'muted'} icon={icon} />}
      <View style={styles.labelAndValue}>
        <AppText color={isDestructive ? 'danger' : labelColor} style={styles.label}>
          {label}
        </AppText>
        <View style={styles.value}>
          {children ||
            (!!valueText && (
              <AppText color={value ? 'primary' : 'muted'} numberOfLines={2} style={styles.label}>
                {valueText}
              </AppText>
            ))}
        </View>
      </View>
      {onPress && !isDestructive && (
        <View style={styles.chevron}>
          <Icon color="muted" icon={ChevronRight} size="sm" />
        </View>
      )}
    </>
  );

  return (
    <View>
      {onPress ? (
        <AppPressable
          disabled={disabled}
          feedback="highlight"
          label={valueText ? `${label}, ${valueText}` : label}
          onPress={() => onPress()}
          style={styles.row}
        >
          {content}
        </AppPressable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      {!!error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}
