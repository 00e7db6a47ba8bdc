import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { registerBackgroundHandlers } from '@/app/backgroundHandlers';
import { nativeDeviceAdapters } from '@/device/native/nativeDeviceAdapters';
import { createServerPushGateway } from '@/services/serverPushGateway';

const deviceAdapters = { ...nativeDeviceAdapters, createPushGateway: createServerPushGateway };

registerBackgroundHandlers(deviceAdapters);

registerRootComponent(() =>
  createElement(App, {
    deviceAdapters,
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  }),
);
