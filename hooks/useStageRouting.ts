import { useEffect } from "react";
import { router, useGlobalSearchParams, usePathname } from "expo-router";

import { useServices } from "./useServices";
import { useIsPerforming, useStageState } from "./useStage";

const SUMMARY = "/history/performance";

/** The stage is drawn from the store's state. The route only follows it. */
export function useStageRouting() {
  const { stage } = useServices();
  const pathname = usePathname();
  const { id } = useGlobalSearchParams();
  const isOnStage = useStageState((state) => state.isOnStage);
  const isPerforming = useIsPerforming();
  const endedId = useStageState((state) => state.endedId);

  useEffect(() => {
    if (isOnStage) {
      if (pathname !== "/stage") router.push("/stage");
    } else if (endedId === null) {
      if (pathname !== "/stage") return;
      // After standing by, back to where that was chosen.
      if (!isPerforming && router.canGoBack()) router.back();
      else router.dismissTo("/sets");
    } else if (pathname === SUMMARY && id === endedId) {
      stage.forgetEnded();
    } else {
      // From the restore prompt, there is no route of the stage's to dismiss.
      router[pathname === "/stage" ? "dismissTo" : "navigate"](
        { pathname: SUMMARY, params: { id: endedId } },
        { withAnchor: true },
      );
    }
  }, [stage, pathname, id, isOnStage, isPerforming, endedId]);
}
