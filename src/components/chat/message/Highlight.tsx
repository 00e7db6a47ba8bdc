import { type ReactNode, useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useStyles } from './Highlight.styles';

const INITIAL_OPACITY = 0.25;
const FADE_DELAY_MS = 3_000;
const FADE_DURATION_MS = 800;

/** Tints its parent for a few seconds. */
export function Highlight(): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(INITIAL_OPACITY);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reduced motion skips the fade; it must not skip the delay, or nothing would be shown.
    const fade = withTiming(0, { duration: FADE_DURATION_MS });
    opacity.set(withDelay(FADE_DELAY_MS, fade, ReduceMotion.Never));
  }, [opacity]);

  return <Animated.View style={[styles.highlight, fadeStyle]} testID="message-highlight" />;
}
