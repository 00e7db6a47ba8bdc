import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import type { Schema } from '@/api/types';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { spacing } from '@/design/metrics';

import { useStyles } from './HeadingSheet.styles';

/** Above this count the sheet takes the full height and virtualizes its rows. */
const MAX_STATIC_ROW_COUNT = 30;

type Heading = Schema<'WikiHeading'>;

interface HeadingSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  headings: Heading[];
  selectedSlug?: string;
  onSelect: (heading: Heading) => void;
  renderAction?: (heading: Heading) => ReactNode;
  /** Shown before the first heading. */
  leadingContent?: ReactElement;
}

/** The outline of a page, indented by heading level. */
export function HeadingSheet({
  headings,
  selectedSlug,
  onSelect,
  renderAction,
  leadingContent,
  ...sheetProps
}: HeadingSheetProps): ReactNode {
  const { t } = useTranslation('wiki');
  const styles = useStyles();
  const topLevel = headings.reduce((level, heading) => Math.min(level, heading.level), Infinity);
  const isVirtualized = headings.length > MAX_STATIC_ROW_COUNT;

  function renderRow(heading: Heading): ReactElement {
    const text = heading.text || t('contents.untitledSection');
    const isSelected = heading.slug === selectedSlug;
    return (
      <View key={heading.slug} style={[styles.row, isSelected && styles.selectedRow]}>
        <AppPressable
          feedback="highlight"
          label={text}
          onPress={() => onSelect(heading)}
          style={styles.button}
        >
          <AppText
            color={heading.level === topLevel ? 'primary' : 'secondary'}
            numberOfLines={2}
            style={{ marginStart: (heading.level - topLevel) * spacing.lg }}
            weight={heading.level === topLevel ? 'medium' : 'regular'}
          >
            {text}
          </AppText>
        </AppPressable>
        {renderAction && <View style={styles.action}>{renderAction(heading)}</View>}
      </View>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      isFullHeight={isVirtualized}
      isPadded={false}
      isScrollable={!isVirtualized}
    >
      {leadingContent}
      {isVirtualized ? (
        <FlatList
          data={headings}
          initialNumToRender={MAX_STATIC_ROW_COUNT}
          keyExtractor={(heading) => heading.slug}
          renderItem={({ item }) => renderRow(item)}
        />
      ) : (
        headings.map(renderRow)
      )}
    </Sheet>
  );
}
