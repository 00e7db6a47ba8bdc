import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { themes } from '@/design/theme';
import type { LocalNotification, NotificationDisplay } from '@/device/notificationDisplay';
import type { PushGateway } from '@/device/pushGateway';
import { i18n } from '@/locales/i18n';

import { getStoredId } from './getStoredId';
import { registerDevice, TOPICS } from './notifications.service';

/** Outside the account's storage, so that it outlives a sign-out. */
const ENDPOINT_ID_KEY = 'device.endpointId';

export async function registerPushToken(pushGateway: PushGateway): Promise<void> {
  const token = await pushGateway.register();
  const endpointId = await getStoredId(AsyncStorage, ENDPOINT_ID_KEY);
  await registerDevice({ token, platform: Platform.OS, endpointId });
}

/** One Android channel per topic. Android drops a notification of an unknown channel. */
export function createTopicChannels(display: NotificationDisplay, language: string): Promise<void> {
  const t = i18n.getFixedT(language, 'notifications');
  return display.createChannels(TOPICS.map((topic) => ({ id: topic, name: t(`topics.${topic}`) })));
}

export function showNotification(
  display: NotificationDisplay,
  notification: LocalNotification,
): Promise<void> {
  return display.displayNotification(notification, themes.light.colors.fill.accent);
}
