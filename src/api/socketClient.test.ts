import { FakeSocketServer } from '@dev/fakeServer/FakeSocketServer';

import { SocketClient } from './socketClient';

const room = { kind: 'project', id: 'p1' } as const;

async function connectClient() {
  const server = new FakeSocketServer(() => true);
  const client = new SocketClient(server.createTransport, 'https://team.example.com', 'token');
  client.start();
  await jest.runAllTimersAsync();
  return { server, client };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SocketClient', () => {
  it('stays in a room while one caller remains', async () => {
    const { server, client } = await connectClient();
    const leaveRoom = client.joinRoom(room);
    client.joinRoom(room);

    leaveRoom();

    expect(server.hasJoinedRoom(room)).toBe(true);
  });

  it('leaves a room with its last caller', async () => {
    const { server, client } = await connectClient();
    const leaveRoom = client.joinRoom(room);

    leaveRoom();

    expect(server.hasJoinedRoom(room)).toBe(false);
  });

  it.each(['transport close', 'io server disconnect'])('reconnects after %s', async (reason) => {
    const { server } = await connectClient();

    server.dropConnection(reason);
    await jest.runAllTimersAsync();

    expect(server.isConnected).toBe(true);
  });

  it('does not reconnect after an unauthorized handshake', async () => {
    const { server } = await connectClient();

    server.dropConnection('unauthorized');
    await jest.runAllTimersAsync();

    expect(server.isConnected).toBe(false);
  });

  it('rejoins its rooms before it reports a resumed connection', async () => {
    const { server, client } = await connectClient();
    client.joinRoom(room);
    const listener = jest.fn(() => server.hasJoinedRoom(room));
    client.addListener('connection.resumed', listener);

    server.dropConnection();
    await jest.runAllTimersAsync();

    expect(listener).toHaveLastReturnedWith(true);
  });
});
