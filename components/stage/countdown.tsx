import { Platform, StyleSheet, View } from "react-native";

import {
  OVERRUN_COLOR,
  PALETTES,
  PAUSED_COLOR,
  RADII,
} from "@/constants/theme";
import { useLive } from "@/hooks/useStage";
import { formatCountdown, formatMinutes } from "@/lib/format";
import { fitDigits, MONO_LINE_HEIGHT } from "@/lib/stage/fitText";
import { PROGRESS_HEIGHT, type StageLayout } from "@/lib/stage/layout";
import { isClosing, statusWord } from "@/lib/timer/readout";
import { StageText } from "./stageText";

const { foreground, muted } = PALETTES.stage;
const DIGIT_COLORS = {
  PAUSED: PAUSED_COLOR,
  OVER: OVERRUN_COLOR,
  "": foreground,
};

export function Countdown({ layout }: { layout: StageLayout }) {
  const status = useLive(({ timer, readout }) => statusWord(timer, readout));
  const color = DIGIT_COLORS[status];
  return (
    <View>
      <Digits
        width={layout.mainWidth}
        height={layout.countdownHeight}
        color={color}
      />
      <Progress color={color} />
      <StageText
        testID="stage-status"
        size={layout.status.maxSize}
        color={status === "OVER" ? OVERRUN_COLOR : foreground}
        style={[styles.status, { height: layout.status.height }]}
      >
        {status}
      </StageText>
    </View>
  );
}

type DigitsProps = { width: number; height: number; color: string };

/** After the last entry, the digits show how long the set was. */
function Digits({ width, height, color }: DigitsProps) {
  const text = useLive(({ timer, readout }) =>
    timer.phase === "done"
      ? formatMinutes(readout.elapsedSec)
      : formatCountdown(readout.countdownSec),
  );
  const size = fitDigits(text.length, width, height);
  return (
    <StageText
      testID="stage-countdown"
      font="mono"
      size={size}
      color={color}
      style={[styles.digits, centredLine(size, height)]}
    >
      {text}
    </StageText>
  );
}

/**
 * iOS takes all that a tight line lacks from its top, which lifts the text. So
 * there the line keeps the font's own height, and overhangs the box evenly.
 */
function centredLine(fontSize: number, boxHeight: number) {
  const least = Platform.OS === "ios" ? fontSize * MONO_LINE_HEIGHT : 0;
  const height = Math.max(boxHeight, Math.ceil(least));
  return {
    height,
    lineHeight: height,
    marginVertical: (boxHeight - height) / 2,
  };
}

function Progress({ color }: { color: string }) {
  const progress = useLive(({ readout }) => readout.progress);
  const isThick = useLive(({ readout }) => isClosing(readout));
  return (
    <View style={styles.progress}>
      <View
        testID="stage-progress"
        style={[styles.track, isThick && styles.thick]}
      >
        <View
          style={[
            styles.fill,
            { backgroundColor: color, transform: [{ scaleX: progress }] },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { textAlign: "center" },
  status: { textAlign: "center", letterSpacing: 4 },
  progress: { height: PROGRESS_HEIGHT, justifyContent: "center" },
  track: {
    height: 5,
    backgroundColor: muted,
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  thick: { height: PROGRESS_HEIGHT - 2 },
  fill: { flex: 1, transformOrigin: "left" },
});
