import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ForegroundColor, getForegroundColor } from '@/design/theme';
import { useTheme } from '@/design/ThemeProvider';
import { type FontWeight, maxFontScale, type TypographyVariant } from '@/design/typography';

const COMPACT_VARIANTS: TypographyVariant[] = ['display', 'largeTitle', 'heading', 'badge'];

interface TextSpanProps extends TextProps {
  color?: ForegroundColor;
  weight?: FontWeight;
  ref?: Ref<Text>;
}

interface AppTextProps extends TextSpanProps {
  variant?: TypographyVariant;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'primary',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={
        COMPACT_VARIANTS.includes(variant) ? maxFontScale.compact : maxFontScale.content
      }
      style={[
        theme.typography[variant],
        { color: getForegroundColor(theme, color) },
        weight && { fontFamily: theme.fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

/** A run inside `AppText` that inherits every attribute it does not set. */
export function TextSpan({ color, weight, style, ...textProps }: TextSpanProps): ReactNode {
  const theme = useTheme();

  return (
    <Text
      style={[
        color && { color: getForegroundColor(theme, color) },
        weight && { fontFamily: theme.fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
