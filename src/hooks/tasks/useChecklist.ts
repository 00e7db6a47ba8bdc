import {
  addChecklistItem,
  type ChecklistItem,
  deleteChecklistItem,
  updateChecklistItem,
} from '@/services/tasks.service';
import { generateId } from '@/utils/generateId';

import { useTaskMutation } from './useTask';

type ItemChanges = Partial<Omit<ChecklistItem, 'id'>>;

export interface ChecklistActions {
  /** Resolves to whether the item was saved. */
  addItem: (text: string) => Promise<boolean>;
  updateItem: (itemId: string, changes: ItemChanges) => void;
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
    updateItem: (itemId, changes) => update.mutate({ taskId, itemId, changes }),
    deleteItem: (itemId) => deletion.mutate({ taskId, itemId }),
  };
}
