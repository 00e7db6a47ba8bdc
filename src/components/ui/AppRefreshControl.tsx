import { type ReactNode, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/design/ThemeProvider';

interface AppRefreshControlProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** Spins from the pull until `onRefresh` settles, so background refetches show no indicator. */
export function AppRefreshControl({
  onRefresh,
  ...controlProps
}: AppRefreshControlProps): ReactNode {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  // On Android the scroll view passes itself to this element as `children` in `controlProps`.
  return (
    <RefreshControl
      colors={[colors.fill.accent]}
      onRefresh={handleRefresh}
      progressBackgroundColor={colors.background.surface}
      refreshing={isRefreshing}
      tintColor={colors.fill.accent}
      {...controlProps}
    />
  );
}
