import { useEffect } from 'react';

import type { Timeline } from './useTimeline';

const PREFETCH_ROW_COUNT = 15;

/** Row indexes; -1 until the list has reported its visible rows. */
export interface VisibleRange {
  firstIndex: number;
  lastIndex: number;
}

/**
 * Loads a page when the visible rows near an end. It waits for a running refetch, which a page
 * request would cancel; a one-time `onStartReached` call could not wait.
 */
export function useTimelinePaging(
  { query, rows }: Timeline,
  { firstIndex, lastIndex }: VisibleRange,
): void {
  const { fetchNextPage, fetchPreviousPage } = query;
  const canFetch = query.fetchStatus === 'idle' && !query.isError && firstIndex >= 0;
  const needsOlderPage = canFetch && query.hasNextPage && firstIndex < PREFETCH_ROW_COUNT;
  const needsNewerPage =
    canFetch && query.hasPreviousPage && rows.length - lastIndex < PREFETCH_ROW_COUNT;

  useEffect(() => {
    if (needsOlderPage) {
      void fetchNextPage();
    } else if (needsNewerPage) {
      void fetchPreviousPage();
    }
  }, [needsOlderPage, needsNewerPage, fetchNextPage, fetchPreviousPage]);
}
