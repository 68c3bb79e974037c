import { Appearance } from "react-native";
import { setBackgroundColorAsync } from "expo-system-ui";

import type { Theme } from "@/lib/records/settings";

/** Has the keyboard, the pickers and the system's bars follow the app. */
export function followTheme(theme: Theme) {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}

/** What shows behind the app, as it rotates or as screens slide. */
export function paintBackdrop(color: string) {
  setBackgroundColorAsync(color).catch(() => {});
}
