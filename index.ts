import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { registerBackgroundHandlers } from '@/app/backgroundHandlers';
import { nativeDeviceAdapters } from '@/device/native/nativeDeviceAdapters';

registerBackgroundHandlers(nativeDeviceAdapters);

registerRootComponent(() =>
  createElement(App, {
    deviceAdapters: nativeDeviceAdapters,
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  }),
);
