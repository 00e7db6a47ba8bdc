import { QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, isNotFoundError } from '@/api/apiError';

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted: false` keeps a query, such as a search, out of the stored cache. */
    queryMeta: { isPersisted?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // The row was deleted or hidden from this user, so its cached copy must not be shown.
        if (isNotFoundError(error)) {
          query.setState({ data: undefined, dataUpdatedAt: 0 });
        }
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        retry: (failureCount, error) => failureCount < 1 && !(error instanceof ApiError),
        // These refetches follow the socket's rejoin instead, so that no event falls in between.
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
      },
      // A write fails at once while offline; the default would queue it invisibly.
      mutations: { networkMode: 'always' },
    },
  });
}
