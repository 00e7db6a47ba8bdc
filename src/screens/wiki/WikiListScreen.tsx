import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { AppRefreshControl } from '@/components/ui/AppRefreshControl';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { LargeTitleHeader } from '@/components/ui/LargeTitleHeader';
import { ListCell } from '@/components/ui/ListCell';
import { ListFooterSpinner } from '@/components/ui/ListFooterSpinner';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { WikiListEmptyState } from '@/components/wiki/WikiListEmptyState';
import { WikiPageRow } from '@/components/wiki/WikiPageRow';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import { useWikiPageList } from '@/hooks/wiki/useWikiPages';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { WikiPageSummary } from '@/services/wiki.service';

import { useStyles } from './WikiListScreen.styles';

export function WikiListScreen(): ReactNode {
  const { t } = useTranslation('wiki');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { canEditWiki } = useCurrentUser().permissions;
  const [searchText, setSearchText] = useState('');
  const query = useWikiPageList(searchText, { refetchInterval: useVisibleRefetchInterval() });

  const createPage = canEditWiki ? () => navigation.navigate('WikiEditor') : undefined;
  const openPage = (page: WikiPageSummary) => navigation.navigate('WikiPage', { pageId: page.id });

  return (
    <Screen>
      <LargeTitleHeader title={t('title')}>
        <SearchField
          onChangeText={setSearchText}
          placeholder={t('list.search')}
          value={searchText}
        />
      </LargeTitleHeader>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(pages) =>
          pages.length === 0 ? (
            <WikiListEmptyState onCreate={createPage} searchText={searchText} />
          ) : (
            <FlashList
              CellRendererComponent={ListCell}
              ListFooterComponent={<ListFooterSpinner isVisible={query.isFetchingNextPage} />}
              contentContainerStyle={styles.list}
              data={pages}
              keyExtractor={(page) => page.id}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              // A page that is saved moves to the top, and must not push itself out of view.
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
              refreshControl={<AppRefreshControl onRefresh={query.refetch} />}
              renderItem={({ item }) => <WikiPageRow onPress={openPage} page={item} />}
            />
          )
        }
      </QueryView>
      {createPage && (
        <FloatingButton icon={Plus} label={t('editor.newTitle')} onPress={createPage} />
      )}
    </Screen>
  );
}
