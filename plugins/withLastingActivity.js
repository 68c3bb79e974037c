// Android recreates an Activity for each change that it does not list, which
// would take the stage away in the middle of a song.
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// Not "density": views keep their sizes in pixels, so it needs a fresh start.
const CHANGES = [
  // A pedal or a keyboard that connects, or wakes from sleep.
  "navigation",
  "touchscreen",
  // A SIM that finds its network.
  "mcc",
  "mnc",
  // A display that is plugged in.
  "colorMode",
  // React Native lays its text out again by itself.
  "fontScale",
  // The app has one language, and brings its own fonts.
  "fontWeightAdjustment",
  "locale",
  "layoutDirection",
  "grammaticalGender",
];

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const listed = $["android:configChanges"]?.split("|") ?? [];
    $["android:configChanges"] = [...new Set([...listed, ...CHANGES])].join(
      "|",
    );
    return mod;
  });
