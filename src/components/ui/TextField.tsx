import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useStyles } from './TextField.styles';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style'> {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  error?: string;
  hint?: string;
  isPassword?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  hint,
  isPassword = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText color="secondary" variant="label">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          !!error && styles.invalid,
          inputProps.editable === false && styles.readOnly,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon color="muted" icon={icon} />
          </View>
        )}
        <AppTextInput
          accessibilityHint={error ?? hint}
          aria-label={label}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          placeholder={isLabelHidden ? label : undefined}
          secureTextEntry={isPassword && !isPasswordVisible}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            color="muted"
            icon={isPasswordVisible ? EyeOff : Eye}
            iconSize="md"
            label={t(isPasswordVisible ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.revealButton}
          />
        )}
      </View>
      {!!error && <FieldError message={error} />}
      {!error && !!hint && (
        <AppText color="muted" variant="caption">
          {hint}
        </AppText>
      )}
    </View>
  );
}
