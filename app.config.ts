import type { ExpoConfig } from "expo/config";

import pkg from "./package.json";

export default (): ExpoConfig => ({
  name: "Setlist Timer",
  slug: pkg.name,
  version: pkg.version,
  scheme: "setlisttimer",
  orientation: "default",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.setlist.stagetimer", supportsTablet: true },
  android: { package: "app.setlist.stagetimer" },
  web: { bundler: "metro", output: "single" },
  plugins: ["expo-router", "expo-sqlite"],
  experiments: { reactCompiler: true },
});
