import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/design/metrics';
import { ThemeProvider } from '@/design/ThemeProvider';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useStyles } from './Toast.styles';
import { useKeyboardHeight } from './useKeyboardHeight';

const ENTRY_ANIMATION = FadeInDown.duration(180);

/** Clears the tab bar, or a composer that rests on the keyboard. */
const BOTTOM_OFFSET = sizes.tabBar + 20;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  kind: 'success' | 'error';
  message: string;
  action?: ToastAction;
}

interface ToastProps extends ToastContent {
  onDismiss: () => void;
}

export function Toast({ kind, message, action, onDismiss }: ToastProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isError = kind === 'error';

  function handleActionPress() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={ENTRY_ANIMATION}
      pointerEvents={action ? 'auto' : 'none'}
      style={[styles.toast, { bottom: Math.max(keyboardHeight, insets.bottom) + BOTTOM_OFFSET }]}
    >
      {/* The toast's background is dark in both colour schemes. */}
      <ThemeProvider colorScheme="dark">
        <View accessible role={isError ? 'alert' : 'status'} style={styles.content}>
          <Icon color={isError ? 'red' : 'green'} icon={isError ? CircleAlert : CircleCheck} />
          <AppText style={styles.message} variant="secondary">
            {message}
          </AppText>
        </View>
        {action && (
          <Button
            label={action.label}
            onPress={handleActionPress}
            size="md"
            style={styles.action}
            variant="text"
          />
        )}
      </ThemeProvider>
    </Animated.View>
  );
}
