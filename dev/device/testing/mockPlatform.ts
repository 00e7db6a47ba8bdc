import { Platform } from 'react-native';

// Each test of a platform-dependent adapter selects its platform; Jest isolates test files.

export function mockIos(): void {
  Object.defineProperties(Platform, {
    OS: { value: 'ios', configurable: true },
    Version: { value: '18.0', configurable: true },
  });
}

export function mockAndroid(apiLevel = 35): void {
  Object.defineProperties(Platform, {
    OS: { value: 'android', configurable: true },
    Version: { value: apiLevel, configurable: true },
  });
}
