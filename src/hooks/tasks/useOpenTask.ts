import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Task } from '@/services/tasks.service';

import { taskKeys } from './taskCache';

/** Opens Task detail with a listed row, so that it shows at once and also offline. */
export function useOpenTask(): (task: Task) => void {
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  return useCallback(
    (task) => {
      queryClient.setQueryData(taskKeys.detail(task.id), task);
      navigation.navigate('TaskDetail', { taskId: task.id });
    },
    [queryClient, navigation],
  );
}
