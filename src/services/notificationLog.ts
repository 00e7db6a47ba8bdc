import type { LocalNotification } from '@/device/notificationDisplay';

import { type AccountStorage, getAccountStorage } from './accountStorage';
import { fetchNotifications, type ServerNotification } from './notifications.service';

const STORAGE_KEY = 'notificationLog';
/** After a long absence only the newest are displayed; the Inbox has the rest. */
const MAX_MISSED_COUNT = 20;
const MAX_LOGGED_COUNT = 200;

/** What this installation has received, so that no notification is displayed twice. */
interface NotificationLog {
  receivedIds: string[];
  /** Only a fetch advances this, since the socket may have skipped an earlier notification. */
  lastFetchedSentAt: string | null;
}

let pendingUpdate: Promise<unknown> = Promise.resolve();

async function readLog(storage: AccountStorage): Promise<NotificationLog> {
  const json = await storage.getItem(STORAGE_KEY);
  return json ? JSON.parse(json) : { receivedIds: [], lastFetchedSentAt: null };
}

function toLocalNotification(notification: ServerNotification): LocalNotification {
  const { id, messageId, conversationId, topic, title, body, url, createdAt } = notification;
  // With the message's id, the notification can be cancelled when the message is deleted.
  return { id: messageId ?? id, conversationId, channelId: topic, title, body, url, createdAt };
}

/** Updates run one at a time: the socket, a fetch and the background task may overlap. */
function logNotifications(
  storage: AccountStorage,
  notifications: ServerNotification[],
  lastFetchedSentAt?: string,
): Promise<LocalNotification[]> {
  const update = pendingUpdate.then(async () => {
    const log = await readLog(storage);
    const newNotifications = notifications.filter(({ id }) => !log.receivedIds.includes(id));
    const receivedIds = [...log.receivedIds, ...newNotifications.map(({ id }) => id)];
    const nextLog: NotificationLog = {
      receivedIds: receivedIds.slice(-MAX_LOGGED_COUNT),
      lastFetchedSentAt: lastFetchedSentAt ?? log.lastFetchedSentAt,
    };
    await storage.setItem(STORAGE_KEY, JSON.stringify(nextLog));
    return newNotifications.filter(({ isRead }) => !isRead).map(toLocalNotification);
  });
  pendingUpdate = Promise.allSettled([update]);
  return update;
}

/** Resolves with `notification` if it is new and unread, and otherwise with an empty list. */
export function receiveNotification(
  notification: ServerNotification,
): Promise<LocalNotification[]> {
  return logNotifications(getAccountStorage(), [notification]);
}

/** Resolves with the unread notifications that have not been received yet, oldest first. */
export async function receiveMissedNotifications(): Promise<LocalNotification[]> {
  const storage = getAccountStorage();
  const { lastFetchedSentAt } = await readLog(storage);
  const newestFirst = await fetchNotifications(lastFetchedSentAt, MAX_MISSED_COUNT);
  return logNotifications(storage, [...newestFirst].reverse(), newestFirst[0]?.sentAt);
}
