import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/common/useFormatters';

import { useStyles } from './InboxRow.styles';

interface InboxRowProps {
  /** The parts of the accessible name, which the time follows. Empty parts are left out. */
  labelParts: (string | false | null | undefined)[];
  picture: ReactNode;
  title: ReactNode;
  timestamp: string;
  preview: ReactNode;
  previewLineCount?: number;
  /** Icons and badges after the preview. */
  indicators?: ReactNode;
  onPress: () => void;
  /** Opened by a long press, and offered to a screen reader under `label`. */
  menu?: { label: string; onOpen: () => void };
}

/** The layout that conversations, mentions and search results share. */
export function InboxRow({
  labelParts,
  picture,
  title,
  timestamp,
  preview,
  previewLineCount = 1,
  indicators,
  onPress,
  menu,
}: InboxRowProps): ReactNode {
  const styles = useStyles();
  const time = useFormatters().formatListTimestamp(timestamp);

  return (
    <AppPressable
      accessibilityActions={menu && [{ name: 'longpress', label: menu.label }]}
      feedback="highlight"
      label={[...labelParts, time].filter(Boolean).join(', ')}
      onAccessibilityAction={menu?.onOpen}
      onLongPress={menu?.onOpen}
      onPress={onPress}
      style={styles.row}
    >
      {picture}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText numberOfLines={1} style={styles.text} variant="title">
            {title}
          </AppText>
          <AppText color="muted" variant="caption">
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            color="secondary"
            numberOfLines={previewLineCount}
            style={styles.text}
            variant="secondary"
          >
            {preview}
          </AppText>
          {indicators}
        </View>
      </View>
    </AppPressable>
  );
}
