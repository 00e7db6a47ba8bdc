import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { NotificationDisplay } from '../notificationDisplay';
import { NotificationTapRelay } from '../notificationTapRelay';
import { buildGroupSummary, buildNotification, getGroupSummaryId } from './notifeeNotification';
import { getPermission, requestPermission } from './notificationPermission';

export function createNativeNotificationDisplay(): NotificationDisplay {
  const tapRelay = new NotificationTapRelay();
  const publishedTapKeys = new Set<string>();

  // A cold start can report one tap both as an event and as the initial notification.
  function publishTapOnce({ id, data }: Notification = {}) {
    // A group summary keeps its id across messages, so the key includes the creation time.
    const tapKey = `${id} ${data?.createdAt}`;
    if (typeof data?.url === 'string' && !publishedTapKeys.has(tapKey)) {
      publishedTapKeys.add(tapKey);
      tapRelay.publishTap(data.url);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      publishTapOnce(detail.notification);
    }
  }

  return {
    getPermission,
    requestPermission,

    // notifee's own function does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    createChannels: (channels) =>
      notifee.createChannels(
        channels.map(({ id, name }) => ({
          id,
          name,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        })),
      ),

    async displayNotification(localNotification, accentColor) {
      const { conversationId } = localNotification;
      const notification = buildNotification(localNotification, accentColor);
      await notifee.displayNotification(notification);
      if (Platform.OS === 'android' && conversationId !== null) {
        await notifee.displayNotification(buildGroupSummary(notification, conversationId));
      }
    },

    async cancelNotification(notificationId) {
      const displayedNotifications = await notifee.getDisplayedNotifications();
      const target = displayedNotifications.find(({ id }) => id === notificationId);
      const conversationId = target?.notification.data?.conversationId;
      await notifee.cancelDisplayedNotification(notificationId);
      if (typeof conversationId !== 'string') {
        return;
      }
      // A summary without members would show the cancelled text by itself.
      const summaryId = getGroupSummaryId(conversationId);
      const hasOtherMember = displayedNotifications.some(
        ({ id, notification }) =>
          notification.data?.conversationId === conversationId &&
          id !== notificationId &&
          id !== summaryId,
      );
      if (!hasOtherMember) {
        await notifee.cancelDisplayedNotification(summaryId);
      }
    },

    async cancelConversationNotifications(conversationId) {
      const displayedNotifications = await notifee.getDisplayedNotifications();
      for (const { id, notification } of displayedNotifications) {
        if (id !== undefined && notification.data?.conversationId === conversationId) {
          await notifee.cancelDisplayedNotification(id);
        }
      }
    },

    cancelAllNotifications: () => notifee.cancelAllNotifications(),

    setBadgeCount: (count) => notifee.setBadgeCount(count),

    registerTapHandlers() {
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
    },

    onNotificationTap(handler) {
      // Android reads the initial notification from the activity, which exists once React mounts.
      void notifee
        .getInitialNotification()
        .then((initialTap) => publishTapOnce(initialTap?.notification));
      return tapRelay.addHandler(handler);
    },
  };
}
