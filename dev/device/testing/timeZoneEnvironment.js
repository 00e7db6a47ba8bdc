const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * A Jest environment with a global `setTimeZone(timeZone)`. A test cannot set `TZ` itself,
 * because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = process.env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(this.originalTimeZone);
    await super.teardown();
  }
};
