import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { AppProps } from '@/app/App';
import { AppProviders } from '@/app/AppProviders';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { ConnectionProvider } from '@/contexts/ConnectionContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { navigationRef } from '@/navigation/navigationRef';

const Stack = createNativeStackNavigator();

const INITIAL_STATE = { routes: [{ name: 'Previous' }, { name: 'Component' }] };

interface ComponentHostProps extends Required<AppProps> {
  children: ReactNode;
}

/** Shows `children` as the route "Component", above an empty route "Previous". */
export function ComponentHost({
  createSocketTransport,
  children,
  ...sessionOptions
}: ComponentHostProps): ReactNode {
  return (
    <AppProviders {...sessionOptions}>
      <NavigationContainer ref={navigationRef} initialState={INITIAL_STATE}>
        <QueryProvider>
          <ConnectionProvider createSocketTransport={createSocketTransport}>
            <OverlayProvider>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Previous">{() => null}</Stack.Screen>
                <Stack.Screen name="Component">{() => children}</Stack.Screen>
              </Stack.Navigator>
            </OverlayProvider>
          </ConnectionProvider>
        </QueryProvider>
      </NavigationContainer>
    </AppProviders>
  );
}
