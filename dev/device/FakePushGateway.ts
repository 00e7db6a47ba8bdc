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
}
