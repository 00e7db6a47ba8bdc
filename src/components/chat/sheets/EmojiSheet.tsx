import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmojiSelector, { Categories } from 'react-native-emoji-selector';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/design/ThemeProvider';

import { useStyles } from './EmojiSheet.styles';

const CATEGORY_NAMES = [
  'emotion',
  'people',
  'nature',
  'food',
  'activities',
  'places',
  'objects',
  'symbols',
  'flags',
] as const;
const COLUMN_COUNT = 7;

interface EmojiSheetProps {
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

/** The library draws only the grid: its search bar and tabs have fixed colours and no labels. */
export function EmojiSheet({ onSelect, onClose }: EmojiSheetProps): ReactNode {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const styles = useStyles();
  const [categoryName, setCategoryName] = useState<(typeof CATEGORY_NAMES)[number]>('emotion');
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase().replace(/ /g, '_');
  const shownCategoryName = searchTerm ? 'all' : categoryName;

  return (
    <Sheet
      header={
        <SearchField
          onChangeText={setSearchText}
          placeholder={t('emoji.search')}
          value={searchText}
        />
      }
      isFullHeight
      isOpen
      isPadded={false}
      isScrollable={false}
      onClose={onClose}
      title={t('reactions.add')}
    >
      {!searchTerm && (
        <View>
          <ChipRow>
            {CATEGORY_NAMES.map((name) => (
              <Chip
                isSelected={name === categoryName}
                key={name}
                label={t(`emoji.categories.${name}`)}
                onPress={() => setCategoryName(name)}
                role="radio"
              />
            ))}
          </ChipRow>
        </View>
      )}
      <View style={styles.grid}>
        <EmojiSelector
          category={Categories[shownCategoryName]}
          columns={COLUMN_COUNT}
          // The library reads `category` only when it mounts.
          key={shownCategoryName}
          onEmojiSelected={onSelect}
          shouldInclude={(emoji: { short_names: string[] }) =>
            emoji.short_names.some((name) => name.includes(searchTerm))
          }
          showHistory={false}
          showSearchBar={false}
          showSectionTitles={false}
          showTabs={false}
          theme={colors.fill.accent}
        />
      </View>
    </Sheet>
  );
}
