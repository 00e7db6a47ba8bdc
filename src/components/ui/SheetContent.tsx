import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useStyles } from './SheetContent.styles';
import { useKeyboardHeight } from './useKeyboardHeight';

export interface SheetContentProps {
  /** Requests closing: from the backdrop, the close button, a downward drag or Android back. */
  onClose: () => void;
  title?: string;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  isPadded?: boolean;
  /** Pass `false` when `children` scroll themselves. */
  isScrollable?: boolean;
  /** Uses the maximum height, so the sheet does not resize while its content is filtered. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export function SheetContent({
  onClose,
  title,
  header,
  footer,
  isPadded = true,
  isScrollable = true,
  isFullHeight = false,
  children,
}: SheetContentProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardHeight();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const maxHeight = frame.height - insets.top - spacing.xxxl;
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.sm;

  return (
    <View
      aria-label={title}
      onAccessibilityEscape={onClose}
      role="dialog"
      style={[{ maxHeight, paddingBottom }, isFullHeight && { height: maxHeight }]}
    >
      <View style={styles.handle} />
      {!!title && (
        <View style={styles.titleRow}>
          <AppText numberOfLines={2} role="heading" style={styles.title} variant="title">
            {title}
          </AppText>
          <IconButton color="muted" icon={X} iconSize="md" label={t('close')} onPress={onClose} />
        </View>
      )}
      {!!header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={isPadded && styles.padded}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          // Content that fits leaves the drag gesture to the sheet.
          scrollEnabled={Math.floor(contentHeight) > Math.ceil(viewportHeight)}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, isPadded && styles.padded]}>{children}</View>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}
