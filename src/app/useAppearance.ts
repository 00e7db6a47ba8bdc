import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/design/ThemeProvider';

export function useNavigationTheme(): NavigationTheme {
  const { colors, colorScheme } = useTheme();
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.text.brand,
      background: colors.background.screen,
      card: colors.background.surface,
      text: colors.text.primary,
      border: colors.border.divider,
      notification: colors.fill.unread,
    },
  };
}

/** Colours the window behind the app, which shows during transitions and under the keyboard. */
export function useSystemAppearance(): void {
  const backgroundColor = useTheme().colors.background.screen;
  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);
}
