import { useTheme } from '@/design/ThemeProvider';
import type { PickerAppearance } from '@/device/dateTimePicker';

export function usePickerAppearance(): PickerAppearance {
  const { colorScheme, colors } = useTheme();
  return {
    colorScheme,
    accentColor: colors.fill.brand,
    onAccentColor: colors.text.onFill,
    textColor: colors.text.primary,
    mutedTextColor: colors.text.muted,
  };
}
