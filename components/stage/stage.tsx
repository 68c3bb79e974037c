import { useStageState } from "@/hooks/useStage";
import { RestorePrompt } from "./restorePrompt";
import { StageSurface } from "./stageSurface";
import { StageView } from "./stageView";

export function Stage() {
  const isPrompting = useStageState(({ live }) => live?.awayMs != null);
  return (
    <StageSurface>
      {isPrompting ? <RestorePrompt /> : <StageView />}
    </StageSurface>
  );
}
