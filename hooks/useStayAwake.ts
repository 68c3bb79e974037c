import { useEffect } from "react";

import { holdScreenAwake } from "@/platform/wakeLock";
import { useIsPerforming } from "./useStage";

/** Keeps the screen on for as long as a performance is open, on any screen. */
export function useStayAwake(isWanted: boolean) {
  const shouldHold = useIsPerforming() && isWanted;
  useEffect(() => {
    if (shouldHold) return holdScreenAwake();
  }, [shouldHold]);
}
