import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { App } from '@/app/App';
import { registerBackgroundHandlers } from '@/app/backgroundHandlers';
import { createServerPushGateway } from '@/services/serverPushGateway';

import { createFakeDeviceAdapters, exposeFakes } from './device/fakeDeviceAdapters';

const DEFAULT_API_PORT = 8000;

/** The development server runs on the computer that serves the bundle. */
function getDefaultServerUrl(): string {
  const metroHostname =
    Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname ?? 'localhost';
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${metroHostname}:${DEFAULT_API_PORT}`;
}

const deviceAdapters = createFakeDeviceAdapters();
// The production gateway needs only the server, so it runs here too.
deviceAdapters.createPushGateway = (socketClient) =>
  deviceAdapters.pushGateway.combineWith(createServerPushGateway(socketClient));
exposeFakes(deviceAdapters);
registerBackgroundHandlers(deviceAdapters);

function DevApp(): ReactNode {
  return <App deviceAdapters={deviceAdapters} defaultServerUrl={getDefaultServerUrl()} />;
}

registerRootComponent(DevApp);
