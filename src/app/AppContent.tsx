import { NavigationContainer } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';

import type { SocketTransportFactory } from '@/api/socketTransport';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { ConnectionProvider, useIsOnline } from '@/contexts/ConnectionContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { useCurrentUser, useSessionState } from '@/contexts/SessionContext';
import { useResynchronization } from '@/hooks/session/useResynchronization';
import { useSessionEvents } from '@/hooks/session/useSessionEvents';
import { getInterfaceLanguage, i18n } from '@/locales/i18n';
import { navigationRef } from '@/navigation/navigationRef';

import { SignedInNavigator, SignedOutNavigator } from './RootNavigator';
import { useDeepLinks } from './useDeepLinks';
import { useNavigationTheme, useSystemAppearance } from './useAppearance';
import { WorkspaceEvents } from './WorkspaceEvents';

/** Sheets render where their provider is, so it sits beneath the session's providers. */
function ScreenContainer({ children }: { children: ReactNode }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <OverlayProvider>
      <OfflineBanner isVisible={!isOnline}>{children}</OfflineBanner>
    </OverlayProvider>
  );
}

function SignedInContent(): ReactNode {
  const { workspace } = useCurrentUser();
  useSessionEvents();
  useResynchronization();

  return (
    <ScreenContainer>
      <SignedInNavigator />
      {workspace && <WorkspaceEvents />}
    </ScreenContainer>
  );
}

interface AppContentProps {
  createSocketTransport: SocketTransportFactory;
}

export function AppContent({ createSocketTransport }: AppContentProps): ReactNode {
  const { session } = useSessionState();
  const linking = useDeepLinks();
  const navigationTheme = useNavigationTheme();
  useSystemAppearance();

  const language = getInterfaceLanguage(session?.user.readLanguage);
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      onReady={() => void hideAsync()}
    >
      <StatusBar style={navigationTheme.dark ? 'light' : 'dark'} />
      <QueryProvider key={session?.token}>
        {session ? (
          <ConnectionProvider createSocketTransport={createSocketTransport}>
            <SignedInContent />
          </ConnectionProvider>
        ) : (
          <ScreenContainer>
            <SignedOutNavigator />
          </ScreenContainer>
        )}
      </QueryProvider>
    </NavigationContainer>
  );
}
