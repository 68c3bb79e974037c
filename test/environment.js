const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Adds `setTimeZone` and `setLocale`. A test's own `process.env` is a copy that Node ignores. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone("Europe/London");

    // The device's language, which Node reads only when it starts.
    const { DateTimeFormat } = this.global.Intl;
    this.global.setLocale = (device) => {
      this.global.Intl.DateTimeFormat = function (locale, options) {
        return new DateTimeFormat(locale ?? device, options);
      };
    };
    this.global.setLocale("en-GB");
  }
};
