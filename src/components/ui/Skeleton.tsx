import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useStyles } from './Skeleton.styles';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Animates the blocks inside it and presents them to screen readers as one loading indicator. */
export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
      );
    }
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={t('loading')}
      role="progressbar"
      style={[styles.container, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = 7,
  style,
}: SkeletonBlockProps): ReactNode {
  const styles = useStyles();

  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

export function SkeletonCircle({ size }: { size: number }): ReactNode {
  return <SkeletonBlock height={size} radius={size / 2} width={size} />;
}
