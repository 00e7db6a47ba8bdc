import type { PreferenceChanges } from '@/hooks/notifications/usePreferences';
import {
  CHANNELS,
  type Preferences,
  type ServerNotification,
  type TelegramLink,
  TOPICS,
} from '@/services/notifications.service';
import { generateId } from '@/utils/generateId';

import { type FakeRequest, paginateRows } from '../fakeRequest';
import type { FakeServer } from '../FakeServer';

export class FakeNotificationsApi {
  readonly preferences: Preferences = {
    channels: { push: true, email: true, telegram: true },
    topics: { mention: true, assignment: true, status: true, due_soon: true, message: true },
    topicChannels: TOPICS.flatMap((topic) =>
      CHANNELS.map((channel) => ({
        topic,
        channel,
        enabled: channel === 'push' || (topic !== 'status' && topic !== 'message'),
      })),
    ),
    quietHours: { enabled: false, start: '22:00', end: '07:00' },
    availableChannels: CHANNELS,
    isTelegramConnected: false,
  };

  readonly telegramLink: TelegramLink = {
    linkCode: 'K7M2QX9D',
    botUsername: 'crewline_bot',
    botUrl: 'https://t.me/crewline_bot?start=K7M2QX9D',
    expiresInSeconds: 600,
  };

  /** Newest first. */
  private readonly notifications: ServerNotification[] = [];

  constructor(private readonly server: FakeServer) {
    const { http } = server;
    http.addRoute('GET /prefs', () => this.preferences);
    http.addRoute('PATCH /prefs', ({ body }: FakeRequest<PreferenceChanges>) =>
      this.updatePreferences(body),
    );
    http.addRoute('POST /devices', () => undefined);
    http.addRoute('GET /notifications', ({ query }) => {
      const sentAfter = query.get('sentAfter') ?? '';
      const rows = this.notifications.filter(({ sentAt }) => sentAt > sentAfter);
      return paginateRows(rows, query);
    });
    http.addRoute('POST /telegram/code', () => this.telegramLink);
    http.addRoute('DELETE /telegram', () => this.setTelegramConnected(false));
  }

  /** Stores a push notification without emitting it, as if the socket had missed it. */
  addNotification(fields: Partial<ServerNotification> = {}): ServerNotification {
    const sentAt = new Date(Date.now() + this.notifications.length).toISOString();
    const conversationId = fields.conversationId ?? generateId();
    const notification: ServerNotification = {
      id: generateId(),
      topic: 'message',
      title: 'Design crew',
      body: 'Jonas Weber: Lunch?',
      url: `crewline://conversations/${conversationId}`,
      taskId: null,
      conversationId,
      messageId: generateId(),
      isRead: false,
      createdAt: sentAt,
      sentAt,
      ...fields,
    };
    this.notifications.unshift(notification);
    return notification;
  }

  setTelegramConnected(isConnected: boolean): void {
    this.preferences.isTelegramConnected = isConnected;
    this.server.socket.emitEvent('prefs.updated', this.preferences);
  }

  private updatePreferences(changes: PreferenceChanges): Preferences {
    const { channels, topics, topicChannels, quietHours } = this.preferences;
    Object.assign(channels, changes.channels);
    Object.assign(topics, changes.topics);
    Object.assign(quietHours, changes.quietHours);
    for (const change of changes.topicChannels ?? []) {
      const index = topicChannels.findIndex(
        ({ channel, topic }) => channel === change.channel && topic === change.topic,
      );
      topicChannels[index] = change;
    }
    this.server.socket.emitEvent('prefs.updated', this.preferences);
    return this.preferences;
  }
}
