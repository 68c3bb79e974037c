import { useEffect } from "react";

import { getSettings } from "@/db/settings";
import { holdScreenAwake } from "@/platform/wakeLock";
import { useQuery } from "./useQuery";
import { useIsPerforming } from "./useStage";

/** Keeps the screen on for as long as a performance is open, on any screen. */
export function useStayAwake() {
  const isPerforming = useIsPerforming();
  const { data, error } = useQuery(getSettings);
  // Unreadable settings must not let the stage go dark.
  const shouldHold = isPerforming && (data?.keepAwake ?? error !== undefined);
  useEffect(() => {
    if (shouldHold) return holdScreenAwake();
  }, [shouldHold]);
}
