import { Platform } from "react-native";
import Constants from "expo-constants";

export const APP_INFO = {
  appVersion: Constants.expoConfig?.version ?? "unknown",
  platform: Platform.OS,
  osVersion: Platform.OS === "web" ? "browser" : String(Platform.Version),
};

/** Unset unless the build was given one. */
export const FEEDBACK_URL: string | undefined =
  Constants.expoConfig?.extra?.feedbackUrl;
