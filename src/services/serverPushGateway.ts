import type { SocketClient } from '@/api/socketClient';
import type { LocalNotification } from '@/device/notificationDisplay';
import type { PushGateway } from '@/device/pushGateway';
import { logFailure } from '@/utils/logFailure';

import { getAccountStorage } from './accountStorage';
import { getStoredId } from './getStoredId';
import { receiveMissedNotifications, receiveNotification } from './notificationLog';

const TOKEN_KEY = 'pushToken';

/** Push without a vendor: socket events, and a fetch on launch, reconnect and foreground. */
export function createServerPushGateway(socketClient: SocketClient): PushGateway {
  return {
    register: () => getStoredId(getAccountStorage(), TOKEN_KEY),

    onNotification(handler) {
      let isSubscribed = true;

      function deliverNotifications(receiving: Promise<LocalNotification[]>): void {
        receiving.then((notifications) => {
          // A response can arrive after its account has signed out.
          if (isSubscribed) {
            notifications.forEach((notification) => handler(notification));
          }
        }, logFailure('Receiving notifications'));
      }

      const removeCreatedListener = socketClient.addListener('notification.created', (payload) =>
        deliverNotifications(receiveNotification(payload)),
      );
      const removeResumedListener = socketClient.addListener('connection.resumed', () =>
        deliverNotifications(receiveMissedNotifications()),
      );
      return () => {
        isSubscribed = false;
        removeCreatedListener();
        removeResumedListener();
      };
    },
  };
}
