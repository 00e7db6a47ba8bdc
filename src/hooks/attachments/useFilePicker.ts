import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/ToastProvider';
import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import type { PickedFile, PickResult } from '@/device/attachmentPicker';
import { validateFiles } from '@/utils/attachmentRules';
import { logFailure } from '@/utils/logFailure';

const MAX_LISTED_REFUSALS = 3;

export type FileSource = 'camera' | 'photoLibrary' | 'documents';

interface FilePickerOptions {
  /** How many more files may be added. */
  remainingCount: number;
  /** Receives the files that are within the limits; there is at least one. */
  onPicked: (files: PickedFile[]) => void;
}

export interface FilePicker {
  isSheetOpen: boolean;
  /** True while a system picker is open or its selection is being read. */
  isPicking: boolean;
  /** The source whose permission the user refused. */
  deniedSource: FileSource | null;
  openSheet: () => void;
  closeSheet: () => void;
  /** Opens the source directly. A refused permission opens the sheet, which explains it. */
  pickFiles: (source: FileSource) => void;
}

export function useFilePicker({ remainingCount, onPicked }: FilePickerOptions): FilePicker {
  const { t } = useTranslation('attachments');
  const toast = useToast();
  const { attachmentPicker } = useDeviceAdapters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [deniedSource, setDeniedSource] = useState<FileSource | null>(null);

  const pickers: Record<FileSource, () => Promise<PickResult>> = {
    camera: () => attachmentPicker.takePhoto(),
    photoLibrary: () => attachmentPicker.pickPhotos({ selectionLimit: remainingCount }),
    documents: () => attachmentPicker.pickDocuments(),
  };

  function runIfBelowLimit(action: () => void) {
    if (remainingCount > 0) {
      action();
    } else {
      toast.showError(t('errors.too_many_attachments'));
    }
  }

  function closeSheet() {
    setIsSheetOpen(false);
    setDeniedSource(null);
  }

  function acceptFiles(files: PickedFile[]) {
    const { acceptedFiles, refusedFiles } = validateFiles(files, remainingCount);
    if (refusedFiles.length > 0) {
      const lines = refusedFiles
        .slice(0, MAX_LISTED_REFUSALS)
        .map(({ file, code }) => t('fileError', { name: file.name, reason: t(`errors.${code}`) }));
      toast.showError(lines.join('\n'));
    }
    if (acceptedFiles.length > 0) {
      onPicked(acceptedFiles);
    }
  }

  async function openSystemPicker(source: FileSource) {
    setIsPicking(true);
    const result = await pickers[source]().catch(logFailure(`Picking from ${source}`));
    setIsPicking(false);

    if (result === undefined) {
      closeSheet();
      toast.showError(t(source === 'camera' ? 'picker.cameraFailed' : 'picker.failed'));
    } else if (result.status === 'denied') {
      setDeniedSource(source);
      setIsSheetOpen(true);
    } else if (result.status === 'picked') {
      closeSheet();
      acceptFiles(result.files);
    }
  }

  return {
    isSheetOpen,
    isPicking,
    deniedSource,
    openSheet: () => runIfBelowLimit(() => setIsSheetOpen(true)),
    closeSheet,
    pickFiles: (source) => {
      if (!isPicking) {
        runIfBelowLimit(() => void openSystemPicker(source));
      }
    },
  };
}
