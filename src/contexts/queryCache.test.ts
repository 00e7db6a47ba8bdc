import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { ApiError, NetworkError } from '@/api/apiError';
import { activateAccountStorage } from '@/services/accountStorage';

import { createQueryClient } from './queryClient';
import { createPersistOptions, MAX_CACHE_LENGTH } from './queryPersistence';

const queryKey = ['task', 't1'];

function createFilledClient(): QueryClient {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'cached');
  return queryClient;
}

function failRefetch(queryClient: QueryClient, error: Error): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(error),
    retry: false,
  });
}

function saveCache(queryClient: QueryClient, options = createPersistOptions()): Promise<void> {
  return persistQueryClientSave({ ...options, queryClient });
}

async function restoreCache(): Promise<QueryClient> {
  const queryClient = new QueryClient();
  await persistQueryClientRestore({ ...createPersistOptions(), queryClient });
  return queryClient;
}

beforeEach(() => activateAccountStorage('first-user'));

describe('query cache', () => {
  it('drops a row after a 404', async () => {
    const queryClient = createFilledClient();

    await failRefetch(queryClient, new ApiError(404, { code: 'not_found', message: '' }));

    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  });

  it('stores a row whose refetch met a network error', async () => {
    const queryClient = createFilledClient();
    await failRefetch(queryClient, new NetworkError());

    await saveCache(queryClient);

    expect((await restoreCache()).getQueryData(queryKey)).toBe('cached');
  });

  it('is not restored for another account', async () => {
    await saveCache(createFilledClient());

    activateAccountStorage('second-user');

    expect((await restoreCache()).getQueryData(queryKey)).toBeUndefined();
  });

  it('ignores a write that arrives after sign-out', async () => {
    const options = createPersistOptions();
    activateAccountStorage(null);

    await saveCache(createFilledClient(), options);

    activateAccountStorage('first-user');
    expect((await restoreCache()).getQueryData(queryKey)).toBeUndefined();
  });

  it('stores the newest queries that fit the size bound', async () => {
    const queryClient = createQueryClient();
    const text = 'x'.repeat(MAX_CACHE_LENGTH / 2);
    queryClient.setQueryData(['older'], text, { updatedAt: 1 });
    queryClient.setQueryData(['newer'], text, { updatedAt: 2 });

    await saveCache(queryClient);

    const queries = (await restoreCache()).getQueryCache().getAll();
    expect(queries.map((query) => query.queryKey)).toEqual([['newer']]);
  });
});
