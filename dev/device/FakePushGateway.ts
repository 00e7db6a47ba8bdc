import type { LocalNotification } from '@/device/notificationDisplay';
import type { PushGateway } from '@/device/pushGateway';

type NotificationHandler = (notification: LocalNotification) => void;

export class FakePushGateway implements PushGateway {
  readonly token = 'fake-push-token';

  private readonly handlers = new Set<NotificationHandler>();

  register = async (): Promise<string> => this.token;

  onNotification = (handler: NotificationHandler): (() => void) => {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  };

  fireNotification(notification: LocalNotification): void {
    this.handlers.forEach((handler) => handler(notification));
  }

  /** Returns a gateway that delivers both the notifications of `gateway` and the fired ones. */
  combineWith(gateway: PushGateway): PushGateway {
    return {
      register: () => gateway.register(),
      onNotification: (handler) => {
        const subscriptions = [gateway.onNotification(handler), this.onNotification(handler)];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    };
  }
}
