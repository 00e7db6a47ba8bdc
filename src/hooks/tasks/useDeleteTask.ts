import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/ToastProvider';
import { useErrorToast } from '@/hooks/common/useErrorToast';
import { useOptimisticMutation } from '@/hooks/common/useOptimisticMutation';
import { deleteTask, restoreTask } from '@/services/tasks.service';

import { removeListedTasks, storeTask, taskKeys } from './taskCache';

/** Deletes without a question, and offers Undo in a toast. */
export function useDeleteTask(): (taskId: string) => void {
  const { t } = useTranslation(['tasks', 'common']);
  const queryClient = useQueryClient();
  const toast = useToast();

  const { mutate: undoDeletion } = useMutation({
    mutationFn: restoreTask,
    onSuccess: (task) => storeTask(queryClient, task),
    onError: useErrorToast(),
  });

  const { mutate } = useOptimisticMutation({
    mutationFn: deleteTask,
    getQueryKeys: () => [taskKeys.lists],
    updateCache: (taskId) => removeListedTasks(queryClient, ({ id }) => id === taskId),
    onSuccess: (_result, taskId) =>
      toast.showSuccess(t('detail.deleted'), {
        label: t('common:actions.undo'),
        onPress: () => undoDeletion(taskId),
      }),
  });
  return mutate;
}
