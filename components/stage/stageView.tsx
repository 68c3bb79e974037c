import { View } from "react-native";

import { useStageAnnouncements } from "@/hooks/useStageAnnouncements";
import { useStageLayout } from "@/hooks/useStageLayout";
import { Controls } from "./controls";
import { Outlook } from "./outlook";
import { RetryNotice } from "./retryNotice";
import { StageFrame } from "./stageFrame";
import { TopBar } from "./topBar";

export function StageView() {
  const layout = useStageLayout();
  return (
    <StageFrame
      testID="stage"
      layout={layout}
      bar={<TopBar textSize={layout.barTextSize} />}
    >
      <View>
        <Outlook layout={layout} />
        <RetryNotice textSize={layout.nextDetail.maxSize} />
      </View>
      <Controls layout={layout} />
      <Announcer />
    </StageFrame>
  );
}

/** A leaf, so that a new announcement redraws nothing. */
function Announcer() {
  useStageAnnouncements();
  return null;
}
