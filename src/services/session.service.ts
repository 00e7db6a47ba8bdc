import { apiClient } from '@/api/apiClient';
import type { CurrentUser, Schema } from '@/api/types';

export interface Credentials {
  email: string;
  password: string;
}

export async function createSession(credentials: Credentials): Promise<Schema<'SignInResult'>> {
  const { data } = await apiClient.post<Schema<'SignInResult'>>('/auth/login', credentials);
  return data;
}

export async function revokeSession(): Promise<void> {
  await apiClient.post('/auth/logout');
}

export async function fetchCurrentUser(): Promise<CurrentUser> {
  const { data } = await apiClient.get<CurrentUser>('/me');
  return data;
}

export async function updateCurrentUser(
  changes: Partial<Pick<CurrentUser, 'displayName' | 'readLanguage' | 'timeZone'>>,
): Promise<CurrentUser> {
  const { data } = await apiClient.patch<CurrentUser>('/me', changes);
  return data;
}
