import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { playHaptic } from '@/utils/playHaptic';

import { useStyles } from './SwipeToReply.styles';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 72;

interface SwipeToReplyProps {
  isEnabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

/** The swipe goes to the left, because a swipe to the right is the system's back gesture. */
export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps): ReactNode {
  const styles = useStyles();
  const distance = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(distance.get() / REPLY_DISTANCE, 1);
    return { opacity: progress, transform: [{ scale: progress }] };
  });

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      if (distance.get() < REPLY_DISTANCE && -translationX >= REPLY_DISTANCE) {
        scheduleOnRN(playHaptic, 'light');
      }
      distance.set(Math.min(Math.max(-translationX, 0), MAX_DISTANCE));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && -translationX >= REPLY_DISTANCE) {
        scheduleOnRN(onReply);
      }
      distance.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon color="brand" icon={Reply} />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
