import { createAccountStore } from '@/contexts/accountStore';
import { toggleValue } from '@/utils/toggleValue';

const useCollapsedStore = createAccountStore<{ keys: string[] }>('collapsedTaskSections', {
  keys: [],
});

/** The keys of the collapsed sections of every board and of My tasks. They survive a restart. */
export function useCollapsedSections(): string[] {
  return useCollapsedStore((state) => state.keys);
}

export function toggleSection(key: string): void {
  useCollapsedStore.setState(({ keys }) => ({ keys: toggleValue(keys, key) }));
}
