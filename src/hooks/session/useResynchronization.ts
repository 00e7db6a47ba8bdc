import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSocketClient } from '@/contexts/ConnectionContext';
import { useSocketEvent } from '@/hooks/common/useSocketEvent';

/** The one recovery path, for a reconnect, the foreground and a resync: rejoin, then refetch. */
export function useResynchronization(): void {
  const queryClient = useQueryClient();
  const socketClient = useSocketClient();

  useSocketEvent('connection.resumed', () => void queryClient.invalidateQueries());

  useSocketEvent('resync.required', () => {
    // Open screens refetch. What closed screens cached may no longer be visible to this user.
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    socketClient.resume();
  });

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) {
          socketClient.resume();
        }
      }),
    [socketClient],
  );
}
