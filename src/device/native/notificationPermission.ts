import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { NotificationPermission } from '../notificationDisplay';

const ANDROID_13_API_LEVEL = 33;
const PROMPT_SHOWN_KEY = 'device.notificationPromptShown';

const PERMISSION_BY_STATUS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

// Android 13 and later report DENIED also before the first prompt, so the app records the prompt.
async function isAndroidPromptPending(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) {
    return false;
  }
  return (await AsyncStorage.getItem(PROMPT_SHOWN_KEY)) === null;
}

export async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.DENIED && (await isAndroidPromptPending())) {
    return 'undetermined';
  }
  return PERMISSION_BY_STATUS[authorizationStatus];
}

export async function requestPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.requestPermission();
  await AsyncStorage.setItem(PROMPT_SHOWN_KEY, 'true');
  return PERMISSION_BY_STATUS[authorizationStatus];
}
