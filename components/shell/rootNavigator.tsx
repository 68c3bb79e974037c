import { DefaultTheme, Stack, ThemeProvider } from "expo-router";

import { PALETTES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useStageRouting } from "@/hooks/useStageRouting";
import { screenLayout } from "./screenFrame";

export function RootNavigator() {
  const { background } = useColors();
  return (
    <ThemeProvider
      value={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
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
