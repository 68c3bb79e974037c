import { useEffect } from "react";
import { router } from "expo-router";

import { StageSurface } from "@/components/stage/stageSurface";
import { StageView } from "@/components/stage/stageView";
import { useIsPerforming, useStageState } from "@/hooks/useStage";

const leave = () => router.dismissTo("/sets");

export default function StageRoute() {
  const isPerforming = useIsPerforming();
  const endedId = useStageState((state) => state.endedId);

  useEffect(() => {
    if (isPerforming) return;
    if (endedId === null) return leave();
    router.dismissTo(
      { pathname: "/history/performance", params: { id: endedId } },
      { withAnchor: true },
    );
  }, [isPerforming, endedId]);

  if (!isPerforming) return null;
  return (
    <StageSurface>
      <StageView onLeave={leave} />
    </StageSurface>
  );
}
