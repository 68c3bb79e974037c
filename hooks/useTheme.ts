import { useEffect } from "react";
import { useColorScheme } from "react-native";

import { PALETTES } from "@/constants/theme";
import type { Theme } from "@/lib/records/settings";
import { followTheme, paintBackdrop } from "@/platform/appearance";

/** The palette for the setting. Once that is read, the device is made to match. */
export function useTheme(theme: Theme | undefined, isOnStage: boolean) {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const colors =
    PALETTES[theme === undefined || theme === "system" ? system : theme];
  const { background } = isOnStage ? PALETTES.stage : colors;
  useEffect(() => theme && followTheme(theme), [theme]);
  useEffect(() => theme && paintBackdrop(background), [theme, background]);
  return colors;
}
