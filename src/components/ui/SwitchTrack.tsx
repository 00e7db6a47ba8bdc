import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { THUMB_TRAVEL, useStyles } from './SwitchTrack.styles';

const ANIMATION_DURATION_MS = 150;

/** The drawing of a switch. Its parent handles the press and carries the role. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}
