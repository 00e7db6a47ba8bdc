import type { DeviceAdapters } from '@/device/deviceAdapters';

/** Called from the entry module, since a background launch mounts no component. */
export function registerBackgroundHandlers(deviceAdapters: DeviceAdapters): void {
  deviceAdapters.notificationDisplay.registerTapHandlers();
}
