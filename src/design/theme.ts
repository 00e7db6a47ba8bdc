import {
  type Colors,
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Tone,
  type Tones,
} from './colors';
import { opacity, radius, sizes, spacing } from './metrics';
import { shadows } from './shadows';
import { fonts, typography } from './typography';

export type ColorScheme = 'light' | 'dark';

const sharedTokens = { fonts, opacity, radius, shadows, sizes, spacing, typography };

export type Theme = typeof sharedTokens & {
  colorScheme: ColorScheme;
  colors: Colors;
  tones: Tones;
};

export const themes: Record<ColorScheme, Theme> = {
  light: { ...sharedTokens, colorScheme: 'light', colors: lightColors, tones: lightTones },
  dark: { ...sharedTokens, colorScheme: 'dark', colors: darkColors, tones: darkTones },
};

/** The colours that text and icons can take. */
export type ForegroundColor = keyof Colors['text'] | Tone;

export function getForegroundColor(theme: Theme, color: ForegroundColor): string {
  return isTone(color) ? theme.tones[color].foreground : theme.colors.text[color];
}

function isTone(color: ForegroundColor): color is Tone {
  return color in lightTones;
}
