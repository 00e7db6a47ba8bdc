import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import type { SheetContentProps } from './SheetContent';
import { useSheetStack } from './SheetProvider';

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Runs after the exit animation. */
  onClosed?: () => void;
}

/**
 * A modal bottom sheet. Its content renders inside `SheetProvider`, so contexts mounted below the
 * provider, such as the screen's navigation, are not available to it.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose } = props;
  const navigation = useContext(NavigationContext);
  const ownerId = useId();
  const { showSheet, hideSheet } = useSheetStack();

  useLayoutEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    return () => hideSheet(ownerId);
  }, [isOpen, ownerId, hideSheet]);

  // A layout effect updates the content within the same event, so a controlled input keeps its caret.
  useLayoutEffect(() => {
    if (props.isOpen) {
      showSheet(ownerId, props);
    }
  }, [props, ownerId, showSheet]);

  // A notification or a link can open another screen, which the sheet must not cover.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );

  return null;
}
