import { useMutation } from '@tanstack/react-query';

import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import { useSessionActions } from '@/contexts/SessionContext';
import type { PickedFile } from '@/device/attachmentPicker';
import { useErrorToast } from '@/hooks/common/useErrorToast';
import { removeAvatar, setAvatar, uploadFile } from '@/services/attachments.service';

import { type FilePicker, useFilePicker } from './useFilePicker';

interface ProfilePhoto {
  picker: FilePicker;
  removePhoto: () => void;
  isSaving: boolean;
}

export function useProfilePhoto(): ProfilePhoto {
  const { attachmentPicker } = useDeviceAdapters();
  const { updateUser } = useSessionActions();

  async function replacePhoto(file: PickedFile | undefined) {
    if (!file) {
      return removeAvatar();
    }
    const { attachment } = await uploadFile(attachmentPicker, file);
    return setAvatar(attachment.id);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: replacePhoto,
    onSuccess: (user) => updateUser(user),
    onError: useErrorToast(),
  });
  const picker = useFilePicker({ remainingCount: 1, onPicked: ([file]) => mutate(file) });

  return {
    picker,
    isSaving: isPending,
    removePhoto: () => {
      picker.closeSheet();
      mutate(undefined);
    },
  };
}
