import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { createSocketIoTransport, type SocketTransportFactory } from '@/api/socketTransport';
import type { SessionManagerOptions } from '@/contexts/sessionManager';
import { fontAssets } from '@/design/fonts';

import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';

void preventAutoHideAsync();

export interface AppProps extends SessionManagerOptions {
  /** Defaults to Socket.IO. */
  createSocketTransport?: SocketTransportFactory;
}

export function App({
  createSocketTransport = createSocketIoTransport,
  ...sessionOptions
}: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <AppProviders {...sessionOptions}>
      {(areFontsLoaded || fontError !== null) && (
        <AppContent createSocketTransport={createSocketTransport} />
      )}
    </AppProviders>
  );
}
