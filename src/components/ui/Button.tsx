import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ForegroundColor } from '@/design/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { useStyles } from './Button.styles';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onFill',
  secondary: 'brand',
  danger: 'onFill',
  text: 'brand',
};

/** Extends the 32-point `sm` size to a 44-point target. */
const SMALL_HIT_SLOP = 6;

/** A button described as data, for components that lay out their own buttons. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
  disabled?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'sm' | 'md' | 'lg';
  /** Overrides the label colour of `variant`. */
  color?: ForegroundColor;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Replaces `label` as the accessible name when `label` is ambiguous out of context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'lg',
  color,
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const labelColor = color ?? LABEL_COLORS[variant];
  const isSmall = size === 'sm';
  const iconSize = isSmall ? 'sm' : 'md';

  return (
    <AppPressable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={isSmall ? SMALL_HIT_SLOP : undefined}
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isLoading && styles.loading, style]}
    >
      <View style={[styles.content, isLoading && styles.hiddenContent]}>
        {icon && <Icon color={labelColor} icon={icon} size={iconSize} />}
        <AppText
          align="center"
          color={labelColor}
          style={styles.label}
          variant={isSmall ? 'label' : 'bodyStrong'}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon color={labelColor} icon={trailingIcon} size={iconSize} />}
      </View>
      {isLoading && (
        <View style={styles.spinner}>
          <Spinner color={labelColor} />
        </View>
      )}
    </AppPressable>
  );
}
