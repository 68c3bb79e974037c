import { GestureHandlerRootView } from "react-native-gesture-handler";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";

import { LaunchGate } from "@/components/shell/launchGate";
import { RootNavigator } from "@/components/shell/rootNavigator";
import { WithPortalHost } from "@/components/ui/portal";
import { keepListsDrawing } from "@/platform/listScheduling";

export const unstable_settings = { anchor: "(tabs)" };

void preventAutoHideAsync();
keepListsDrawing();

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <StatusBar />
      <LaunchGate>
        <WithPortalHost>
          <RootNavigator />
        </WithPortalHost>
      </LaunchGate>
    </GestureHandlerRootView>
  );
}
