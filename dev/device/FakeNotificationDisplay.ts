import type {
  LocalNotification,
  NotificationChannel,
  NotificationDisplay,
  NotificationPermission,
} from '@/device/notificationDisplay';
import { NotificationTapRelay } from '@/device/notificationTapRelay';

export class FakeNotificationDisplay implements NotificationDisplay {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the prompt that appears while `permission` is `undetermined`. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  channels: NotificationChannel[] = [];
  displayedNotifications: LocalNotification[] = [];
  badgeCount = 0;
  openSettingsCount = 0;

  private readonly tapRelay = new NotificationTapRelay();

  getPermission = async (): Promise<NotificationPermission> => this.permission;

  requestPermission = async (): Promise<NotificationPermission> => {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  };

  openSettings = async (): Promise<void> => {
    this.openSettingsCount += 1;
  };

  createChannels = async (channels: NotificationChannel[]): Promise<void> => {
    this.channels = channels;
  };

  displayNotification = async (notification: LocalNotification): Promise<void> => {
    if (this.permission === 'granted') {
      this.removeNotifications(({ id }) => id === notification.id);
      this.displayedNotifications.push(notification);
    }
  };

  cancelNotification = async (notificationId: string): Promise<void> => {
    this.removeNotifications(({ id }) => id === notificationId);
  };

  cancelConversationNotifications = async (conversationId: string): Promise<void> => {
    this.removeNotifications((notification) => notification.conversationId === conversationId);
  };

  cancelAllNotifications = async (): Promise<void> => {
    this.displayedNotifications = [];
  };

  setBadgeCount = async (count: number): Promise<void> => {
    this.badgeCount = count;
  };

  // Taps come from tapNotification, so there is no system event to subscribe to.
  registerTapHandlers = (): void => {};

  onNotificationTap = (handler: (url: string) => void): (() => void) =>
    this.tapRelay.addHandler(handler);

  /** A tap before the app subscribes behaves like a cold start. */
  tapNotification(notificationId: string): void {
    const notification = this.displayedNotifications.find(({ id }) => id === notificationId);
    if (!notification) {
      throw new Error(`No displayed notification has notificationId "${notificationId}"`);
    }
    this.removeNotifications(({ id }) => id === notificationId);
    this.tapRelay.publishTap(notification.url);
  }

  private removeNotifications(predicate: (notification: LocalNotification) => boolean): void {
    this.displayedNotifications = this.displayedNotifications.filter((item) => !predicate(item));
  }
}
