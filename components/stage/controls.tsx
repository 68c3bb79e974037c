import { StyleSheet, View } from "react-native";
import Check from "lucide-react-native/icons/check";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import SkipForward from "lucide-react-native/icons/skip-forward";

import type { ButtonProps } from "@/components/ui/button";
import { PALETTES } from "@/constants/theme";
import { useLive } from "@/hooks/useStage";
import type { StageLayout } from "@/lib/stage/layout";
import { StageText } from "./stageText";
import { LockingButton, TapButton } from "./tapButton";

type Props = { layout: StageLayout; onStart(): void; onEncore(): void };

export function Controls({ layout, onStart, onEncore }: Props) {
  const phase = useLive((live) => live.timer.phase);
  const { controls, buttonTextSize } = layout;
  const frame = { gap: controls.gap, height: controls.height };
  const primary = {
    size: "small",
    fixedTextSize: buttonTextSize * 1.1,
    style: { height: controls.primary },
  } satisfies Partial<ButtonProps>;
  const secondary = {
    size: "small",
    variant: "outline",
    fixedTextSize: buttonTextSize * 0.9,
    style: [styles.secondary, { height: controls.secondary }],
  } satisfies Partial<ButtonProps>;

  if (phase === "unstarted") {
    return (
      <View style={frame}>
        <LockingButton
          {...primary}
          lock="complete_entry"
          label="Start performance"
          icon={Play}
          fixedTextSize={buttonTextSize}
          onPress={onStart}
        />
        <StageText
          size={buttonTextSize * 0.75}
          font="regular"
          color={PALETTES.stage.onMuted}
          style={styles.note}
        >
          The clock has not started.
        </StageText>
      </View>
    );
  }

  if (phase === "done") {
    return (
      <View style={frame}>
        <TapButton {...primary} type="finish" label="Finish" />
        <LockingButton
          {...secondary}
          lock="add"
          label="Encore"
          icon={Plus}
          onPress={onEncore}
        />
      </View>
    );
  }

  const isPaused = phase === "paused";
  return (
    <View style={frame}>
      <TapButton
        {...primary}
        type="complete_entry"
        label="Complete entry"
        icon={Check}
        variant="secondary"
        style={[primary.style, styles.complete]}
      />
      <View style={styles.row}>
        <TapButton
          {...secondary}
          type={isPaused ? "resume" : "pause"}
          label={isPaused ? "Resume" : "Pause"}
          icon={isPaused ? Play : Pause}
          variant={isPaused ? "primary" : "outline"}
        />
        <TapButton
          {...secondary}
          type="skip"
          label="Skip"
          icon={SkipForward}
          style={[secondary.style, styles.skip]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  complete: { borderWidth: 2, borderColor: PALETTES.stage.foreground },
  row: { flexDirection: "row", justifyContent: "space-between" },
  secondary: { width: "52%" },
  skip: { width: "38%" },
  note: { textAlign: "center" },
});
