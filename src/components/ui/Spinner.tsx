import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type ForegroundColor, getForegroundColor } from '@/design/theme';
import { useTheme } from '@/design/ThemeProvider';

interface SpinnerProps {
  color?: ForegroundColor;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'brand', size = 'small' }: SpinnerProps): ReactNode {
  const { t } = useTranslation('ui');
  const theme = useTheme();

  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={getForegroundColor(theme, color)}
      role="progressbar"
      size={size}
    />
  );
}
