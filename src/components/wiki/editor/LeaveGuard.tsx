import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface LeaveGuardProps {
  isActive: boolean;
  onKeepDraft: () => void;
  onDiscard: () => void;
}

/** Asks what to do with unsaved text before the editor closes. */
export function LeaveGuard({ isActive, onKeepDraft, onDiscard }: LeaveGuardProps): ReactNode {
  const { t } = useTranslation('wiki');
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function leaveAfter(handleDraft: () => void): void {
    handleDraft();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ActionSheet
      actions={[
        {
          label: t('leave.keep'),
          description: t('leave.keepHint'),
          icon: PencilLine,
          onPress: () => leaveAfter(onKeepDraft),
        },
        {
          label: t('leave.discard'),
          icon: Trash,
          isDestructive: true,
          onPress: () => leaveAfter(onDiscard),
        },
      ]}
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      title={t('leave.title')}
    />
  );
}
