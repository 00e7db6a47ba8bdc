import type { AttachmentPicker } from './attachmentPicker';
import type { BackgroundTask } from './backgroundTask';
import type { DateTimePicker } from './dateTimePicker';
import type { FileCache } from './fileCache';
import type { FileOpener } from './fileOpener';
import type { ImageViewerComponent } from './imageViewer';
import type { LinkSharer } from './linkSharer';
import type { NotificationDisplay } from './notificationDisplay';
import type { PhotoSaver } from './photoSaver';
import type { PushGatewayFactory } from './pushGateway';
import type { SystemAppearance } from './systemAppearance';
import type { TokenStorage } from './tokenStorage';

/** The device capabilities that an entry point hands to the app. */
export interface DeviceAdapters {
  tokenStorage: TokenStorage;
  attachmentPicker: AttachmentPicker;
  fileCache: FileCache;
  photoSaver: PhotoSaver;
  fileOpener: FileOpener;
  linkSharer: LinkSharer;
  ImageViewer: ImageViewerComponent;
  dateTimePicker: DateTimePicker;
  notificationDisplay: NotificationDisplay;
  backgroundTask: BackgroundTask;
  systemAppearance: SystemAppearance;
  createPushGateway: PushGatewayFactory;
}
