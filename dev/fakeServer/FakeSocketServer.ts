import type { SocketTransport, SocketTransportOptions } from '@/api/socketTransport';
import type { ClientEventName, Room, ServerEventName, ServerEvents } from '@/api/types';

function getRoomKey({ kind, id }: Room): string {
  return `${kind}:${id}`;
}

/** An in-process emitter with the server's event names. It serves one client at a time. */
export class FakeSocketServer {
  isReachable = true;
  readonly sentEvents: { name: ClientEventName; payload: unknown }[] = [];

  private client: SocketTransportOptions | null = null;
  private readonly roomKeys = new Set<string>();

  constructor(private readonly isTokenValid: (token: string) => boolean) {}

  get isConnected(): boolean {
    return this.client !== null;
  }

  createTransport = (client: SocketTransportOptions): SocketTransport => ({
    connect: () => this.acceptConnection(client),
    disconnect: () => {
      if (this.client === client) {
        this.dropConnection('io client disconnect');
      }
    },
    joinRoom: async (room) => void this.roomKeys.add(getRoomKey(room)),
    leaveRoom: (room) => this.roomKeys.delete(getRoomKey(room)),
    sendEvent: (name, payload) => this.sentEvents.push({ name, payload }),
  });

  hasJoinedRoom(room: Room): boolean {
    return this.roomKeys.has(getRoomKey(room));
  }

  /** With `room`, the event is delivered only if the client has joined that room. */
  emitEvent<Name extends ServerEventName>(
    name: Name,
    payload: ServerEvents[Name],
    room?: Room,
  ): void {
    if (!room || this.hasJoinedRoom(room)) {
      // A copy, so that the app's cache shares no object with the server's rows.
      this.client?.onEvent(name, JSON.parse(JSON.stringify(payload)));
    }
  }

  dropConnection(reason = 'transport close'): void {
    const { client } = this;
    this.client = null;
    this.roomKeys.clear();
    client?.onDisconnect(reason);
  }

  private async acceptConnection(client: SocketTransportOptions): Promise<void> {
    // A real handshake never completes in the tick that starts it.
    await Promise.resolve();
    if (!this.isReachable) {
      client.onDisconnect('websocket error');
    } else if (!this.isTokenValid(client.token)) {
      client.onDisconnect('unauthorized');
    } else {
      this.client = client;
      client.onConnect();
    }
  }
}
