import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { NetworkError } from '@/api/apiError';
import { i18n } from '@/locales/i18n';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'GB' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'UTC', uses24hourClock: true }]),
}));

// FlashList renders no rows until it has measured itself, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));

jest.requireActual('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 10_000 });

// Query results arrive on a timer, outside the test's own act scopes.
notifyManager.setBatchNotifyFunction((notify) => act(notify));

// React captures a stack trace for every element it creates, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

const { warn: logWarning, error: logError } = console;

// Background work logs its failure whenever a test makes the server unreachable.
console.warn = (...values) => {
  if (!values.some((value) => value instanceof NetworkError)) {
    logWarning(...values);
  }
};

// Lists, tabs and sheets update on their own timers, which no act scope of a test can cover.
console.error = (...values) => {
  if (!String(values[0]).includes('not wrapped in act(')) {
    logError(...values);
  }
};

// The cache's garbage-collection timers run for days and must not keep the process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
