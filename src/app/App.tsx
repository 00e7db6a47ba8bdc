import type { AxiosAdapter } from 'axios';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createSocketIoTransport, type SocketTransportFactory } from '@/api/socketTransport';
import { DeviceAdaptersContext } from '@/contexts/DeviceAdaptersContext';
import { useDeviceStateListeners } from '@/contexts/QueryProvider';
import { SessionProvider } from '@/contexts/SessionContext';
import { useThemePreference } from '@/contexts/themePreference';
import { fontAssets } from '@/design/fonts';
import { ThemeProvider } from '@/design/ThemeProvider';
import type { DeviceAdapters } from '@/device/deviceAdapters';

import { AppContent } from './AppContent';

void preventAutoHideAsync();

export interface AppProps {
  deviceAdapters: DeviceAdapters;
  /** Used until the user chooses a server. May be empty. */
  defaultServerUrl: string;
  /** Defaults to the network. */
  httpAdapter?: AxiosAdapter;
  /** Defaults to Socket.IO. */
  createSocketTransport?: SocketTransportFactory;
}

export function App({
  deviceAdapters,
  defaultServerUrl,
  httpAdapter,
  createSocketTransport = createSocketIoTransport,
}: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { themePreference } = useThemePreference();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useDeviceStateListeners();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider
            colorScheme={themePreference === 'system' ? systemColorScheme : themePreference}
          >
            <DeviceAdaptersContext value={deviceAdapters}>
              <SessionProvider
                deviceAdapters={deviceAdapters}
                defaultServerUrl={defaultServerUrl}
                httpAdapter={httpAdapter}
              >
                {(areFontsLoaded || fontError !== null) && (
                  <AppContent createSocketTransport={createSocketTransport} />
                )}
              </SessionProvider>
            </DeviceAdaptersContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
