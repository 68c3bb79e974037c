import { useEffect } from "react";
import { useIsFocused } from "expo-router";
import { useStore } from "zustand";

import { checkOffline, offlineState } from "@/platform/offline";

/** How far the browser can be relied on with no signal. Null on a phone. */
export function useOffline() {
  const state = useStore(offlineState);
  const isInSight = useIsFocused();
  useEffect(() => {
    if (isInSight) void checkOffline();
  }, [isInSight]);
  return state && { ...state, retry: checkOffline };
}
