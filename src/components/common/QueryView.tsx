import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isNotFoundError, NetworkError } from '@/api/apiError';
import { ErrorState } from '@/components/ui/ErrorState';
import { UnavailableState } from '@/components/ui/UnavailableState';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & { refetch: () => unknown };
  skeleton: ReactNode;
  /** Shown after a 404. */
  unavailable?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Chooses a query's state. Cached data outranks an error, so it stays readable offline. */
export function QueryView<Data>({
  query,
  skeleton,
  unavailable = <UnavailableState />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (isNotFoundError(query.error)) {
    return unavailable;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error || query.isPaused) {
    return (
      <ErrorState
        isConnectionError={query.isPaused || query.error instanceof NetworkError}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return skeleton;
}
