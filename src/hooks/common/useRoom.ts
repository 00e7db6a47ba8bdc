import { useEffect, useEffectEvent } from 'react';

import type { Room } from '@/api/types';
import { useSocketClient } from '@/contexts/ConnectionContext';

/**
 * Receives the events of a project or conversation while the component is mounted. Use `onJoined`
 * to refetch rows that may have changed between the first request and the join.
 */
export function useRoom(
  kind: Room['kind'],
  id: string | null | undefined,
  onJoined?: () => void,
): void {
  const socketClient = useSocketClient();
  const handleJoined = useEffectEvent(() => onJoined?.());

  useEffect(
    () => (id ? socketClient.joinRoom({ kind, id }, () => handleJoined()) : undefined),
    [socketClient, kind, id],
  );
}
