import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../tokenStorage';

const TOKEN_KEY = 'sessionToken';

// The background task reads the token while the phone is locked. THIS_DEVICE_ONLY keeps a
// restored backup from carrying the session to another phone.
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
