import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/components/ui/ToastProvider';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCopyPageLink } from '@/hooks/wiki/useCopyPageLink';
import { useDeleteWikiPage } from '@/hooks/wiki/useWikiPages';
import { setWikiDraft } from '@/hooks/wiki/wikiDrafts';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { WikiPage } from '@/services/wiki.service';

export function WikiPageMenu({ page }: { page: WikiPage }): ReactNode {
  const { t } = useTranslation(['wiki', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const copyPageLink = useCopyPageLink();
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useDeleteWikiPage(() => {
    setWikiDraft(page.id, undefined);
    toast.showSuccess(t('delete.done'));
    navigation.goBack();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message', { title: page.displayTitle }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(page.id);
    }
  }

  const actions: SheetAction[] = [
    { label: t('page.copyLink'), icon: Link, onPress: () => copyPageLink(page.id) },
  ];
  if (page.canReadRevisions) {
    actions.push({
      label: t('history.title'),
      icon: History,
      onPress: () => navigation.navigate('WikiHistory', { pageId: page.id }),
    });
  }
  if (page.canEdit) {
    actions.push({
      label: t('delete.action'),
      icon: Trash,
      isDestructive: true,
      disabled: !isOnline,
      onPress: () => void confirmDeletion(),
    });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        isLoading={deletion.isPending}
        label={t('page.menu')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={page.displayTitle}
      />
    </>
  );
}
