import {
  addChecklistItem,
  type ChecklistItem,
  deleteChecklistItem,
  updateChecklistItem,
} from '@/services/tasks.service';
import { generateId } from '@/utils/generateId';
import { playHaptic } from '@/utils/playHaptic';

import { useTaskMutation } from './useTask';

type ItemChanges = Partial<Omit<ChecklistItem, 'id'>>;

export interface ChecklistActions {
  /** Resolves to whether the item was saved. */
  addItem: (text: string) => Promise<boolean>;
  setItemDone: (itemId: string, isDone: boolean) => void;
  renameItem: (itemId: string, text: string) => void;
  deleteItem: (itemId: string) => void;
}

export function useChecklist(taskId: string): ChecklistActions {
  const addition = useTaskMutation<{ taskId: string; item: ChecklistItem }>(
    ({ item }) => addChecklistItem(taskId, item),
    ({ checklist }, { item }) => ({ checklist: [...checklist, item] }),
  );
  const update = useTaskMutation<{ taskId: string; itemId: string; changes: ItemChanges }>(
    ({ itemId, changes }) => updateChecklistItem(taskId, itemId, changes),
    ({ checklist }, { itemId, changes }) => ({
      checklist: checklist.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
    }),
  );
  const deletion = useTaskMutation<{ taskId: string; itemId: string }>(
    ({ itemId }) => deleteChecklistItem(taskId, itemId),
    ({ checklist }, { itemId }) => ({ checklist: checklist.filter(({ id }) => id !== itemId) }),
  );

  return {
    addItem: (text) =>
      addition.mutateAsync({ taskId, item: { id: generateId(), text, isDone: false } }).then(
        () => true,
        () => false,
      ),
    setItemDone(itemId, isDone) {
      playHaptic('selection');
      update.mutate({ taskId, itemId, changes: { isDone } });
    },
    renameItem: (itemId, text) => update.mutate({ taskId, itemId, changes: { text } }),
    deleteItem: (itemId) => deletion.mutate({ taskId, itemId }),
  };
}
