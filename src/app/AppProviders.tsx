import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceAdaptersContext } from '@/contexts/DeviceAdaptersContext';
import { useDeviceStateListeners } from '@/contexts/QueryProvider';
import { SessionProvider } from '@/contexts/SessionContext';
import type { SessionManagerOptions } from '@/contexts/sessionManager';
import { useThemePreference } from '@/contexts/themePreference';
import { ThemeProvider } from '@/design/ThemeProvider';

interface AppProvidersProps extends SessionManagerOptions {
  children: ReactNode;
}

/** The providers that outlive a session. */
export function AppProviders({ children, ...sessionOptions }: AppProvidersProps): ReactNode {
  const { themePreference } = useThemePreference();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themePreference === 'system' ? systemColorScheme : themePreference;
  useDeviceStateListeners();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider colorScheme={colorScheme}>
            <DeviceAdaptersContext value={sessionOptions.deviceAdapters}>
              <SessionProvider {...sessionOptions}>{children}</SessionProvider>
            </DeviceAdaptersContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
