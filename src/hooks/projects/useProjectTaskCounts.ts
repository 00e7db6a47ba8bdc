import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebouncedCallback } from 'use-debounce';

import { useSocketEvent } from '@/hooks/common/useSocketEvent';
import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import { fetchProjectTaskCounts, type ProjectTaskCounts } from '@/services/projects.service';

const EVENT_DEBOUNCE_MS = 500;

/** Fetches only while the screen is visible, and again on each return to it. */
export function useProjectTaskCounts(): UseQueryResult<ProjectTaskCounts[]> {
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ['projectTaskCounts'],
    queryFn: fetchProjectTaskCounts,
    enabled: isFocused,
    refetchInterval: useVisibleRefetchInterval(),
  });

  const refetchCounts = useDebouncedCallback(() => {
    if (isFocused) {
      void query.refetch();
    }
  }, EVENT_DEBOUNCE_MS);
  useSocketEvent('task.updated', () => refetchCounts());
  useSocketEvent('task.removed', () => refetchCounts());

  return query;
}
