import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";

import { Stage } from "@/components/stage/stage";
import { WithPortalHost } from "@/components/ui/portal";
import { useStageState } from "@/hooks/useStage";
import { useStayAwake } from "@/hooks/useStayAwake";
import { DOUBLE_TAP_GUARD } from "@/platform/touches";
import { LaunchGate } from "./launchGate";

void preventAutoHideAsync();

/** What surrounds the routes: the launch, the double-tap guard and the stage. */
export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.fill} {...DOUBLE_TAP_GUARD}>
      <StatusBar />
      <LaunchGate>
        <WithPortalHost>
          <StageOverRoutes>{children}</StageOverRoutes>
        </WithPortalHost>
      </LaunchGate>
    </View>
  );
}

/** The restore prompt comes before any route, so no other screen delays it. */
function StageOverRoutes({ children }: { children: ReactNode }) {
  const isOnStage = useStageState((state) => state.isOnStage);
  const isPrompting = useStageState(({ live }) => live?.awayMs != null);
  useStayAwake();
  return (
    <>
      <View style={styles.fill} aria-hidden={isOnStage}>
        {!isPrompting && children}
      </View>
      {isOnStage && <Stage />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
