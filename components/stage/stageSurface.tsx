import { useEffect, type ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { StatusBar } from "expo-status-bar";

import { ErrorBoundary } from "@/components/shell/errorBoundary";
import { ProblemScreen } from "@/components/shell/problemScreen";
import { PALETTES } from "@/constants/theme";
import { useBackButton } from "@/hooks/useBackButton";
import { ColorsContext } from "@/hooks/useColors";
import { useServices } from "@/hooks/useServices";
import { darkenNavigationBar } from "@/platform/navigationBar";

/** White on black, deaf to Back, and able to recover from a drawing error. */
export function StageSurface({ children }: { children: ReactNode }) {
  const { stage } = useServices();
  useBackButton(true);
  useEffect(() => darkenNavigationBar(), []);
  return (
    <ColorsContext value={PALETTES.stage}>
      <StatusBar style="light" hidden />
      <SafeAreaView
        style={{
          position: "absolute",
          inset: 0,
          backgroundColor: PALETTES.stage.background,
        }}
      >
        <ErrorBoundary
          fallback={(_, drawAgain) => (
            <ProblemScreen
              title="The stage could not be drawn"
              hint="The timer is still going, and every tap is saved."
              action="Rebuild stage"
              onPress={() => void stage.rebuild().then(drawAgain, drawAgain)}
            />
          )}
        >
          {children}
        </ErrorBoundary>
      </SafeAreaView>
    </ColorsContext>
  );
}
