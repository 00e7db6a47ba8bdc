import type { ReactNode } from 'react';
import { type NativeEvent, useKeyboardHandler } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from './KeyboardInsetView.styles';
import { useKeyboardHeight } from './useKeyboardHeight';

/**
 * Keeps `children` above the keyboard and the home bar. It must reach the bottom of the window.
 * `KeyboardAvoidingView` would have to measure its position, which fails on iOS for a pushed
 * screen that is not in the window yet.
 */
export function KeyboardInsetView({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboardHeight = useSharedValue(useKeyboardHeight());
  const insetStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(keyboardHeight.get(), bottomInset),
  }));

  const followKeyboard = ({ height }: NativeEvent) => {
    'worklet';
    keyboardHeight.set(height);
  };
  useKeyboardHandler({ onMove: followKeyboard, onEnd: followKeyboard }, []);

  return <Animated.View style={[styles.container, insetStyle]}>{children}</Animated.View>;
}
