const {env} = require('node:process');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Runs a test file in a time zone whose clocks changed at midnight. A test cannot
 * set `TZ` itself, because it sees a copy of `process.env`.
 */
module.exports = class extends ReactNativeEnvironment {
  previousTimeZone = env.TZ;

  async setup() {
    env.TZ = 'America/Sao_Paulo';
    await super.setup();
  }

  async teardown() {
    await super.teardown();
    if (this.previousTimeZone === undefined) {
      delete env.TZ;
    } else {
      env.TZ = this.previousTimeZone;
    }
  }
};
