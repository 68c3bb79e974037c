import { View } from "react-native";

import { PALETTES } from "@/constants/theme";
import { useLiveEntry } from "@/hooks/useStage";
import { formatKeyAndTempo } from "@/lib/format";
import type { StageLayout } from "@/lib/stage/layout";
import { FittedText } from "./stageText";

export const END_OF_SET = "End of set";

export function CurrentEntry({ layout }: { layout: StageLayout }) {
  const entry = useLiveEntry();
  return (
    <View>
      <FittedText
        testID="stage-title"
        role="heading"
        text={entry?.title ?? END_OF_SET}
        box={layout.title}
        sits="flex-end"
      />
      <FittedText
        text={entry ? formatKeyAndTempo(entry.key, entry.bpm) : "Time played"}
        box={layout.key}
        color={PALETTES.stage.onMuted}
      />
      <FittedText
        testID="stage-cue"
        text={entry?.cue ?? ""}
        box={layout.cue}
        font="regular"
      />
    </View>
  );
}
