import { StyleSheet, View } from "react-native";

import { OVERRUN_COLOR, PALETTES } from "@/constants/theme";
import { useLive, useLiveEntry } from "@/hooks/useStage";
import { formatTimeOfDay } from "@/lib/dates";
import { formatDifference, formatDuration } from "@/lib/format";
import { fitDigits, type TextBox } from "@/lib/stage/fitText";
import type { StageLayout } from "@/lib/stage/layout";
import { dotted } from "@/lib/text";
import type { LiveGig } from "@/stores/stageStore";
import { END_OF_SET } from "./currentEntry";
import { FittedText, StageText } from "./stageText";

const { onMuted } = PALETTES.stage;

type Select = (live: LiveGig) => string;

const elapsed: Select = ({ readout }) => formatDuration(readout.elapsedSec);
const remaining: Select = ({ readout }) => formatDuration(readout.remainingSec);
const ends: Select = (live) =>
  formatTimeOfDay(live.wallMs + live.readout.leftMs);
const target: Select = ({ readout }) =>
  formatDifference(readout.overTargetSec ?? 0);

/** What comes next, and how the whole set stands. */
export function Outlook({ layout }: { layout: StageLayout }) {
  const hasTarget = useLive((live) => live.performance.targetSec !== null);
  const box = layout.figure;
  // Labels take the width of the longest in their column.
  const right = { box, labelEms: 5.4 };
  const left = box.width < layout.sideWidth ? { box, labelEms: 4.1 } : right;
  return (
    <>
      <NextEntry layout={layout} />
      <View style={styles.figures}>
        <SetFigure label="Elapsed" select={elapsed} {...left} />
        <SetFigure label="Remaining" select={remaining} {...right} />
        <SetFigure label="Ends" select={ends} {...left} />
        {hasTarget && <SetFigure label="Target" select={target} {...right} />}
      </View>
    </>
  );
}

function NextEntry({ layout: { next, nextDetail } }: { layout: StageLayout }) {
  const entry = useLiveEntry(1);
  const isDone = useLive(({ timer }) => timer.phase === "done");
  const labelSize = Math.floor(nextDetail.maxSize * 0.9);
  const indent = labelSize * 2.8;
  return (
    <View
      testID="stage-next-line"
      style={[styles.next, isDone && styles.unseen]}
      aria-hidden={isDone}
    >
      <StageText
        size={labelSize}
        font="regular"
        color={onMuted}
        style={{ width: indent, lineHeight: next.height }}
      >
        Next
      </StageText>
      <View style={styles.fill}>
        <FittedText
          testID="stage-next"
          text={entry?.title ?? END_OF_SET}
          box={{ ...next, width: next.width - indent }}
          style={{ lineHeight: next.height }}
        />
        <FittedText
          text={dotted(entry?.key, entry?.cue)}
          box={{ ...nextDetail, width: nextDetail.width - indent }}
          font="regular"
          color={onMuted}
        />
      </View>
    </View>
  );
}

type FigureProps = {
  label: string;
  select: Select;
  box: TextBox;
  labelEms: number;
};

function SetFigure({ label, select, box, labelEms }: FigureProps) {
  const value = useLive(select);
  const labelSize = Math.floor(Math.min(box.maxSize * 0.8, box.width / 11.5));
  const labelWidth = Math.ceil(labelSize * labelEms);
  const valueWidth = box.width - labelWidth - 4;
  return (
    <View style={[styles.figure, { width: box.width, height: box.height }]}>
      <StageText
        size={labelSize}
        font="regular"
        color={onMuted}
        style={{ width: labelWidth }}
      >
        {label}
      </StageText>
      <StageText
        testID={`stage-${label.toLowerCase()}`}
        font="mono"
        size={fitDigits(Math.max(value.length, 6), valueWidth, box.maxSize)}
        color={value.startsWith("+") ? OVERRUN_COLOR : undefined}
      >
        {value}
      </StageText>
    </View>
  );
}

const styles = StyleSheet.create({
  next: { flexDirection: "row" },
  unseen: { opacity: 0 },
  fill: { flex: 1 },
  figures: { flexDirection: "row", flexWrap: "wrap" },
  figure: { flexDirection: "row", alignItems: "center" },
});
