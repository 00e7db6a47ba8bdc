import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/ToastProvider';
import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import type { Attachment } from '@/services/attachments.service';

import { useRemoteFiles } from './useRemoteFiles';

interface PhotoSaving {
  savePhoto: () => void;
  isSaving: boolean;
  isDenied: boolean;
}

export function useSavePhoto(image: Attachment): PhotoSaving {
  const { t } = useTranslation('attachments');
  const toast = useToast();
  const { photoSaver } = useDeviceAdapters();
  const { getRemoteFile } = useRemoteFiles();
  const { mutate, isPending, data } = useMutation({
    mutationFn: () => photoSaver.savePhoto(getRemoteFile(image)),
    onSuccess: (result) => {
      if (result === 'saved') {
        toast.showSuccess(t('viewer.saved'));
      }
    },
    onError: () => toast.showError(t('viewer.saveFailed')),
  });

  return { savePhoto: () => mutate(), isSaving: isPending, isDenied: data === 'denied' };
}
