import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { AppRefreshControl } from '@/components/ui/AppRefreshControl';
import { ListCell } from '@/components/ui/ListCell';
import { ListFooterSpinner } from '@/components/ui/ListFooterSpinner';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { PageUnavailableState } from '@/components/wiki/PageUnavailableState';
import { RevisionRow } from '@/components/wiki/RevisionRow';
import { useWikiPage } from '@/hooks/wiki/useWikiPages';
import { useWikiRevisionList } from '@/hooks/wiki/useWikiRevisions';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function WikiHistoryScreen({ route }: ScreenProps<'WikiHistory'>): ReactNode {
  const { t } = useTranslation('wiki');
  const navigation = useAppNavigation();
  const { pageId } = route.params;
  const { data: page } = useWikiPage(pageId);
  const query = useWikiRevisionList(pageId);

  return (
    <Screen>
      <ScreenHeader
        onBack={navigation.goBack}
        subtitle={page?.displayTitle}
        title={t('history.title')}
      />
      <QueryView query={query} skeleton={<ListSkeleton />} unavailable={<PageUnavailableState />}>
        {(revisions) => (
          <FlashList
            CellRendererComponent={ListCell}
            ListFooterComponent={<ListFooterSpinner isVisible={query.isFetchingNextPage} />}
            data={revisions}
            keyExtractor={(revision) => String(revision.revisionNumber)}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            refreshControl={<AppRefreshControl onRefresh={query.refetch} />}
            renderItem={({ item }) => (
              <RevisionRow
                isCurrent={item === revisions[0]}
                onPress={() =>
                  navigation.navigate('WikiRevision', {
                    pageId,
                    revisionNumber: item.revisionNumber,
                  })
                }
                revision={item}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
