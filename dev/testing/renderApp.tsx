import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { CommonActions } from '@react-navigation/native';
import { act, renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import type { Role } from '@/api/types';
import { App, type AppProps } from '@/app/App';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParams } from '@/navigation/routes';
import { writeStoredSession } from '@/services/sessionStorage';

import { createFakeDeviceAdapters, type FakeDeviceAdapters } from '../device/fakeDeviceAdapters';
import { FAKE_TOKEN } from '../fakeServer/areas/FakeAccountsApi';
import { FAKE_SERVER_URL, FakeServer } from '../fakeServer/FakeServer';
import { ComponentHost } from './ComponentHost';

type Route = {
  [Name in keyof RootStackParams]: { name: Name; params?: RootStackParams[Name] };
}[keyof RootStackParams];

interface RenderAppOptions {
  /** A server whose rows the test has arranged. */
  server?: FakeServer;
  /** The user's role on the default server. */
  role?: Role | null;
  deviceAdapters?: FakeDeviceAdapters;
  isSignedIn?: boolean;
  defaultServerUrl?: string;
  /** The deep link that launches the app. */
  initialUrl?: string;
  /** A screen to open after the launch. */
  route?: Route;
}

interface RenderedApp {
  server: FakeServer;
  deviceAdapters: FakeDeviceAdapters;
  user: ReturnType<typeof userEvent.setup>;
  /** Switches the device's network, and with it the server, off or on. */
  setDeviceOnline(isOnline: boolean): Promise<void>;
  /** Launches the app again with the same storage and network state. */
  restartApp(): Promise<void>;
}

export function getCurrentRoute(): { name: string; params?: object } | undefined {
  const route = navigationRef.getCurrentRoute();
  return route && { name: route.name, params: route.params };
}

export async function navigateTo({ name, params }: Route): Promise<void> {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

async function renderRoot(
  createRoot: (props: Required<AppProps>) => ReactElement,
  {
    role,
    server = new FakeServer({ role }),
    deviceAdapters = createFakeDeviceAdapters(),
    isSignedIn = true,
    defaultServerUrl = FAKE_SERVER_URL,
    initialUrl,
    route,
  }: RenderAppOptions,
): Promise<RenderedApp> {
  const networkListeners = new Set<(state: NetInfoState) => void>();
  let networkState = { isConnected: true } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(networkState);
    return () => networkListeners.delete(listener);
  });

  async function launchApp(url: string | null): Promise<void> {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
    await renderAsync(
      createRoot({
        deviceAdapters,
        defaultServerUrl,
        httpAdapter: server.http.adapter,
        createSocketTransport: server.socket.createTransport,
      }),
    );
    await waitFor(() => expect(navigationRef.isReady()).toBe(true), { interval: 10 });
    // Lets the stored cache finish loading.
    await act(async () => {});
  }

  if (isSignedIn) {
    const session = { serverUrl: FAKE_SERVER_URL, token: FAKE_TOKEN, user: server.accounts.user };
    await writeStoredSession(deviceAdapters.tokenStorage, session);
  }
  await launchApp(initialUrl ?? null);
  if (route) {
    await navigateTo(route);
  }

  return {
    server,
    deviceAdapters,
    user: userEvent.setup(),
    async setDeviceOnline(isOnline) {
      networkState = { isConnected: isOnline } as NetInfoState;
      await act(async () => {
        server.setReachable(isOnline);
        networkListeners.forEach((listener) => listener(networkState));
      });
    },
    async restartApp() {
      await screen.unmountAsync();
      await launchApp(null);
    },
  };
}

/** Renders the whole app against the in-memory server, signed in unless told otherwise. */
export function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderRoot((props) => <App {...props} />, options);
}

/** Renders `element` as a signed-in screen, with the app's providers but none of its screens. */
export function renderComponent(
  element: ReactElement,
  options: Pick<RenderAppOptions, 'server' | 'role' | 'deviceAdapters'> = {},
): Promise<RenderedApp> {
  return renderRoot((props) => <ComponentHost {...props}>{element}</ComponentHost>, options);
}
