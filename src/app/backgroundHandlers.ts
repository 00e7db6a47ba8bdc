import { configureApiClient, hasApiToken } from '@/api/apiClient';
import type { DeviceAdapters } from '@/device/deviceAdapters';
import { getInterfaceLanguage } from '@/locales/i18n';
import { activateAccountStorage } from '@/services/accountStorage';
import { fetchUnreadConversationIds } from '@/services/conversations.service';
import { receiveMissedNotifications } from '@/services/notificationLog';
import { createTopicChannels, showNotification } from '@/services/push.service';
import { readStoredSession } from '@/services/sessionStorage';

async function showMissedNotifications({
  tokenStorage,
  notificationDisplay,
}: DeviceAdapters): Promise<void> {
  const session = await readStoredSession(tokenStorage);
  if (!session?.user.workspace) {
    return;
  }
  // A mounted app has configured the client itself, with its handler for a refused token.
  if (!hasApiToken()) {
    configureApiClient({ serverUrl: session.serverUrl, token: session.token });
    activateAccountStorage(session.user.id);
  }
  await createTopicChannels(notificationDisplay, getInterfaceLanguage(session.user.readLanguage));
  const unreadIds = await fetchUnreadConversationIds();
  // Last, since a notification that has been received is never returned again.
  const notifications = await receiveMissedNotifications();
  const isStillSignedIn = (await tokenStorage.readToken()) === session.token;
  if (isStillSignedIn) {
    for (const notification of notifications) {
      await showNotification(notificationDisplay, notification);
    }
    await notificationDisplay.setBadgeCount(unreadIds.length);
  }
}

/** Called from the entry module, since a background launch mounts no component. */
export function registerBackgroundHandlers(deviceAdapters: DeviceAdapters): void {
  deviceAdapters.notificationDisplay.registerTapHandlers();
  deviceAdapters.backgroundTask.defineTask(() => showMissedNotifications(deviceAdapters));
}
