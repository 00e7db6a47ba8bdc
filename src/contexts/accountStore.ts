import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { activateAccountStorage, getAccountStorage } from '@/services/accountStorage';

interface RegisteredStore {
  resetState(): void;
  loadState(): Promise<void> | void;
}

const registeredStores = new Map<string, RegisteredStore>();

const activeAccountStorage: StateStorage = {
  getItem: (key) => getAccountStorage().getItem(key),
  setItem: (key, value) => getAccountStorage().setItem(key, value),
  removeItem: (key) => getAccountStorage().removeItem(key),
};

/**
 * Creates a store of client state, such as drafts, that survives a restart and is reset on
 * sign-out. Call it at module level with a unique `name` and JSON-serializable state.
 */
export function createAccountStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, { name, storage: createJSONStorage(() => activeAccountStorage) }),
  );
  registeredStores.set(name, {
    resetState: () => store.setState(initialState, true),
    loadState: () => store.persist.rehydrate(),
  });
  return store;
}

export function closeAccountStores(): void {
  activateAccountStorage(null);
  registeredStores.forEach((store) => store.resetState());
}

export async function openAccountStores(userId: string): Promise<void> {
  closeAccountStores();
  activateAccountStorage(userId);
  await Promise.all([...registeredStores.values()].map((store) => store.loadState()));
}
