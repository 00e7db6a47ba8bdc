import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'account:';

export interface AccountStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

let activeUserId: string | null = null;

export function activateAccountStorage(userId: string | null): void {
  activeUserId = userId;
}

/**
 * Storage that is deleted on sign-out, bound to the account that is active now. It ignores writes
 * once that account is no longer active, so a delayed write cannot bring deleted data back.
 */
export function getAccountStorage(): AccountStorage {
  const userId = activeUserId;
  const getStorageKey = (key: string): string => `${KEY_PREFIX}${userId}:${key}`;

  return {
    getItem: (key) => AsyncStorage.getItem(getStorageKey(key)),
    removeItem: (key) => AsyncStorage.removeItem(getStorageKey(key)),
    async setItem(key, value) {
      if (userId !== null && userId === activeUserId) {
        await AsyncStorage.setItem(getStorageKey(key), value);
      }
    },
  };
}

export async function clearAccountStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
