import type { DeviceAdapters } from '@/device/deviceAdapters';

import { FakeAttachmentPicker } from './FakeAttachmentPicker';
import { FakeBackgroundTask } from './FakeBackgroundTask';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeFileCache } from './FakeFileCache';
import { FakeFileOpener } from './FakeFileOpener';
import { FakeImageViewer } from './FakeImageViewer';
import { FakeLinkSharer } from './FakeLinkSharer';
import { FakeNotificationDisplay } from './FakeNotificationDisplay';
import { FakePhotoSaver } from './FakePhotoSaver';
import { FakePushGateway } from './FakePushGateway';
import { FakeSystemAppearance } from './FakeSystemAppearance';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeTokenStorage } from './FakeTokenStorage';

export interface FakeDeviceAdapters extends DeviceAdapters {
  attachmentPicker: FakeAttachmentPicker;
  fileCache: FakeFileCache;
  photoSaver: FakePhotoSaver;
  fileOpener: FakeFileOpener;
  linkSharer: FakeLinkSharer;
  notificationDisplay: FakeNotificationDisplay;
  backgroundTask: FakeBackgroundTask;
  systemAppearance: FakeSystemAppearance;
  pushGateway: FakePushGateway;
}

declare global {
  /** Set by `exposeFakes`. */
  var crewlineFakes: FakeDeviceAdapters;
}

export function createFakeDeviceAdapters(): FakeDeviceAdapters {
  const pushGateway = new FakePushGateway();
  return {
    tokenStorage: new FakeTokenStorage(),
    attachmentPicker: new FakeAttachmentPicker(),
    fileCache: new FakeFileCache(),
    photoSaver: new FakePhotoSaver(),
    fileOpener: new FakeFileOpener(),
    linkSharer: new FakeLinkSharer(),
    ImageViewer: FakeImageViewer,
    dateTimePicker: {
      presentation: 'inline',
      DatePicker: FakeDatePicker,
      TimePicker: FakeTimePicker,
    },
    notificationDisplay: new FakeNotificationDisplay(),
    backgroundTask: new FakeBackgroundTask(),
    systemAppearance: new FakeSystemAppearance(),
    pushGateway,
    createPushGateway: () => pushGateway,
  };
}

/** Lets Playwright and the debugger console control and inspect the stand-ins. */
export function exposeFakes(fakes: FakeDeviceAdapters): void {
  globalThis.crewlineFakes = fakes;
}
