import Eye from 'lucide-react-native/icons/eye';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { WikiPage } from '@/services/wiki.service';

interface ConflictSheetProps {
  /** The page as someone else saved it. */
  page: WikiPage;
  isOpen: boolean;
  onClose: () => void;
  onOverwrite: () => void;
  onDiscard: () => void;
}

export function ConflictSheet({
  page,
  onOverwrite,
  onDiscard,
  ...sheetProps
}: ConflictSheetProps): ReactNode {
  const { t } = useTranslation('wiki');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const revisionParams = { pageId: page.id, revisionNumber: page.revisionNumber };

  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          label: t('conflict.view'),
          icon: Eye,
          onPress: () => navigation.navigate('WikiRevision', revisionParams),
        },
        {
          label: t('conflict.overwrite'),
          description: t('conflict.overwriteHint'),
          icon: Save,
          disabled: !isOnline,
          onPress: onOverwrite,
        },
        {
          label: t('conflict.discard'),
          description: t('conflict.discardHint'),
          icon: Trash,
          isDestructive: true,
          onPress: onDiscard,
        },
      ]}
      header={
        <AppText color="secondary" variant="secondary">
          {t('conflict.message')}
        </AppText>
      }
      title={t('conflict.title')}
    />
  );
}
