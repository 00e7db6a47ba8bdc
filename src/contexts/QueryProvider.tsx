import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';

// The server may be on a local network, so NetInfo's probe of a public host says nothing.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the device's network and foreground state to TanStack Query. */
export function useDeviceStateListeners(): void {
  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}

/** Mounted once per session, so that no two accounts share a cache. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
