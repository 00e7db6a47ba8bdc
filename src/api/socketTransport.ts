import { io } from 'socket.io-client';

import type { ClientEventName, Room, ServerEventName } from './types';

const CONNECT_TIMEOUT_MS = 10_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5_000;

export interface SocketTransportOptions {
  serverUrl: string;
  token: string;
  onConnect: () => void;
  /** Called when a connection ends or an attempt fails. A refused token gives "unauthorized". */
  onDisconnect: (reason: string) => void;
  onEvent: (name: ServerEventName, payload: unknown) => void;
}

/** One connection to the server's events. It does not reconnect by itself. */
export interface SocketTransport {
  connect(): void;
  disconnect(): void;
  /** Resolves when the server has answered, and rejects when it has not. */
  joinRoom(room: Room): Promise<void>;
  leaveRoom(room: Room): void;
  sendEvent(name: ClientEventName, payload: unknown): void;
}

export type SocketTransportFactory = (options: SocketTransportOptions) => SocketTransport;

export function createSocketIoTransport(options: SocketTransportOptions): SocketTransport {
  const { origin, pathname } = new URL(options.serverUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    auth: { token: options.token },
    transports: ['websocket'],
    timeout: CONNECT_TIMEOUT_MS,
    autoConnect: false,
    forceNew: true,
    // Socket.IO does not retry after a refusal or a server-side disconnect; SocketClient does.
    reconnection: false,
  });
  socket.on('connect', options.onConnect);
  socket.on('disconnect', options.onDisconnect);
  socket.on('connect_error', (error) => options.onDisconnect(error.message));
  socket.onAny(options.onEvent);

  return {
    connect: () => socket.connect(),
    disconnect: () => socket.disconnect(),
    joinRoom: (room) => socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('room.join', room),
    leaveRoom: (room) => socket.emit('room.leave', room),
    sendEvent: (name, payload) => socket.emit(name, payload),
  };
}
