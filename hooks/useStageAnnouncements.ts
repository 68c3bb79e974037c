import { useEffect } from "react";

import { stageAnnouncement } from "@/lib/stage/announcement";
import { announce } from "@/platform/announce";
import { useLive } from "./useStage";

export function useStageAnnouncements() {
  const text = useLive(({ entries, timer, readout }) =>
    stageAnnouncement(entries, timer, readout),
  );
  useEffect(() => {
    announce(text);
    return () => announce("");
  }, [text]);
}
