import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  DefaultTheme,
  router,
  Stack,
  ThemeProvider,
  usePathname,
} from "expo-router";

import { RestorePrompt } from "@/components/stage/restorePrompt";
import { StageSurface } from "@/components/stage/stageSurface";
import { PALETTES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useStageState } from "@/hooks/useStage";
import { useStayAwake } from "@/hooks/useStayAwake";

const BLACK = { backgroundColor: PALETTES.stage.background };

/** The restore prompt comes before any route, so no other screen delays it. */
export function RootNavigator() {
  const { background } = useColors();
  const isPrompting = useStageState(({ live }) => live?.awayMs != null);
  const [hasPrompted] = useState(isPrompting);
  useStayAwake();

  if (isPrompting) {
    return (
      <StageSurface>
        <RestorePrompt />
      </StageSurface>
    );
  }

  return (
    <ThemeProvider
      value={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
      }}
    >
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="stage"
          options={{
            gestureEnabled: false,
            animation: "none",
            contentStyle: BLACK,
          }}
        />
      </Stack>
      {hasPrompted && <ReturnToStage />}
    </ThemeProvider>
  );
}

/** Opens the stage, and keeps the screen dark until it is there. */
function ReturnToStage() {
  const isOnStage = usePathname() === "/stage";
  const [hasArrived, setHasArrived] = useState(false);
  if (isOnStage && !hasArrived) setHasArrived(true);

  useEffect(() => {
    if (!hasArrived) router.push("/stage");
  }, [hasArrived]);

  return hasArrived ? null : <View style={[StyleSheet.absoluteFill, BLACK]} />;
}
