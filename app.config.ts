import type { ExpoConfig } from "expo/config";

import pkg from "./package.json";

const IDENTIFIER = "app.setlist.stagetimer";
const ICON_BACKGROUND = "#12020F";

export default (): ExpoConfig => {
  const feedbackUrl = process.env.FEEDBACK_URL || undefined;
  // A development build loads its code from Metro.
  const needsNetwork = feedbackUrl || process.env.APP_VARIANT === "development";

  return {
    name: "Setlist Timer",
    slug: pkg.name,
    version: pkg.version,
    scheme: "setlisttimer",
    orientation: "default",
    userInterfaceStyle: "automatic",
    icon: "./assets/images/icon.png",
    ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true },
    android: {
      package: IDENTIFIER,
      adaptiveIcon: {
        foregroundImage: "./assets/images/mark.png",
        backgroundColor: ICON_BACKGROUND,
      },
      allowBackup: false,
      blockedPermissions: [
        "READ_EXTERNAL_STORAGE",
        "WRITE_EXTERNAL_STORAGE",
        "SYSTEM_ALERT_WINDOW",
        ...(needsNetwork ? [] : ["INTERNET"]),
      ].map((name) => `android.permission.${name}`),
    },
    web: {
      bundler: "metro",
      output: "single",
      favicon: "./assets/images/icon.png",
      backgroundColor: ICON_BACKGROUND,
    },
    plugins: [
      "expo-router",
      "expo-sqlite",
      "expo-font",
      "expo-status-bar",
      "react-native-quick-crypto",
      ["expo-dev-client", { launchMode: "most-recent" }],
      [
        "expo-splash-screen",
        {
          image: "./assets/images/mark.png",
          imageWidth: 200,
          // Dark in either scheme: a relaunch on stage must not flash white.
          backgroundColor: ICON_BACKGROUND,
        },
      ],
      // iOS 27 stops an app at launch unless it has the scene life cycle.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      // Listed first, so that it runs after the next, which clears its style.
      "./plugins/withSchemeNavigationBar",
      ["expo-navigation-bar", { enforceContrast: false }],
      "./plugins/withLastingActivity",
      "./plugins/withoutICloudBackup",
      "./plugins/withoutDeviceTransfer",
    ],
    extra: { feedbackUrl },
    experiments: { reactCompiler: true },
  };
};
