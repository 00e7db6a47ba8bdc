import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconSize } from '@/design/metrics';
import type { ForegroundColor } from '@/design/theme';

import { AppPressable } from './AppPressable';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { useStyles } from './IconButton.styles';
import { Spinner } from './Spinner';

type IconButtonVariant = 'plain' | 'tinted' | 'filled';

const ICON_COLORS: Record<IconButtonVariant, ForegroundColor> = {
  plain: 'primary',
  tinted: 'brand',
  filled: 'onFill',
};

interface IconButtonProps extends ButtonAction {
  icon: LucideIcon;
  variant?: IconButtonVariant;
  color?: ForegroundColor;
  iconSize?: IconSize;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  iconSize = 'lg',
  isLoading = false,
  disabled = false,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const iconColor = color ?? ICON_COLORS[variant];

  return (
    <AppPressable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      label={label}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      {isLoading ? (
        <Spinner color={iconColor} />
      ) : (
        <Icon color={iconColor} icon={icon} size={iconSize} />
      )}
    </AppPressable>
  );
}
