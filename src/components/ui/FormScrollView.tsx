import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useStyles } from './FormScrollView.styles';

/** The gap between the caret and the keyboard, which leaves the field's error visible. */
const KEYBOARD_GAP = 72;

interface FormScrollViewProps extends ScrollViewProps {
  isCentered?: boolean;
}

export function FormScrollView({
  isCentered = false,
  contentContainerStyle,
  ...scrollViewProps
}: FormScrollViewProps): ReactNode {
  const styles = useStyles();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_GAP}
      contentContainerStyle={[styles.content, isCentered && styles.centered, contentContainerStyle]}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}
