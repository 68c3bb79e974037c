import { View } from "react-native";

import type { Failure } from "@/hooks/useAction";
import { useLive } from "@/hooks/useStage";
import { useStageAnnouncements } from "@/hooks/useStageAnnouncements";
import { useStageLayout } from "@/hooks/useStageLayout";
import { Controls } from "./controls";
import { NextLine } from "./nextLine";
import { RetryNotice, StartNotice } from "./retryNotice";
import { SetFigures } from "./setFigures";
import { StageFrame } from "./stageFrame";
import { TopBar } from "./topBar";

type Props = {
  start: { run(): void; failure: Failure | undefined };
  isCovered: boolean;
  onOpenOrder(): void;
  onEncore(): void;
};

export function StageView({ start, isCovered, onOpenOrder, onEncore }: Props) {
  const layout = useStageLayout();
  const isStandingBy = useLive(({ timer }) => timer.phase === "unstarted");
  return (
    <StageFrame
      testID="stage"
      layout={layout}
      bar={<TopBar textSize={layout.barTextSize} canAbort={!isStandingBy} />}
    >
      <View>
        <NextLine
          layout={layout}
          onPress={isStandingBy ? undefined : onOpenOrder}
        />
        <SetFigures layout={layout} />
        {isStandingBy && <StartNotice failure={start.failure} />}
        {!isCovered && <RetryNotice />}
      </View>
      <Controls layout={layout} onStart={start.run} onEncore={onEncore} />
      <Announcer />
    </StageFrame>
  );
}

/** A leaf, so that a new announcement redraws nothing. */
function Announcer() {
  useStageAnnouncements();
  return null;
}
