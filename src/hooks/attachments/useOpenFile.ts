import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/ToastProvider';
import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import type { Attachment } from '@/services/attachments.service';

import { useRemoteFiles } from './useRemoteFiles';

/** Downloads the file and hands it to the system's share sheet. */
export function useOpenFile(attachment: Attachment): { openFile: () => void; isOpening: boolean } {
  const { t } = useTranslation('attachments');
  const toast = useToast();
  const { fileOpener } = useDeviceAdapters();
  const { getRemoteFile } = useRemoteFiles();
  const { mutate, isPending } = useMutation({
    mutationFn: () => fileOpener.openFile(getRemoteFile(attachment)),
    onError: () => toast.showError(t('openFailed')),
  });

  return {
    isOpening: isPending,
    openFile: () => {
      if (!isPending) {
        mutate();
      }
    },
  };
}
