import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";

import { PALETTES, type Colors } from "@/constants/theme";

/** Overrides the system's scheme, as the stage does. */
export const ColorsContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const scheme = useColorScheme();
  return (
    useContext(ColorsContext) ?? PALETTES[scheme === "dark" ? "dark" : "light"]
  );
}
