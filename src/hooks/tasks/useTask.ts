import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isNotFoundError } from '@/api/apiError';
import { useOptimisticMutation } from '@/hooks/common/useOptimisticMutation';
import { useRoom } from '@/hooks/common/useRoom';
import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import {
  fetchTask,
  setFollowing,
  type Task,
  type TaskStatus,
  updateTask,
} from '@/services/tasks.service';
import { playHaptic } from '@/utils/playHaptic';

import { patchTask, removeListedTasks, storeTask, taskKeys } from './taskCache';

/** The fields that Task detail and the editor both change through sheets. */
export type TaskPlanning = Pick<
  Task,
  'assigneeIds' | 'priority' | 'dueDate' | 'estimateHours' | 'tags'
>;

/** Loads a task and keeps it live while the screen is mounted. */
export function useTask(taskId: string): UseQueryResult<Task> {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: taskKeys.detail(taskId),
    async queryFn() {
      try {
        return await fetchTask(taskId);
      } catch (error) {
        if (isNotFoundError(error)) {
          removeListedTasks(queryClient, ({ id }) => id === taskId);
        }
        throw error;
      }
    },
    refetchInterval: useVisibleRefetchInterval(),
  });
  useRoom('conversation', query.data?.conversationId, () => void query.refetch());
  return query;
}

/** `getChanges` gives the expected result, which is shown until the server answers. */
export function useTaskMutation<Variables extends { taskId: string }>(
  mutationFn: (variables: Variables) => Promise<Task>,
  getChanges: (task: Task, variables: Variables) => Partial<Task>,
): UseMutationResult<Task, Error, Variables> {
  const queryClient = useQueryClient();
  return useOptimisticMutation({
    mutationFn,
    getQueryKeys: ({ taskId }) => [taskKeys.detail(taskId), taskKeys.lists],
    updateCache: (variables) =>
      patchTask(queryClient, variables.taskId, (task) => getChanges(task, variables)),
    onSuccess: (task) => storeTask(queryClient, task),
  });
}

export function useUpdatePlanning(taskId: string): (changes: Partial<TaskPlanning>) => void {
  const { mutate } = useTaskMutation<{ taskId: string; changes: Partial<TaskPlanning> }>(
    (variables) => updateTask(variables.taskId, variables.changes),
    (_task, { changes }) => changes,
  );
  return (changes) => mutate({ taskId, changes });
}

interface StatusChange {
  changeStatus: (taskId: string, status: TaskStatus) => void;
  isPending: boolean;
}

export function useStatusChange(): StatusChange {
  const { mutate, isPending } = useTaskMutation<{ taskId: string; status: TaskStatus }>(
    ({ taskId, status }) => updateTask(taskId, { status }),
    // Only the server knows the moves that follow.
    (_task, { status }) => ({ status, allowedStatuses: [] }),
  );
  return {
    changeStatus(taskId, status) {
      playHaptic('selection');
      mutate({ taskId, status });
    },
    isPending,
  };
}

export function useSetFollowing(taskId: string): (isFollowing: boolean) => void {
  const { mutate } = useTaskMutation<{ taskId: string; isFollowing: boolean }>(
    (variables) => setFollowing(variables.taskId, variables.isFollowing),
    (_task, { isFollowing }) => ({ isFollowing }),
  );
  return (isFollowing) => mutate({ taskId, isFollowing });
}
