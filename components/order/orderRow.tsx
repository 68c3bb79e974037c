import type { SetStateAction } from "react";
import { StyleSheet } from "react-native";

import { TapButton } from "@/components/stage/tapButton";
import { Card, CardButton } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { BREAK_COLOR, OVERRUN_COLOR, PALETTES } from "@/constants/theme";
import { useCurrentEntry, useLive } from "@/hooks/useStage";
import { formatTimeOfDay } from "@/lib/dates";
import { formatMinutes } from "@/lib/format";
import { wouldBringIn, type OrderEntry } from "@/lib/stage/runningOrder";
import { dotted } from "@/lib/text";

type Props = OrderEntry & {
  isChosen: boolean;
  onChoose(id: SetStateAction<string | null>): void;
  onClose(): void;
};

export function OrderRow({ isChosen, onChoose, onClose, ...row }: Props) {
  const { id, entry, startsAfterSec } = row;
  const isDropped = startsAfterSec === null;
  const isBreak = entry.kind === "break";
  const bringsIn = useLive(({ readout }) => wouldBringIn(row, readout.over));
  const startsAt = useLive(({ readout }) =>
    startsAfterSec === null
      ? "Dropped"
      : formatTimeOfDay(readout.entryEndsWallMs + startsAfterSec * 1000),
  );
  return (
    <Card style={!isChosen && styles.quiet}>
      <CardButton
        testID="order-row"
        aria-expanded={isChosen}
        onPress={() => onChoose(isChosen ? null : id)}
      >
        <Row gap={12}>
          <Column fills>
            <Text
              variant="heading"
              numberOfLines={1}
              style={[isBreak && styles.break, isDropped && styles.dropped]}
            >
              {entry.title}
            </Text>
            <Caption numberOfLines={1}>
              <Text variant="smallMono" tone="onMuted">
                {formatMinutes(entry.plannedSec)}
              </Text>
              {dotted(" ", isBreak ? "Break" : entry.key).trimEnd()}
            </Caption>
          </Column>
          <Column align="flex-end">
            <Text variant="strong" tone={isDropped ? "onMuted" : "foreground"}>
              {startsAt}
            </Text>
            {bringsIn && (
              <Text variant="label" style={styles.hint}>
                Drop to end on time
              </Text>
            )}
          </Column>
        </Row>
      </CardButton>
      {isChosen && (
        <Actions
          position={entry.position}
          isDropped={isDropped}
          // Another row may have been opened while the tap was being saved.
          onMarked={() => onChoose((chosen) => (chosen === id ? null : chosen))}
          onClose={onClose}
        />
      )}
    </Card>
  );
}

type ActionsProps = {
  position: number;
  isDropped: boolean;
  onMarked(): void;
  onClose(): void;
};

function Actions({ position, isDropped, onMarked, onClose }: ActionsProps) {
  const current = useCurrentEntry();
  const effect = current
    ? `Play now takes the clock from “${current.title}”, which comes next.`
    : "Any of these starts it at once, as an encore.";
  const action = {
    position,
    size: "small",
    fixedTextSize: 16,
    style: styles.action,
  } as const;
  return (
    <Column gap={8} style={styles.actions}>
      <Row>
        <TapButton
          {...action}
          type="play_now"
          label="Play now"
          accessibilityHint={effect}
          onDone={onClose}
        />
        <TapButton
          {...action}
          type="play_next"
          label="Play next"
          variant="outline"
          onDone={onClose}
        />
        <TapButton
          {...action}
          type={isDropped ? "keep" : "drop"}
          label={isDropped ? "Keep" : "Drop"}
          variant="outline"
          onDone={onMarked}
        />
      </Row>
      <Caption numberOfLines={3}>{effect}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  quiet: { borderColor: PALETTES.stage.accent },
  break: { color: BREAK_COLOR },
  dropped: {
    color: PALETTES.stage.onMuted,
    textDecorationLine: "line-through",
  },
  hint: { color: OVERRUN_COLOR, fontSize: 12 },
  actions: { paddingHorizontal: 8, paddingBottom: 10 },
  action: { flexGrow: 1, minHeight: 56, paddingHorizontal: 4 },
});
