import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { createAccountStore } from '@/contexts/accountStore';
import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import type { NotificationPermission } from '@/device/notificationDisplay';
import { logFailure } from '@/utils/logFailure';

const PERMISSION_KEY = ['notificationPermission'];

const usePromptStore = createAccountStore('notificationPrompt', { isAnswered: false });

interface NotificationPermissionState {
  permission: NotificationPermission | undefined;
  requestPermission(): void;
  openSettings(): void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notificationDisplay } = useDeviceAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notificationDisplay.getPermission(),
    networkMode: 'always',
    // The user may return from the system settings.
    refetchOnWindowFocus: true,
    meta: { isPersisted: false },
  });

  return {
    permission,
    requestPermission() {
      notificationDisplay
        .requestPermission()
        .then((answer) => queryClient.setQueryData(PERMISSION_KEY, answer))
        .catch(logFailure('Requesting the notification permission'));
    },
    openSettings() {
      notificationDisplay.openSettings().catch(logFailure('Opening the system settings'));
    },
  };
}

/** Gives the reason before the system prompt, which iOS shows only once. Asks once per sign-in. */
export function usePermissionPrompt(): void {
  const { t } = useTranslation('notifications');
  const confirm = useConfirm();
  const { permission, requestPermission } = useNotificationPermission();
  const isAnswered = usePromptStore((state) => state.isAnswered);

  const showPrompt = useEffectEvent(async () => {
    const isAccepted = await confirm({
      title: t('permission.title'),
      message: t('permission.reason'),
      confirmLabel: t('permission.allow'),
      cancelLabel: t('permission.later'),
    });
    usePromptStore.setState({ isAnswered: true });
    if (isAccepted) {
      requestPermission();
    }
  });

  useEffect(() => {
    if (permission === 'undetermined' && !isAnswered) {
      void showPrompt();
    }
  }, [permission, isAnswered]);
}
