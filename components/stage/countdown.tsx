import { Platform, StyleSheet, View } from "react-native";

import { PALETTES, RADII } from "@/constants/theme";
import { useDigits, useStatus } from "@/hooks/useCountdown";
import { useLive } from "@/hooks/useStage";
import { fitDigits, MONO_LINE_HEIGHT } from "@/lib/stage/fitText";
import { PROGRESS_HEIGHT, type StageLayout } from "@/lib/stage/layout";
import { isClosing, isUndoOffered } from "@/lib/timer/readout";
import { StageText } from "./stageText";
import { UndoButton } from "./undoButton";

const { muted } = PALETTES.stage;

export function Countdown({ layout }: { layout: StageLayout }) {
  const { status, wordColor, digitColor } = useStatus();
  const hasUndo = useLive(
    ({ timer, timeMs, awayMs }) =>
      awayMs === null && isUndoOffered(timer, timeMs),
  );
  const { lineHeight, undoWidth, nextDetail } = layout;
  return (
    <View>
      <Digits
        width={layout.mainWidth}
        height={layout.countdownHeight}
        color={digitColor}
      />
      <Progress color={digitColor} />
      <View style={[styles.line, { height: lineHeight }]}>
        {hasUndo && (
          <UndoButton
            fixedTextSize={Math.min(nextDetail.maxSize, 17)}
            style={{ width: undoWidth }}
          />
        )}
        <StageText
          testID="stage-status"
          size={layout.statusSize}
          color={wordColor}
          style={[styles.status, { height: lineHeight, lineHeight }]}
        >
          {status}
        </StageText>
      </View>
    </View>
  );
}

type DigitsProps = { width: number; height: number; color: string };

function Digits({ width, height, color }: DigitsProps) {
  const text = useDigits();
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
  line: { flexDirection: "row", alignItems: "center" },
  status: { flex: 1, textAlign: "center", letterSpacing: 3 },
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
