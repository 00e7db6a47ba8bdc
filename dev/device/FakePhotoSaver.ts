import type { PhotoSaver, SavePhotoResult } from '@/device/photoSaver';
import type { RemoteFile } from '@/device/remoteFile';

import { verifyDownload } from './verifyDownload';

export class FakePhotoSaver implements PhotoSaver {
  readonly savedPhotos: RemoteFile[] = [];
  isPermissionGranted = true;
  /** While set, `savePhoto` rejects with it. */
  downloadError: Error | null = null;

  savePhoto = async (file: RemoteFile): Promise<SavePhotoResult> => {
    if (!this.isPermissionGranted) {
      return 'denied';
    }
    if (this.downloadError) {
      throw this.downloadError;
    }
    await verifyDownload(file);
    this.savedPhotos.push(file);
    return 'saved';
  };
}
