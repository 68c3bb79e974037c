import { Stack } from "expo-router";

import { screenLayout } from "@/components/shell/screenFrame";

export const unstable_settings = { anchor: "index" };

export default function HistoryLayout() {
  return (
    <Stack screenLayout={screenLayout} screenOptions={{ headerShown: false }} />
  );
}
