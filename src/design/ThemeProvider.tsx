import { createContext, type ReactNode, useContext } from 'react';

import { type ColorScheme, type Theme, themes } from './theme';

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
