import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoSaver } from '../photoSaver';
import { downloadFile } from './downloadFile';

const ANDROID_11_API_LEVEL = 30;

async function requestAddAccess(): Promise<boolean> {
  // From Android 11, an app adds its own images to MediaStore without a permission.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) {
    return true;
  }
  const writeOnly = true;
  const { granted } = await requestPermissionsAsync(writeOnly);
  return granted;
}

export const nativePhotoSaver: PhotoSaver = {
  async savePhoto(remoteFile) {
    if (!(await requestAddAccess())) {
      return 'denied';
    }
    const file = await downloadFile(remoteFile);
    try {
      await Asset.create(file.uri);
      return 'saved';
    } finally {
      file.parentDirectory.delete();
    }
  },
};
