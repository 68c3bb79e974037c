import { useEffect } from "react";
import { useColorScheme } from "react-native";

import { PALETTES } from "@/constants/theme";
import type { Theme } from "@/lib/records/settings";
import { followTheme, paintBackdrop } from "@/platform/appearance";

/** The palette for the setting. The device around the app is made to match. */
export function useTheme(theme: Theme, isOnStage: boolean) {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const colors = PALETTES[theme === "system" ? system : theme];
  const { background } = isOnStage ? PALETTES.stage : colors;
  useEffect(() => followTheme(theme), [theme]);
  useEffect(() => paintBackdrop(background), [background]);
  return colors;
}
