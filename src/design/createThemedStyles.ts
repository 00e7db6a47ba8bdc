import { StyleSheet } from 'react-native';

import { type ColorScheme, type Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a `useStyles` hook. `buildStyles` runs once per theme, on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(theme: Theme): Styles {
    const styles = cache[theme.colorScheme] ?? StyleSheet.create(buildStyles(theme));
    cache[theme.colorScheme] = styles;
    return styles;
  }

  return function useStyles() {
    // The React Compiler would hoist this nested hook out of the closure that holds `getStyles`.
    'use no memo';
    return getStyles(useTheme());
  };
}
