import type { SocketClient } from '@/api/socketClient';

import type { LocalNotification } from './notificationDisplay';

export interface PushGateway {
  /** Resolves with the token that identifies this installation to the server. */
  register(): Promise<string>;
  /** Returns the unsubscribe function. */
  onNotification(handler: (notification: LocalNotification) => void): () => void;
}

/** Called once per session. */
export type PushGatewayFactory = (socketClient: SocketClient) => PushGateway;
