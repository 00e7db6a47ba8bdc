import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

/** Says why push cannot appear on this phone, and how to change that. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation('notifications');
  const { permission, requestPermission, openSettings } = useNotificationPermission();

  if (permission === 'denied') {
    return (
      <Notice
        action={{ label: t('permission.openSettings'), onPress: openSettings }}
        kind="warning"
        message={t('permission.deniedMessage')}
        title={t('permission.deniedTitle')}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        action={{ label: t('permission.allow'), onPress: requestPermission }}
        message={t('permission.reason')}
      />
    );
  }
  return null;
}
