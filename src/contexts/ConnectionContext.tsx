import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { SocketClient } from '@/api/socketClient';
import type { SocketTransportFactory } from '@/api/socketTransport';

import { useSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

/** A socket that returns within this time does not count as offline. */
const DISCONNECT_GRACE_PERIOD_MS = 3_000;

const SocketClientContext = createContext<SocketClient | null>(null);
const IsSocketDownContext = createContext(false);

function useIsDeviceOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Only time in the foreground counts, since a phone closes the sockets of a background app. */
function useIsSocketDown(socketClient: SocketClient): boolean {
  const [isSocketDown, setIsSocketDown] = useState(false);

  useEffect(() => {
    let isConnected = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateTimer(): void {
      if (isConnected || !focusManager.isFocused()) {
        clearTimeout(timer);
        timer = undefined;
      } else {
        timer ??= setTimeout(() => setIsSocketDown(true), DISCONNECT_GRACE_PERIOD_MS);
      }
    }

    updateTimer();
    const unsubscribeFunctions = [
      focusManager.subscribe(updateTimer),
      socketClient.addListener('connection.closed', () => {
        isConnected = false;
        updateTimer();
      }),
      socketClient.addListener('connection.opened', () => {
        isConnected = true;
        updateTimer();
        setIsSocketDown(false);
      }),
    ];
    return () => {
      clearTimeout(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [socketClient]);

  return isSocketDown;
}

interface ConnectionProviderProps {
  createSocketTransport: SocketTransportFactory;
  children: ReactNode;
}

/** Mounted once per session. Keeps the socket connected while the device has a network. */
export function ConnectionProvider({
  createSocketTransport,
  children,
}: ConnectionProviderProps): ReactNode {
  const { serverUrl, token } = useSession();
  const [socketClient] = useState(() => new SocketClient(createSocketTransport, serverUrl, token));
  const isSocketDown = useIsSocketDown(socketClient);
  const isDeviceOnline = useIsDeviceOnline();

  useEffect(() => {
    if (!isDeviceOnline) {
      return undefined;
    }
    socketClient.start();
    return () => socketClient.stop();
  }, [socketClient, isDeviceOnline]);

  return (
    <SocketClientContext value={socketClient}>
      <IsSocketDownContext value={isSocketDown}>{children}</IsSocketDownContext>
    </SocketClientContext>
  );
}

export function useSocketClient(): SocketClient {
  return useRequiredContext(SocketClientContext, 'SocketClientContext');
}

/** False at once when the device is offline, and after a grace period when the socket drops. */
export function useIsOnline(): boolean {
  const isDeviceOnline = useIsDeviceOnline();
  const isSocketDown = use(IsSocketDownContext);
  return isDeviceOnline && !isSocketDown;
}
