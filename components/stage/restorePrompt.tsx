import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { PALETTES, RADII } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { useLive } from "@/hooks/useStage";
import { useStageLayout } from "@/hooks/useStageLayout";
import { durationInWords } from "@/lib/format";
import { AbortConfirmation } from "./abortConfirmation";
import { RetryNotice } from "./retryNotice";
import { StageFrame } from "./stageFrame";
import { FittedText, StageText } from "./stageText";

const TIME_AWAY = {
  running: "That time counts as played.",
  paused: "The timer stayed paused.",
  done: "Only Finish is left.",
};

export function RestorePrompt() {
  const { stage } = useServices();
  const layout = useStageLayout();
  const { controls, buttonTextSize, cue, next } = layout;
  const [isConfirming, setIsConfirming] = useState(false);
  const setName = useLive((live) => live.performance.setName);
  const awayMs = useLive((live) => live.awayMs ?? 0);
  const effect = useLive(({ timer: { phase } }) =>
    phase === "paused" || phase === "done"
      ? TIME_AWAY[phase]
      : TIME_AWAY.running,
  );

  return (
    <StageFrame
      testID="restore-prompt"
      layout={layout}
      bar={
        <StageText size={layout.barTextSize} color={PALETTES.stage.onMuted}>
          Performance in progress
        </StageText>
      }
    >
      <View>
        <FittedText text={setName} box={next} />
        <FittedText
          text={`Away for ${durationInWords(Math.round(awayMs / 1000))}. ${effect}`}
          box={{
            ...cue,
            width: next.width,
            height: 3 * layout.figure.height,
            maxSize: layout.nextDetail.maxSize,
          }}
          font="regular"
        />
        <RetryNotice />
      </View>
      <View style={{ gap: controls.gap }}>
        <Button
          label="Resume"
          fixedTextSize={buttonTextSize * 1.25}
          style={[styles.button, { height: controls.primary }]}
          onPress={stage.enter}
        />
        <Button
          label="Abort"
          variant="outline"
          fixedTextSize={buttonTextSize * 0.9}
          style={[styles.button, { height: controls.secondary }]}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <AbortConfirmation onClose={() => setIsConfirming(false)} />
      )}
    </StageFrame>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: RADII.large } });
