import * as SecureStore from 'expo-secure-store';

import { nativeTokenStorage } from './nativeTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

it('reads the token that was written', async () => {
  await nativeTokenStorage.writeToken('token-1');

  expect(await nativeTokenStorage.readToken()).toBe('token-1');
});

it('reads null after the token is deleted', async () => {
  await nativeTokenStorage.writeToken('token-1');

  await nativeTokenStorage.deleteToken();

  expect(await nativeTokenStorage.readToken()).toBeNull();
});

it('keeps the token readable while the phone is locked', async () => {
  await nativeTokenStorage.writeToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token-1', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
