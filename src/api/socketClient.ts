import type { SocketTransport, SocketTransportFactory } from './socketTransport';
import type { ClientEventName, ClientEvents, Room, ServerEventName, ServerEvents } from './types';

const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;

/** The server's events, and the client's own connection events. */
export interface SocketEvents extends ServerEvents {
  'connection.opened': undefined;
  'connection.closed': undefined;
  'connection.unauthorized': undefined;
  /** Every room has been joined again. Events may have been missed until now. */
  'connection.resumed': undefined;
}

type Listener = (payload: unknown) => void;

interface RoomSubscription {
  room: Room;
  referenceCount: number;
}

/** Exponential backoff with jitter, so that clients do not all return at once after a restart. */
function getRetryDelay(attemptCount: number): number {
  const delay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/** Keeps one session connected and in its rooms, from `start` until `stop`. */
export class SocketClient {
  private readonly transport: SocketTransport;
  private readonly listeners = new Map<keyof SocketEvents, Set<Listener>>();
  private readonly subscriptions = new Map<string, RoomSubscription>();
  private status: 'stopped' | 'connecting' | 'connected' | 'waiting' = 'stopped';
  private attemptCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(createTransport: SocketTransportFactory, serverUrl: string, token: string) {
    this.transport = createTransport({
      serverUrl,
      token,
      onConnect: () => this.handleConnect(),
      onDisconnect: (reason) => this.handleDisconnect(reason),
      onEvent: (name: ServerEventName, payload) => this.emitEvent(name, payload),
    });
  }

  start(): void {
    this.attemptCount = 0;
    this.connect();
  }

  stop(): void {
    this.status = 'stopped';
    clearTimeout(this.retryTimer);
    this.transport.disconnect();
    this.emitEvent('connection.closed');
  }

  /** Rejoins the rooms if connected; otherwise skips the rest of the retry delay. */
  resume(): void {
    if (this.status === 'connected') {
      void this.rejoinRooms();
    } else if (this.status === 'waiting') {
      this.start();
    }
  }

  /** Returns the unsubscribe function. */
  addListener<Name extends keyof SocketEvents>(
    name: Name,
    listener: (payload: SocketEvents[Name]) => void,
  ): () => void {
    const listeners = this.listeners.get(name) ?? new Set();
    this.listeners.set(name, listeners.add(listener as Listener));
    return () => listeners.delete(listener as Listener);
  }

  /**
   * Stays in `room` until every caller has called the returned function. `onJoined` runs when this
   * call caused a join; a join after a reconnect is reported by `connection.resumed` instead.
   */
  joinRoom(room: Room, onJoined?: () => void): () => void {
    const key = `${room.kind}:${room.id}`;
    const subscription = this.subscriptions.get(key) ?? { room, referenceCount: 0 };
    this.subscriptions.set(key, subscription);
    subscription.referenceCount += 1;
    if (subscription.referenceCount === 1 && this.status === 'connected') {
      this.transport.joinRoom(room).then(onJoined, () => this.dropConnection());
    }

    return () => {
      subscription.referenceCount -= 1;
      if (subscription.referenceCount > 0) {
        return;
      }
      this.subscriptions.delete(key);
      if (this.status === 'connected') {
        this.transport.leaveRoom(room);
      }
    };
  }

  /** The event is dropped while the socket is not connected. */
  sendEvent<Name extends ClientEventName>(name: Name, payload: ClientEvents[Name]): void {
    if (this.status === 'connected') {
      this.transport.sendEvent(name, payload);
    }
  }

  private connect(): void {
    clearTimeout(this.retryTimer);
    this.status = 'connecting';
    this.transport.connect();
  }

  private handleConnect(): void {
    this.status = 'connected';
    this.attemptCount = 0;
    this.emitEvent('connection.opened');
    void this.rejoinRooms();
  }

  private handleDisconnect(reason: string): void {
    if (this.status === 'stopped' || this.status === 'waiting') {
      return;
    }
    if (reason === 'unauthorized') {
      this.stop();
      this.emitEvent('connection.unauthorized');
      return;
    }
    this.status = 'waiting';
    // A refused handshake leaves the underlying websocket open.
    this.transport.disconnect();
    this.retryTimer = setTimeout(() => this.connect(), getRetryDelay(this.attemptCount));
    this.attemptCount += 1;
    this.emitEvent('connection.closed');
  }

  /** An unanswered join means that the connection is dead, though it has not closed yet. */
  private dropConnection(): void {
    if (this.status === 'connected') {
      this.handleDisconnect('acknowledgement timeout');
    }
  }

  private async rejoinRooms(): Promise<void> {
    const subscriptions = [...this.subscriptions.values()];
    try {
      await Promise.all(subscriptions.map(({ room }) => this.transport.joinRoom(room)));
    } catch {
      this.dropConnection();
      return;
    }
    this.emitEvent('connection.resumed');
  }

  private emitEvent(name: keyof SocketEvents, payload?: unknown): void {
    this.listeners.get(name)?.forEach((listener) => listener(payload));
  }
}
