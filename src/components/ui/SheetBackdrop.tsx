import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppPressable } from './AppPressable';
import { useStyles } from './SheetBackdrop.styles';

interface SheetBackdropProps {
  isVisible: boolean;
  durationMs: number;
  onPress: () => void;
}

export function SheetBackdrop({ isVisible, durationMs, onPress }: SheetBackdropProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: durationMs }));
  }, [isVisible, durationMs, opacity]);

  return (
    <Animated.View style={[styles.backdrop, fadeStyle]}>
      <AppPressable
        feedback="none"
        label={t('dismiss')}
        onPress={() => onPress()}
        style={styles.target}
      />
    </Animated.View>
  );
}
