const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Adds `setTimeZone`: a test's own `process.env` is a copy that Node ignores. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone("Europe/London");
  }
};
