import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useErrorToast } from './useErrorToast';

interface OptimisticMutationOptions<Result, Variables> {
  mutationFn: (variables: Variables) => Promise<Result>;
  /** Key prefixes of every query that `updateCache` changes. */
  getQueryKeys: (variables: Variables) => QueryKey[];
  /** Writes the expected result to the cache before the request is sent. */
  updateCache: (variables: Variables) => void;
  /** Writes the server's result to the cache. */
  onSuccess?: (result: Result, variables: Variables) => void;
}

/** Shows a change at once. On failure it restores the cache, refetches and shows a toast. */
export function useOptimisticMutation<Result, Variables = void>({
  mutationFn,
  getQueryKeys,
  updateCache,
  onSuccess,
}: OptimisticMutationOptions<Result, Variables>): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  return useMutation({
    mutationFn: (variables: Variables) => mutationFn(variables),
    async onMutate(variables) {
      const queries = getQueryKeys(variables)
        .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
        .filter((query) => query.state.data !== undefined);
      // A response that is already on its way would overwrite the optimistic data.
      const interruptedQueries = queries.filter((query) => query.state.fetchStatus !== 'idle');
      await queryClient.cancelQueries({ predicate: (query) => interruptedQueries.includes(query) });

      const snapshots = queries.map(({ queryKey, state }) => ({ queryKey, data: state.data }));
      updateCache(variables);
      return { snapshots, interruptedQueries };
    },
    onSuccess(result, variables, { interruptedQueries }) {
      onSuccess?.(result, variables);
      void queryClient.invalidateQueries({
        predicate: (query) => interruptedQueries.includes(query),
      });
    },
    onError(error, _variables, context) {
      for (const { queryKey, data } of context?.snapshots ?? []) {
        queryClient.setQueryData(queryKey, data);
        // The snapshot lacks events that arrived during the request.
        void queryClient.invalidateQueries({ queryKey, exact: true });
      }
      showErrorToast(error);
    },
  });
}
