import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CurrentUser } from '@/api/types';
import type { TokenStorage } from '@/device/tokenStorage';

const SESSION_KEY = 'session';
const SERVER_URL_KEY = 'serverUrl';

export interface Session {
  /** The server that issued `token`. */
  serverUrl: string;
  token: string;
  user: CurrentUser;
}

/** Needs no network. Returns null unless both the token and the user are stored. */
export async function readStoredSession(tokenStorage: TokenStorage): Promise<Session | null> {
  const [token, json] = await Promise.all([
    tokenStorage.readToken(),
    AsyncStorage.getItem(SESSION_KEY),
  ]);
  if (token === null || json === null) {
    return null;
  }
  return { ...(JSON.parse(json) as Omit<Session, 'token'>), token };
}

export async function writeStoredUser({ serverUrl, user }: Session): Promise<void> {
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ serverUrl, user }));
}

export async function writeStoredSession(
  tokenStorage: TokenStorage,
  session: Session,
): Promise<void> {
  await tokenStorage.writeToken(session.token);
  await writeStoredUser(session);
}

export async function deleteStoredSession(tokenStorage: TokenStorage): Promise<void> {
  await Promise.all([AsyncStorage.removeItem(SESSION_KEY), tokenStorage.deleteToken()]);
}

export function readStoredServerUrl(): Promise<string | null> {
  return AsyncStorage.getItem(SERVER_URL_KEY);
}

export function writeStoredServerUrl(serverUrl: string): Promise<void> {
  return AsyncStorage.setItem(SERVER_URL_KEY, serverUrl);
}
