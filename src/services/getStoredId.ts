import { generateId } from '@/utils/generateId';

import type { AccountStorage } from './accountStorage';

/** Returns the random id under `key`, which the first call creates. */
export async function getStoredId(storage: AccountStorage, key: string): Promise<string> {
  const storedId = await storage.getItem(key);
  if (storedId !== null) {
    return storedId;
  }
  const id = generateId();
  await storage.setItem(key, id);
  return id;
}
