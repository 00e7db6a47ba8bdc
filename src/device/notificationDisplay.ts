/** `undetermined`: the system prompt has not been shown yet. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** An Android notification category, listed by `name` in the system settings. */
export interface NotificationChannel {
  id: string;
  name: string;
}

export interface LocalNotification {
  /** Displaying an id again replaces that notification. */
  id: string;
  /** Notifications of one conversation are grouped. */
  conversationId: string | null;
  /** The id of a channel passed to `createChannels`. */
  channelId: string;
  /** Plain text. */
  title: string;
  /** Plain text. */
  body: string;
  /** The deep link that a tap opens. */
  url: string;
  /** An ISO 8601 timestamp. */
  createdAt: string;
}

export interface NotificationDisplay {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Creates the channels, or renames them after a change of language. */
  createChannels(channels: NotificationChannel[]): Promise<void>;
  /** `accentColor` tints the icon on Android. */
  displayNotification(notification: LocalNotification, accentColor: string): Promise<void>;
  cancelNotification(notificationId: string): Promise<void>;
  cancelConversationNotifications(conversationId: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Sets the iOS icon badge. Android launchers count the displayed notifications instead. */
  setBadgeCount(count: number): Promise<void>;
  /** Call once from the entry module, so that taps are received before React mounts. */
  registerTapHandlers(): void;
  /**
   * Reports each tap once, from the foreground, the background or a cold start. A tap that
   * happened without a subscriber goes to the next one. Returns the unsubscribe function.
   */
  onNotificationTap(handler: (url: string) => void): () => void;
}
