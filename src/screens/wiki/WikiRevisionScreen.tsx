import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/common/QueryView';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useToast } from '@/components/ui/ToastProvider';
import { MarkdownPreview } from '@/components/wiki/markdown/MarkdownPreview';
import { PageUnavailableState } from '@/components/wiki/PageUnavailableState';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useRevisionByline } from '@/hooks/wiki/useRevisionByline';
import { useWikiPage } from '@/hooks/wiki/useWikiPages';
import { useRestoreWikiRevision, useWikiRevision } from '@/hooks/wiki/useWikiRevisions';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { WikiPage } from '@/services/wiki.service';

import { useStyles } from './WikiRevisionScreen.styles';

export function WikiRevisionScreen({ route }: ScreenProps<'WikiRevision'>): ReactNode {
  const { t } = useTranslation('wiki');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { pageId, revisionNumber } = route.params;
  const { data: page } = useWikiPage(pageId);
  const query = useWikiRevision(pageId, revisionNumber);
  const restoration = useRestoreWikiRevision(revisionNumber);
  const byline = useRevisionByline(query.data);

  async function confirmRestore(currentPage: WikiPage): Promise<void> {
    const isConfirmed = await confirm({
      title: t('restore.title', { revisionNumber }),
      message: t('restore.message'),
      confirmLabel: t('restore.confirm'),
    });
    if (isConfirmed) {
      restoration.mutate(currentPage, {
        onSuccess() {
          toast.showSuccess(t('restore.done', { revisionNumber }));
          navigation.goBack();
        },
      });
    }
  }

  return (
    <Screen>
      <ScreenHeader
        hasDivider
        onBack={navigation.goBack}
        subtitle={byline}
        title={t('history.revision', { revisionNumber })}
      />
      <QueryView
        query={query}
        skeleton={<ListSkeleton variant="text" />}
        unavailable={<PageUnavailableState />}
      >
        {({ title, body }) => (
          <MarkdownPreview body={body} relatedTasks={page?.relatedTasks ?? []} title={title} />
        )}
      </QueryView>
      {query.data && page?.canEdit && page.revisionNumber > revisionNumber && (
        <View style={styles.footer}>
          <Button
            disabled={!isOnline}
            icon={RotateCcw}
            isLoading={restoration.isPending}
            label={t('restore.action')}
            onPress={() => void confirmRestore(page)}
          />
        </View>
      )}
    </Screen>
  );
}
