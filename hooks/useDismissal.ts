import { useEffect, useEffectEvent } from "react";

/** Dismisses a notice when it ceases to be current, or its subject changes. */
export function useDismissal(
  dismiss: () => void,
  isCurrent: boolean,
  subject?: string | boolean,
) {
  const dismissNow = useEffectEvent(dismiss);
  useEffect(() => {
    if (isCurrent) return () => dismissNow();
  }, [isCurrent, subject]);
}
