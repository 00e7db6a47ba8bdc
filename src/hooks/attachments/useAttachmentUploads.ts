import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '@/components/ui/ToastProvider';
import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import type { CompletedUpload } from '@/services/attachments.service';
import { type Upload, UploadQueue } from '@/services/uploadQueue';
import { MAX_ATTACHMENT_COUNT } from '@/utils/attachmentRules';

import { type FilePicker, useFilePicker } from './useFilePicker';

export interface AttachmentUploads {
  items: Upload[];
  picker: FilePicker;
  retryUpload: (upload: Upload) => void;
  removeUpload: (upload: Upload) => void;
  clearUploads: () => void;
  /** Resolves with null, and nothing may be saved, if a file failed or was removed meanwhile. */
  waitForUploads: () => Promise<CompletedUpload[] | null>;
}

/** The new files of a message or task. `existingCount` files already count towards the limit. */
export function useAttachmentUploads({ existingCount = 0 } = {}): AttachmentUploads {
  const { t } = useTranslation('attachments');
  const toast = useToast();
  const { attachmentPicker } = useDeviceAdapters();
  const [queue] = useState(() => new UploadQueue(attachmentPicker));
  const { uploads } = useStore(queue.store);
  const picker = useFilePicker({
    remainingCount: MAX_ATTACHMENT_COUNT - existingCount - uploads.length,
    onPicked: queue.addFiles,
  });

  useEffect(() => queue.clearUploads, [queue]);

  async function waitForUploads() {
    const result = await queue.waitForUploads();
    if (result.status === 'failed') {
      toast.showError(t('upload.incomplete'));
    }
    return result.status === 'completed' ? result.uploads : null;
  }

  return {
    items: uploads,
    picker,
    retryUpload: queue.startUpload,
    removeUpload: queue.removeUpload,
    clearUploads: queue.clearUploads,
    waitForUploads,
  };
}
