import { StyleSheet, View } from "react-native";
import Clock from "lucide-react-native/icons/clock";

import { OVERRUN_COLOR, PALETTES } from "@/constants/theme";
import { useLive } from "@/hooks/useStage";
import { formatTimeOfDay } from "@/lib/dates";
import { formatDifference, formatDuration } from "@/lib/format";
import { fitDigits, type TextBox } from "@/lib/stage/fitText";
import type { StageLayout } from "@/lib/stage/layout";
import type { LiveGig } from "@/stores/stageStore";
import { StageText } from "./stageText";

const { onMuted } = PALETTES.stage;

type Select = (live: LiveGig) => string;

const elapsed: Select = ({ readout }) => formatDuration(readout.elapsedSec);
const remaining: Select = ({ readout }) => formatDuration(readout.remainingSec);
const ends: Select = ({ readout }) => formatTimeOfDay(readout.endsWallMs);

/** How the whole set stands. */
export function SetFigures({
  layout: { figure, over },
}: {
  layout: StageLayout;
}) {
  return (
    <View style={styles.row}>
      <View>
        <SetFigure label="Elapsed" select={elapsed} box={figure} />
        <SetFigure label="Remaining" select={remaining} box={figure} />
        <SetFigure label="Ends" select={ends} box={figure} isTimeOfDay />
      </View>
      <TimeOverFigure
        testID="stage-target"
        labelSize={labelSizeIn(figure)}
        {...over}
      />
    </View>
  );
}

const labelSizeIn = (box: TextBox) =>
  Math.floor(Math.min(box.maxSize * 0.85, box.width / 12));

type FigureProps = {
  label: string;
  select: Select;
  box: TextBox;
  /** It gets a clock, and the typeface of words, so that it is no duration. */
  isTimeOfDay?: boolean;
};

function SetFigure({ label, select, box, isTimeOfDay }: FigureProps) {
  const value = useLive(select);
  const labelSize = labelSizeIn(box);
  const labelWidth = Math.ceil(labelSize * 5.4);
  const size = fitDigits(
    Math.max(value.length, 6),
    box.width - labelWidth,
    box.maxSize,
  );
  return (
    <View style={[styles.row, { width: box.width, height: box.height }]}>
      <View style={[styles.label, { width: labelWidth }]}>
        <StageText size={labelSize} font="regular" color={onMuted}>
          {label}
        </StageText>
        {isTimeOfDay && <Clock size={labelSize} color={onMuted} aria-hidden />}
      </View>
      <StageText
        testID={`stage-${label.toLowerCase()}`}
        font={isTimeOfDay ? "strong" : "mono"}
        size={size}
      >
        {value}
      </StageText>
    </View>
  );
}

type OverProps = {
  testID: string;
  width: number;
  maxSize: number;
  labelSize: number;
};

export function TimeOverFigure({
  testID,
  width,
  maxSize,
  labelSize,
}: OverProps) {
  const against = useLive(({ readout }) => readout.over?.against);
  const sec = useLive(({ readout }) => readout.over?.sec ?? 0);
  if (!against) return null;
  const value = formatDifference(sec);
  return (
    <View style={[styles.over, { width }]}>
      <StageText size={labelSize} font="regular" color={onMuted}>
        {against}
      </StageText>
      <StageText
        testID={testID}
        font="mono"
        size={fitDigits(Math.max(value.length, 5), width, maxSize)}
        color={sec > 0 ? OVERRUN_COLOR : undefined}
      >
        {value}
      </StageText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  label: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingRight: 6,
  },
  over: { alignItems: "flex-end" },
});
