import { useEffect, useEffectEvent } from 'react';

import type { SocketEvents } from '@/api/socketClient';
import { useSocketClient } from '@/contexts/ConnectionContext';

/** Calls the latest `handler` for each event named `name`, while the component is mounted. */
export function useSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  handler: (payload: SocketEvents[Name]) => void,
): void {
  const socketClient = useSocketClient();
  const handleEvent = useEffectEvent(handler);

  useEffect(
    () => socketClient.addListener(name, (payload) => handleEvent(payload)),
    [socketClient, name],
  );
}
