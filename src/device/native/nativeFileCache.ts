import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileCache } from '../fileCache';
import { DOWNLOAD_DIRECTORY_NAME } from './downloadFile';

const CACHE_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  // The pickers and the JPEG conversion write their copies to these directories.
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
  // The Android disk cache of React Native's own Image, which the image viewer uses.
  'image_cache',
];

export const nativeFileCache: FileCache = {
  async clearFiles() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },
};
