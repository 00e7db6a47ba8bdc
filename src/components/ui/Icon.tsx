import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconSize } from '@/design/metrics';
import { type ForegroundColor, getForegroundColor } from '@/design/theme';
import { useTheme } from '@/design/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  size?: IconSize | number;
  color?: ForegroundColor;
  strokeWidth?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 'md',
  color = 'secondary',
  strokeWidth = 2,
}: IconProps): ReactNode {
  const theme = useTheme();

  return (
    <View aria-hidden>
      <Glyph
        color={getForegroundColor(theme, color)}
        size={typeof size === 'number' ? size : theme.sizes.icon[size]}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
