import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/design/ThemeProvider';

import { useStyles } from './Screen.styles';

interface ScreenProps {
  background?: 'screen' | 'surface';
  /** Pass `false` when the last child applies the bottom inset itself. Above a tab bar there is none. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

export function Screen({
  background = 'screen',
  hasBottomInset = true,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background[background],
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: hasBottomInset && !isAboveTabBar ? insets.bottom : 0,
        },
      ]}
    >
      {/* Absolutely positioned children ignore padding, so they need a parent inside the insets. */}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}
