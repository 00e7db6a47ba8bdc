import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getAccountStorage } from '@/services/accountStorage';

import { CACHE_MAX_AGE_MS } from './queryClient';

/** Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 650_000;
const MAX_PAGE_COUNT = 2;

type DehydratedQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the first pages of a list, and drops the error of a failed refetch. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  return { ...query, state: { ...query.state, data: trimmedData, status: 'success', error: null } };
}

/** Serializes the most recently updated queries that fit in `MAX_CACHE_LENGTH`. */
function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: DehydratedQuery[] = [];
  let totalLength = 0;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += queryLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Binds the stored cache to the account that is signed in now. */
export function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: getAccountStorage(),
      key: 'queryCache',
      serialize: serializeCache,
    }),
    maxAge: CACHE_MAX_AGE_MS,
    // Another app version may expect other shapes of data.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}
