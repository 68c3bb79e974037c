import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { RootNavigator } from "@/components/shell/rootNavigator";
import { clearSpentShares } from "@/platform/files";
import { keepListsDrawing } from "@/platform/listScheduling";

export const unstable_settings = { anchor: "(tabs)" };

keepListsDrawing();

export default function RootLayout() {
  useEffect(clearSpentShares, []);
  return (
    <GestureHandlerRootView>
      <RootNavigator />
    </GestureHandlerRootView>
  );
}
