import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { PageUnavailableState } from '@/components/wiki/PageUnavailableState';
import { WikiPageView } from '@/components/wiki/WikiPageView';
import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import { useWikiPage } from '@/hooks/wiki/useWikiPages';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function WikiPageScreen({ route }: ScreenProps<'WikiPage'>): ReactNode {
  const { t } = useTranslation('wiki');
  const navigation = useAppNavigation();
  const query = useWikiPage(route.params.pageId, { refetchInterval: useVisibleRefetchInterval() });

  return (
    <Screen>
      {!query.data && <ScreenHeader onBack={navigation.goBack} title={t('title')} />}
      <QueryView
        query={query}
        skeleton={<ListSkeleton variant="text" />}
        unavailable={<PageUnavailableState />}
      >
        {(page) => (
          <WikiPageView
            isRevalidating={query.isFetching && !query.isFetchedAfterMount}
            onRefresh={query.refetch}
            page={page}
            section={route.params}
          />
        )}
      </QueryView>
    </Screen>
  );
}
