import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/device/tokenStorage';

const TOKEN_KEY = 'fake.sessionToken';

export class FakeTokenStorage implements TokenStorage {
  readToken = (): Promise<string | null> => AsyncStorage.getItem(TOKEN_KEY);
  writeToken = (token: string): Promise<void> => AsyncStorage.setItem(TOKEN_KEY, token);
  deleteToken = (): Promise<void> => AsyncStorage.removeItem(TOKEN_KEY);
}
