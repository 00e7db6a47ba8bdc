import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForegroundColor } from '@/design/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { useStyles } from './Chip.styles';
import { Icon } from './Icon';

const VARIANTS = {
  filled: { textVariant: 'label', iconSize: 'sm', selectedColor: 'onFill', hitSlop: 5 },
  tinted: { textVariant: 'badge', iconSize: 'xs', selectedColor: 'brand', hitSlop: 8 },
} as const;

interface ChipProps {
  label: string;
  onPress?: () => void;
  isSelected?: boolean;
  /** Defaults to `checkbox` for a chip that toggles `isSelected`, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  /** `tinted` is the smaller chip for use inside a row. */
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDropdown?: boolean;
  onRemove?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role,
  variant = 'filled',
  icon,
  isDropdown = false,
  onRemove,
  disabled,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { textVariant, iconSize, selectedColor, hitSlop } = VARIANTS[variant];
  const color: ForegroundColor = isSelected ? selectedColor : 'secondary';
  const leadingIcon = variant === 'tinted' && isSelected ? Check : icon;
  const resolvedRole = role ?? (isSelected === undefined || isDropdown ? 'button' : 'checkbox');
  const bodyStyle = [styles.body, styles[`${variant}Body`], onRemove && styles.removableBody];

  const content = (
    <>
      {leadingIcon && <Icon color={color} icon={leadingIcon} size={iconSize} />}
      <AppText color={color} numberOfLines={1} style={styles.label} variant={textVariant}>
        {label}
      </AppText>
      {isDropdown && !onRemove && <Icon color={color} icon={ChevronDown} size={iconSize} />}
    </>
  );

  return (
    <View hitSlop={hitSlop} style={[styles.chip, isSelected && styles[`${variant}Selected`]]}>
      {onPress ? (
        <AppPressable
          aria-checked={resolvedRole === 'button' ? undefined : !!isSelected}
          disabled={disabled}
          hitSlop={hitSlop}
          label={accessibilityLabel ?? label}
          onPress={() => onPress()}
          role={resolvedRole}
          style={bodyStyle}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {onRemove && (
        <AppPressable
          disabled={disabled}
          hitSlop={hitSlop}
          label={t('remove', { name: label })}
          onPress={() => onRemove()}
          style={styles.removeButton}
        >
          <Icon color={color} icon={X} size={iconSize} />
        </AppPressable>
      )}
    </View>
  );
}
