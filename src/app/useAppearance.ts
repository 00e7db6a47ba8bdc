import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import { useThemePreference } from '@/contexts/themePreference';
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

/** Applies the theme to the system's dialogs, and to the window that shows during transitions. */
export function useSystemAppearance(): void {
  const { systemAppearance } = useDeviceAdapters();
  const { themePreference } = useThemePreference();
  const backgroundColor = useTheme().colors.background.screen;

  useEffect(() => {
    systemAppearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [systemAppearance, themePreference]);

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);
}
