import { GestureHandlerRootView } from "react-native-gesture-handler";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { PortalHost } from "@rn-primitives/portal";

import { LaunchGate } from "@/components/shell/launchGate";
import { RootNavigator } from "@/components/shell/rootNavigator";

export const unstable_settings = { anchor: "(tabs)" };

void preventAutoHideAsync();

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <StatusBar />
      <LaunchGate>
        <RootNavigator />
        <PortalHost />
      </LaunchGate>
    </GestureHandlerRootView>
  );
}
