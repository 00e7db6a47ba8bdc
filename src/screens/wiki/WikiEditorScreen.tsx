import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { WikiEditor } from '@/components/wiki/editor/WikiEditor';
import { PageUnavailableState } from '@/components/wiki/PageUnavailableState';
import { useWikiPage } from '@/hooks/wiki/useWikiPages';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function WikiEditorScreen({ route }: ScreenProps<'WikiEditor'>): ReactNode {
  const { t } = useTranslation('wiki');
  const navigation = useAppNavigation();
  const pageId = route.params?.pageId;
  const query = useWikiPage(pageId);

  // A deletion clears the cached page, but must not close an editor that holds typed text.
  const [lastPage, setLastPage] = useState(query.data);
  if (query.data && query.data !== lastPage) {
    setLastPage(query.data);
  }

  return (
    <Screen background="surface" hasBottomInset={false}>
      {pageId === undefined || lastPage ? (
        <WikiEditor isDeleted={!!lastPage && !query.data} page={lastPage} />
      ) : (
        <>
          <ScreenHeader backIcon="close" onBack={navigation.goBack} title={t('editor.editTitle')} />
          <QueryView
            query={query}
            skeleton={<ListSkeleton variant="text" />}
            unavailable={<PageUnavailableState />}
          >
            {() => null}
          </QueryView>
        </>
      )}
    </Screen>
  );
}
