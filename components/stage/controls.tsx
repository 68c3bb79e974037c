import { StyleSheet, View } from "react-native";
import Check from "lucide-react-native/icons/check";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import SkipForward from "lucide-react-native/icons/skip-forward";

import { Button, type ButtonProps } from "@/components/ui/button";
import { PALETTES, RADII } from "@/constants/theme";
import { useLive } from "@/hooks/useStage";
import { useTap } from "@/hooks/useTap";
import type { StageLayout } from "@/lib/stage/layout";
import type { TapType } from "@/lib/timer/taps";
import { lockedButtonProps } from "@/platform/lockedButton";

export function Controls({ layout }: { layout: StageLayout }) {
  const phase = useLive((live) => live.timer.phase);
  const { controls, buttonTextSize } = layout;

  if (phase === "done") {
    return (
      <TapButton
        type="finish"
        label="Finish"
        fixedTextSize={buttonTextSize * 1.25}
        style={{ height: controls.height }}
      />
    );
  }

  const isPaused = phase === "paused";
  const secondary = {
    size: "small",
    fixedTextSize: buttonTextSize * 0.9,
    style: [styles.secondary, { height: controls.secondary }],
  } satisfies Partial<ButtonProps>;
  return (
    <View style={{ gap: controls.gap }}>
      <TapButton
        type="complete_entry"
        label="Complete entry"
        icon={Check}
        variant="secondary"
        fixedTextSize={buttonTextSize * 1.1}
        style={[styles.complete, { height: controls.primary }]}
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
          variant="outline"
          style={[secondary.style, styles.skip]}
        />
      </View>
    </View>
  );
}

function TapButton({ type, style, ...props }: ButtonProps & { type: TapType }) {
  const { isLocked, onPress } = useTap(type);
  return (
    <Button
      {...props}
      {...lockedButtonProps(isLocked)}
      onPress={onPress}
      style={[styles.button, isLocked && styles.locked, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.large },
  locked: { opacity: 0.6 },
  complete: { borderWidth: 2, borderColor: PALETTES.stage.foreground },
  row: { flexDirection: "row", justifyContent: "space-between" },
  secondary: { width: "52%" },
  skip: { width: "38%" },
});
