import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";

import { PALETTES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useStageRouting } from "@/hooks/useStageRouting";
import { screenLayout } from "./screenFrame";

export function RootNavigator() {
  const colors = useColors();
  const { background, card, border, link: primary, foreground: text } = colors;
  const base = colors === PALETTES.dark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{
        ...base,
        colors: { ...base.colors, background, card, border, primary, text },
      }}
    >
      <Stack screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="stage"
          options={{
            gestureEnabled: false,
            animation: "none",
            contentStyle: { backgroundColor: PALETTES.stage.background },
          }}
        />
      </Stack>
      <StageRouting />
    </ThemeProvider>
  );
}

/** A leaf, so that a change of route does not redraw the navigator. */
function StageRouting() {
  useStageRouting();
  return null;
}
