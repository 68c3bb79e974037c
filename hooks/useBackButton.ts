import { useEffect, useEffectEvent } from "react";

import { interceptBack } from "@/platform/backButton";

/** While enabled, Android's and the browser's Back only call `onBack`. */
export function useBackButton(isEnabled: boolean, onBack?: () => void) {
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (isEnabled) return interceptBack(() => handleBack());
  }, [isEnabled]);
}
