import { StyleSheet, View } from "react-native";
import ListOrdered from "lucide-react-native/icons/list-ordered";

import { Pressable } from "@/components/ui/pressable";
import { BREAK_COLOR, PALETTES, RADII } from "@/constants/theme";
import { useLive } from "@/hooks/useStage";
import { formatMinutes } from "@/lib/format";
import type { StageLayout } from "@/lib/stage/layout";
import { dotted } from "@/lib/text";
import { splitAtNext } from "@/lib/timer/waiting";
import { END_OF_SET } from "./currentEntry";
import { FittedText, StageText } from "./stageText";

const { onMuted, muted, accent } = PALETTES.stage;
const PADDING = 8;
const NEXT_ID = "next-entry";

type Props = { layout: StageLayout; onPress?(): void };

/** What comes next. Once the set has started, it opens the running order. */
export function NextLine({ layout, onPress }: Props) {
  const style = [styles.line, { height: layout.lineHeight }];
  const content = <NextEntry layout={layout} hasIcon={!!onPress} />;
  if (!onPress)
    return (
      <View testID="stage-next-line" style={style}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label="Running order"
      aria-describedby={NEXT_ID}
      testID="stage-next-line"
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

function NextEntry({
  layout,
  hasIcon,
}: Pick<Props, "layout"> & { hasIcon: boolean }) {
  const { next, nextDetail } = layout;
  const entry = useLive(
    ({ entries, timer }) =>
      entries[splitAtNext(timer.waiting)?.entry.position ?? -1],
  );
  const isDone = useLive(({ timer }) => timer.phase === "done");
  const isBreak = entry?.kind === "break";
  const labelSize = Math.floor(nextDetail.maxSize * 0.9);
  const [indent, iconSize] = [labelSize * 2.8, Math.floor(next.maxSize * 1.1)];
  const width = next.width - indent - iconSize - 3 * PADDING;
  const detail = isBreak
    ? `Break of ${formatMinutes(entry.plannedSec)}`
    : dotted(entry?.key, entry?.cue);
  return (
    <>
      {!isDone && (
        <StageText
          size={labelSize}
          font="regular"
          color={onMuted}
          style={{ width: indent }}
        >
          Next
        </StageText>
      )}
      <View id={NEXT_ID} style={styles.fill}>
        <FittedText
          testID="stage-next"
          text={entry?.title ?? (isDone ? "Running order" : END_OF_SET)}
          box={{ ...next, width }}
          sits="center"
          color={isBreak ? BREAK_COLOR : undefined}
        />
        {detail !== "" && (
          <FittedText
            text={detail}
            box={{ ...nextDetail, width }}
            font="regular"
            color={onMuted}
          />
        )}
      </View>
      {hasIcon && <ListOrdered size={iconSize} color={onMuted} aria-hidden />}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: PADDING,
    backgroundColor: `${muted}B3`,
    borderRadius: RADII.large,
  },
  pressed: { backgroundColor: accent },
  fill: { flex: 1, paddingRight: PADDING },
});
