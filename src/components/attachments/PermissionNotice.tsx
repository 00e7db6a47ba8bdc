import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import { logFailure } from '@/utils/logFailure';

interface PermissionNoticeProps {
  permission: 'camera' | 'photoLibrary' | 'photoSaving';
}

/** Explains a refused permission and leads to the system settings. */
export function PermissionNotice({ permission }: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { attachmentPicker } = useDeviceAdapters();

  function openSettings() {
    attachmentPicker.openSettings().catch(logFailure('Opening the system settings'));
  }

  return (
    <Notice
      action={{ label: t('permission.openSettings'), onPress: openSettings }}
      kind="warning"
      message={t(`permission.${permission}.message`)}
      title={t(`permission.${permission}.title`)}
    />
  );
}
