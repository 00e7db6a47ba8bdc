import { type Query, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

const REFETCH_DELAY_MS = 2000;

function hasPendingTranslation(data: unknown): boolean {
  if (typeof data !== 'object' || data === null) {
    return false;
  }
  if ('translationStatus' in data && data.translationStatus === 'pending') {
    return true;
  }
  return Object.values(data).some(hasPendingTranslation);
}

/**
 * Refetches a response once if its translations stay pending. A read starts the translation, so
 * the event with the result can arrive before the response, which then overwrites it.
 */
export function usePendingTranslationRefetch(): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    const timers = new Map<Query, ReturnType<typeof setTimeout>>();

    async function refetchIfPending(query: Query): Promise<void> {
      if (hasPendingTranslation(query.state.data)) {
        await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
      }
      timers.delete(query);
    }

    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      const { query } = event;
      const isResponse =
        event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      if (isResponse && !timers.has(query) && hasPendingTranslation(query.state.data)) {
        timers.set(
          query,
          setTimeout(() => void refetchIfPending(query), REFETCH_DELAY_MS),
        );
      }
    });

    return () => {
      unsubscribe();
      timers.forEach((timer) => clearTimeout(timer));
    };
  }, [queryClient]);
}
