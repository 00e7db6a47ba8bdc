import { apiClient } from '@/api/apiClient';
import type { Page, Schema } from '@/api/types';

export type Channel = Schema<'NotificationChannel'>;
export type Topic = Schema<'NotificationTopic'>;
export type ServerNotification = Schema<'NotificationRead'>;
export type Preferences = Schema<'NotificationPreferences'>;
export type PreferencesUpdate = Schema<'NotificationPreferencesUpdate'>;
export type TelegramLink = Schema<'TelegramLink'>;

export const CHANNELS: Channel[] = ['push', 'email', 'telegram'];
export const TOPICS: Topic[] = ['mention', 'assignment', 'status', 'due_soon', 'message'];

export async function fetchPreferences(): Promise<Preferences> {
  return (await apiClient.get<Preferences>('/prefs')).data;
}

export async function updatePreferences(changes: PreferencesUpdate): Promise<Preferences> {
  return (await apiClient.patch<Preferences>('/prefs', changes)).data;
}

/** The newest `limit` notifications since this sign-in, newest first. */
export async function fetchNotifications(
  sentAfter: string | null,
  limit: number,
): Promise<ServerNotification[]> {
  const params = { sentAfter, limit, sinceSignIn: true };
  return (await apiClient.get<Page<ServerNotification>>('/notifications', { params })).data.items;
}

export async function registerDevice(registration: Schema<'DeviceRegistration'>): Promise<void> {
  await apiClient.post('/devices', registration);
}

export async function createTelegramLink(): Promise<TelegramLink> {
  return (await apiClient.post<TelegramLink>('/telegram/code')).data;
}

export async function disconnectTelegram(): Promise<void> {
  await apiClient.delete('/telegram');
}
