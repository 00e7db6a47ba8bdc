import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';

interface DiscardGuard {
  /** Call after a successful save, before navigating away. */
  allowLeaving(): void;
}

/** Asks before the screen closes by button, gesture or Android back while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
