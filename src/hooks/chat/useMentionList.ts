import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import { fetchMentions, type Mention } from '@/services/messages.service';
import { cursorPagination, type PagedData } from '@/utils/pages';

import { messageKeys } from './messageCache';

/** The messages that mention the user, newest first. */
export function useMentionList(): UseInfiniteQueryResult<PagedData<Mention>> {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: messageKeys.mentions,
    queryFn: ({ pageParam }) => fetchMentions(pageParam),
    refetchInterval: useVisibleRefetchInterval(),
  });
}
