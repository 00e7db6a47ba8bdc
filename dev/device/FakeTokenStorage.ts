import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/device/tokenStorage';

const TOKEN_KEY = 'fake.sessionToken';

export class FakeTokenStorage implements TokenStorage {
  readToken = () => AsyncStorage.getItem(TOKEN_KEY);
  writeToken = (token: string) => AsyncStorage.setItem(TOKEN_KEY, token);
  deleteToken = () => AsyncStorage.removeItem(TOKEN_KEY);
}
