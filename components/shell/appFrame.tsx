import { useDeferredValue, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";

import { Stage } from "@/components/stage/stage";
import { WithPortalHost } from "@/components/ui/portal";
import { ColorsContext } from "@/hooks/useColors";
import { useSettingsOrDefaults } from "@/hooks/useSetting";
import { useStageState } from "@/hooks/useStage";
import { useStayAwake } from "@/hooks/useStayAwake";
import { useTheme } from "@/hooks/useTheme";
import { useTimeout } from "@/hooks/useTimeout";
import { DOUBLE_TAP_GUARD } from "@/platform/touches";
import { loadLaterScreens } from "./later";
import { LaunchGate } from "./launchGate";

const PROMPT_HEAD_START_MS = 50;

void preventAutoHideAsync();

/** What surrounds the routes: the launch, the double-tap guard and the stage. */
export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.fill} {...DOUBLE_TAP_GUARD}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar />
        <LaunchGate>
          <WithPortalHost>
            <StageOverRoutes>{children}</StageOverRoutes>
          </WithPortalHost>
        </LaunchGate>
      </SafeAreaProvider>
    </View>
  );
}

/** The restore prompt comes before any route, so no other screen delays it. */
function StageOverRoutes({ children }: { children: ReactNode }) {
  const isOnStage = useStageState((state) => state.isOnStage);
  const isPrompting = useStageState(({ live }) => live?.awayMs != null);
  // After Resume, the stage is drawn first.
  const hasRoutes = useDeferredValue(!isPrompting);
  const settings = useSettingsOrDefaults();
  const colors = useTheme(settings?.theme, isOnStage);
  useStayAwake(settings?.keepAwake ?? false);
  // While the prompt is being read, so that they are ready by Resume.
  useTimeout(isPrompting, PROMPT_HEAD_START_MS, () =>
    loadLaterScreens().catch(() => {}),
  );
  return (
    <ColorsContext value={colors}>
      <View style={styles.fill} aria-hidden={isOnStage}>
        {hasRoutes && settings && children}
      </View>
      {isOnStage && <Stage />}
    </ColorsContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
