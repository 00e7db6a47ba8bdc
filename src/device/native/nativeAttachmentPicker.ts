import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { AttachmentPicker, PickedFile, PickResult } from '../attachmentPicker';
import { JPEG_QUALITY, normalizeImage } from './pickedImage';
import { createUploadBody } from './uploadBody';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';
const ANDROID_10_API_LEVEL = 29;

async function requestCameraAccess(): Promise<boolean> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (granted && Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL) {
    // On these versions launchCameraAsync also rejects without the storage permission.
    const status = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
    return status === 'granted';
  }
  return granted;
}

function readImageAsset(asset: ImagePicker.ImagePickerAsset): Promise<PickedFile> {
  // `asset.fileSize` describes the original on Android, not the exported copy that is uploaded.
  const exportedFile = new File(asset.uri);
  return normalizeImage({
    uri: asset.uri,
    name: asset.fileName ?? exportedFile.name,
    mimeType: asset.mimeType ?? UNKNOWN_MIME_TYPE,
    sizeBytes: exportedFile.size,
    dimensions: { width: asset.width, height: asset.height },
  });
}

async function readDocumentAsset(asset: DocumentPicker.DocumentPickerAsset): Promise<PickedFile> {
  const file = {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? UNKNOWN_MIME_TYPE,
    sizeBytes: asset.size ?? new File(asset.uri).size,
    dimensions: null,
  };
  return file.mimeType.startsWith('image/') ? normalizeImage(file) : file;
}

/** Both pickers report a cancellation as `assets: null`. */
async function readSelection<Asset>(
  assets: Asset[] | null,
  readAsset: (asset: Asset) => Promise<PickedFile>,
): Promise<PickResult> {
  if (assets === null) {
    return { status: 'cancelled' };
  }
  const files: PickedFile[] = [];
  // Sequential, because each conversion holds a decoded bitmap in memory.
  for (const asset of assets) {
    files.push(await readAsset(asset));
  }
  return { status: 'picked', files };
}

export const nativeAttachmentPicker: AttachmentPicker = {
  async takePhoto() {
    if (!(await requestCameraAccess())) {
      return { status: 'denied' };
    }
    const { assets } = await ImagePicker.launchCameraAsync({
      mediaTypes: ['images'],
      quality: JPEG_QUALITY,
    });
    return readSelection(assets, readImageAsset);
  },

  // The system photo picker shares only the selected photos and needs no permission.
  async pickPhotos({ selectionLimit }) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      orderedSelection: true,
      // Below 1, Android re-encodes HEIC as JPEG but still reports the original MIME type.
      quality: 1,
    });
    return readSelection(assets, readImageAsset);
  },

  async pickDocuments() {
    const { assets } = await DocumentPicker.getDocumentAsync({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: true,
    });
    return readSelection(assets, readDocumentAsset);
  },

  createUploadBody,

  openSettings: () => Linking.openSettings(),
};
