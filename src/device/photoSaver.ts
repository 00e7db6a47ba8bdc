import type { RemoteFile } from './remoteFile';

export type SavePhotoResult = 'saved' | 'denied';

export interface PhotoSaver {
  /** Adds the image to the device's photos. Rejects when the download or the write fails. */
  savePhoto(file: RemoteFile): Promise<SavePhotoResult>;
}
