import BottomSheet, { BottomSheetView, useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, View } from 'react-native';
import { Easing } from 'react-native-reanimated';

import type { SheetProps } from './Sheet';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContent } from './SheetContent';
import { useStyles } from './SheetLayer.styles';

const ANIMATION_DURATION_MS = 240;
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Distance that a finger travels before the sheet follows it, so taps and scrolling come first. */
const DRAG_THRESHOLD = 16;

/** Time for the owner's response to `onClose` to arrive as a new `isOpen`. */
const REOPEN_DELAY_MS = 100;

interface SheetLayerProps extends SheetProps {
  isTopmost: boolean;
  onClosed: () => void;
}

/** One sheet of the stack with its backdrop, from its entry animation to the end of its exit. */
export function SheetLayer({
  isOpen,
  isTopmost,
  onClosed,
  ...contentProps
}: SheetLayerProps): ReactNode {
  const { onClose } = contentProps;
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const animationConfigs = useBottomSheetTimingConfigs(ANIMATION_CONFIG);
  const [dragDismissalCount, setDragDismissalCount] = useState(0);
  const requestClose = useEffectEvent(onClose);
  const finishClosing = useEffectEvent(onClosed);

  useEffect(() => {
    if (!isTopmost) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost]);

  useEffect(() => {
    if (isOpen) {
      return;
    }
    sheetRef.current?.forceClose();
    // A timer, because the library reports no close for a sheet that had not finished opening.
    const timer = setTimeout(() => finishClosing(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  // The owner may keep `isOpen` true after a drag, for example to ask about unsaved text.
  useEffect(() => {
    if (!isOpen || dragDismissalCount === 0) {
      return;
    }
    const timer = setTimeout(() => sheetRef.current?.expand(), REOPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen, dragDismissalCount]);

  function handleDragDismissal() {
    if (isOpen) {
      onClose();
      setDragDismissalCount((count) => count + 1);
    }
  }

  return (
    <View aria-hidden={!isTopmost} pointerEvents={isOpen ? 'auto' : 'none'} style={styles.layer}>
      <SheetBackdrop durationMs={ANIMATION_DURATION_MS} isVisible={isOpen} onPress={onClose} />
      <BottomSheet
        accessibilityLabel={null}
        accessibilityRole={null}
        accessible={false}
        activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
        animationConfigs={animationConfigs}
        backgroundComponent={null}
        enableOverDrag={false}
        enablePanDownToClose
        handleComponent={null}
        onClose={handleDragDismissal}
        overDragResistanceFactor={0}
        ref={sheetRef}
        style={styles.sheet}
      >
        <BottomSheetView>
          <SheetContent {...contentProps} />
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}
