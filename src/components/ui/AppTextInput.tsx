import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/design/ThemeProvider';
import { maxFontScale } from '@/design/typography';

import { useStyles } from './AppTextInput.styles';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();

  return (
    <TextInput
      cursorColor={colors.fill.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={maxFontScale.content}
      placeholderTextColor={colors.text.muted}
      selectionColor={colors.textSelection}
      selectionHandleColor={colors.fill.accent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}
