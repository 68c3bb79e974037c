import { useEffect, useEffectEvent } from "react";

import { clock } from "@/platform/clock";

/** Calls back once `isArmed` has stayed true for `delayMs`. */
export function useTimeout(
  isArmed: boolean,
  delayMs: number,
  onDue: () => void,
) {
  const handleDue = useEffectEvent(onDue);
  useEffect(() => {
    if (isArmed) return clock.wakeAfter(delayMs, () => handleDue());
  }, [isArmed, delayMs]);
}
