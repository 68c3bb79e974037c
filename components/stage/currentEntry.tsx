import { View } from "react-native";

import { BREAK_COLOR, PALETTES } from "@/constants/theme";
import { useCurrentEntry } from "@/hooks/useStage";
import { formatKeyAndTempo } from "@/lib/format";
import type { StageLayout } from "@/lib/stage/layout";
import { FittedText } from "./stageText";

export const END_OF_SET = "End of set";

export function CurrentEntry({ layout }: { layout: StageLayout }) {
  const entry = useCurrentEntry();
  const isBreak = entry?.kind === "break";
  const detail = entry
    ? formatKeyAndTempo(entry.key, entry.bpm)
    : "Time played";
  return (
    <View>
      <FittedText
        testID="stage-title"
        role="heading"
        text={entry?.title ?? END_OF_SET}
        box={layout.title}
        sits="flex-end"
        color={isBreak ? BREAK_COLOR : undefined}
      />
      <FittedText
        text={isBreak ? "ON A BREAK" : detail}
        box={layout.key}
        color={isBreak ? BREAK_COLOR : PALETTES.stage.onMuted}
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
