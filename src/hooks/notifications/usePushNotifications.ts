import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useSocketClient } from '@/contexts/ConnectionContext';
import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import type { PushGateway } from '@/device/pushGateway';
import { useSocketEvent } from '@/hooks/common/useSocketEvent';
import { unreadTotalQuery } from '@/hooks/inbox/useUnreadTotal';
import { openDeepLink } from '@/navigation/deepLinks';
import { createTopicChannels, registerPushToken, showNotification } from '@/services/push.service';
import { logFailure } from '@/utils/logFailure';

import { useNotificationPermission, usePermissionPrompt } from './useNotificationPermission';
import { isConversationOpen } from './useNotificationSuppression';

function useRegistration(pushGateway: PushGateway): void {
  const { backgroundTask } = useDeviceAdapters();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      registerPushToken(pushGateway).catch(logFailure('Registering the device'));
    }
  }, [pushGateway, isOnline]);

  useEffect(() => {
    backgroundTask.registerTask().catch(logFailure('Registering the background task'));
  }, [backgroundTask]);
}

function useDisplay(pushGateway: PushGateway): void {
  const { notificationDisplay } = useDeviceAdapters();
  const { language } = useTranslation().i18n;

  useEffect(() => {
    createTopicChannels(notificationDisplay, language).catch(logFailure('Creating the channels'));
  }, [notificationDisplay, language]);

  useEffect(
    () =>
      pushGateway.onNotification((notification) => {
        if (!isConversationOpen(notification.conversationId)) {
          showNotification(notificationDisplay, notification).catch(
            logFailure('Displaying a notification'),
          );
        }
      }),
    [pushGateway, notificationDisplay],
  );

  useEffect(() => notificationDisplay.onNotificationTap(openDeepLink), [notificationDisplay]);
}

/** Cancels the notifications of deleted messages and of conversations no longer visible. */
function useCancellation(): void {
  const { notificationDisplay } = useDeviceAdapters();
  const logCancellationFailure = logFailure('Cancelling notifications');

  function cancelConversation(conversationId: string): void {
    notificationDisplay
      .cancelConversationNotifications(conversationId)
      .catch(logCancellationFailure);
  }

  useSocketEvent('conversation.removed', ({ id }) => cancelConversation(id));
  useSocketEvent('task.removed', ({ conversationId }) => cancelConversation(conversationId));
  useSocketEvent('message.updated', ({ id, deletedAt }) => {
    if (deletedAt) {
      notificationDisplay.cancelNotification(id).catch(logCancellationFailure);
    }
  });
}

/** The app icon shows the number of the Inbox tab's badge. */
function useAppBadge(): void {
  const { notificationDisplay } = useDeviceAdapters();
  // iOS ignores the count until the permission is granted.
  const { permission } = useNotificationPermission();
  const { data: unreadCount } = useQuery(unreadTotalQuery);

  useEffect(() => {
    if (unreadCount !== undefined && permission === 'granted') {
      notificationDisplay.setBadgeCount(unreadCount).catch(logFailure('Setting the app badge'));
    }
  }, [notificationDisplay, unreadCount, permission]);
}

/** Displays notifications and routes their taps. Mounted once while signed in. */
export function usePushNotifications(): void {
  const { createPushGateway } = useDeviceAdapters();
  const socketClient = useSocketClient();
  const [pushGateway] = useState(() => createPushGateway(socketClient));

  useRegistration(pushGateway);
  useDisplay(pushGateway);
  useCancellation();
  useAppBadge();
  usePermissionPrompt();
}
