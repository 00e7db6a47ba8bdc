import { createAccountStore } from '@/contexts/accountStore';

const useCollapsedStore = createAccountStore<{ keys: string[] }>('collapsedTaskSections', {
  keys: [],
});

/** The keys of the collapsed sections of every board and of My tasks. They survive a restart. */
export function useCollapsedSections(): string[] {
  return useCollapsedStore((state) => state.keys);
}

export function toggleSection(key: string): void {
  useCollapsedStore.setState(({ keys }) => ({
    keys: keys.includes(key) ? keys.filter((otherKey) => otherKey !== key) : [...keys, key],
  }));
}
