import { FAKE_TOKEN } from '@dev/fakeServer/areas/FakeAccountsApi';
import { FAKE_SERVER_URL, FakeServer } from '@dev/fakeServer/FakeServer';

import { revokeSession } from '@/services/session.service';

import { apiClient, configureApiClient } from './apiClient';
import { NetworkError } from './apiError';
import { fetchAllPages } from './pagination';

function configureToken(
  server: FakeServer,
  token: string | null,
  onUnauthorized?: () => void,
): void {
  configureApiClient({
    serverUrl: FAKE_SERVER_URL,
    token,
    onUnauthorized,
    httpAdapter: server.http.adapter,
  });
}

describe('apiClient', () => {
  it('rejects with a NetworkError when the server is unreachable', async () => {
    const server = new FakeServer();
    configureToken(server, FAKE_TOKEN);
    server.setReachable(false);

    await expect(apiClient.get('/me')).rejects.toBeInstanceOf(NetworkError);
  });

  it("ignores a 401 for a previous session's token", async () => {
    const server = new FakeServer();
    const onUnauthorized = jest.fn();
    configureToken(server, 'previous-token');
    const request = apiClient.get('/me');

    configureToken(server, FAKE_TOKEN, onUnauthorized);

    await expect(request).rejects.toMatchObject({ status: 401 });
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it('sends the token that was configured when the request was made', async () => {
    const server = new FakeServer();
    configureToken(server, FAKE_TOKEN);

    const request = revokeSession();
    configureToken(server, null);
    await request;

    expect(server.accounts.isSessionActive).toBe(false);
  });

  it('fetches every page of a list', async () => {
    const server = new FakeServer();
    configureToken(server, FAKE_TOKEN);
    Array.from({ length: 250 }, () =>
      server.accounts.addMember({ displayName: 'Member', role: 'executor' }),
    );

    expect(await fetchAllPages('/members')).toEqual(server.accounts.listMembers());
  });
});
