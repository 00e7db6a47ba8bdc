import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native-gesture-handler';

import { QueryView } from '@/components/common/QueryView';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useDisplayedHeadings } from '@/hooks/wiki/useDisplayedHeadings';
import { useWikiPage, useWikiPageList } from '@/hooks/wiki/useWikiPages';
import type { WikiLink, WikiPageSummary } from '@/services/wiki.service';

import { HeadingSheet } from './HeadingSheet';
import { WikiListEmptyState } from './WikiListEmptyState';
import { useStyles } from './WikiLinkPicker.styles';
import { WikiPageRow } from './WikiPageRow';

interface PageResultsProps {
  searchText: string;
  onSelect: (page: WikiPageSummary) => void;
}

function PageResults({ searchText, onSelect }: PageResultsProps): ReactNode {
  const styles = useStyles();
  const query = useWikiPageList(searchText);

  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(pages) => (
        <FlatList
          ListEmptyComponent={<WikiListEmptyState searchText={searchText} />}
          contentContainerStyle={styles.results}
          data={pages}
          keyboardShouldPersistTaps="handled"
          onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
          renderItem={({ item }) => <WikiPageRow onPress={onSelect} page={item} />}
        />
      )}
    </QueryView>
  );
}

interface WikiLinkPickerProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (link: WikiLink) => void;
}

/** Two sheets: the first finds a page, the second offers all of it or one section. */
export function WikiLinkPicker({ isOpen, onClose, onSelect }: WikiLinkPickerProps): ReactNode {
  const { t } = useTranslation('wiki');
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [chosenPage, setChosenPage] = useState<WikiPageSummary>();
  const pageQuery = useWikiPage(chosenPage?.id);
  const headings = useDisplayedHeadings(pageQuery.data);

  function selectTarget(headingSlug: string | null, headingText: string | null): void {
    if (chosenPage) {
      setChosenPage(undefined);
      onClose();
      onSelect({
        pageId: chosenPage.id,
        pageTitle: chosenPage.displayTitle,
        headingSlug,
        headingText,
      });
    }
  }

  return (
    <>
      <Sheet
        header={
          <SearchField
            onChangeText={setSearchText}
            placeholder={t('list.search')}
            value={searchText}
          />
        }
        isFullHeight
        isOpen={isOpen}
        isPadded={false}
        isScrollable={false}
        onClose={onClose}
        onClosed={() => setSearchText('')}
        title={t('links.attach')}
      >
        <PageResults onSelect={setChosenPage} searchText={searchText} />
      </Sheet>
      <HeadingSheet
        headings={headings}
        isOpen={chosenPage !== undefined}
        leadingContent={
          <>
            <ListRow
              leading={<IconTile icon={BookOpen} />}
              onPress={() => selectTarget(null, null)}
              title={t('links.wholePage')}
            />
            <QueryView query={pageQuery} skeleton={<ListSkeleton rowCount={2} variant="text" />}>
              {() =>
                headings.length > 0 && (
                  <AppText color="secondary" style={styles.sectionsLabel} variant="label">
                    {t('links.sections')}
                  </AppText>
                )
              }
            </QueryView>
          </>
        }
        onClose={() => setChosenPage(undefined)}
        onSelect={({ slug, text }) => selectTarget(slug, text)}
        title={chosenPage?.displayTitle}
      />
    </>
  );
}
