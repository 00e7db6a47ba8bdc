import { Appearance, Platform } from 'react-native';

import type { DeviceAdapters } from '../deviceAdapters';
import { dialogDateTimePicker } from './dialogDateTimePicker';
import { inlineDateTimePicker } from './inlineDateTimePicker';
import { nativeAttachmentPicker } from './nativeAttachmentPicker';
import { nativeBackgroundTask } from './nativeBackgroundTask';
import { nativeFileCache } from './nativeFileCache';
import { nativeFileOpener } from './nativeFileOpener';
import { NativeImageViewer } from './NativeImageViewer';
import { nativeLinkSharer } from './nativeLinkSharer';
import { createNativeNotificationDisplay } from './nativeNotificationDisplay';
import { nativePhotoSaver } from './nativePhotoSaver';
import { nativeTokenStorage } from './nativeTokenStorage';

export const nativeDeviceAdapters: Omit<DeviceAdapters, 'createPushGateway'> = {
  tokenStorage: nativeTokenStorage,
  attachmentPicker: nativeAttachmentPicker,
  fileCache: nativeFileCache,
  photoSaver: nativePhotoSaver,
  fileOpener: nativeFileOpener,
  linkSharer: nativeLinkSharer,
  ImageViewer: NativeImageViewer,
  dateTimePicker: Platform.OS === 'android' ? dialogDateTimePicker : inlineDateTimePicker,
  notificationDisplay: createNativeNotificationDisplay(),
  backgroundTask: nativeBackgroundTask,
  systemAppearance: Appearance,
};
