import { StyleSheet } from "react-native";
import Play from "lucide-react-native/icons/play";

import { Button } from "@/components/ui/button";
import { Figure, toneOfDifference } from "@/components/ui/figure";
import { Column, Row } from "@/components/ui/stack";
import { Caption } from "@/components/ui/text";
import { GUTTER } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useStageState } from "@/hooks/useStage";
import { useUsualLengths } from "@/hooks/useUsualLengths";
import { formatDifference, formatDuration } from "@/lib/format";
import { plannedTotalSec, type EntryRow } from "@/lib/input/entryRows";
import { typedTarget } from "@/lib/input/setForm";
import { usualTotalSec } from "@/lib/input/setTimes";

type Props = {
  setId: string;
  rows: EntryRow[];
  target: string;
  onStart(): void;
  onStandBy(): void;
};

export function SetFooter({ setId, rows, target, onStart, onStandBy }: Props) {
  const { card, border } = useColors();
  const running = useStageState(({ live }) => live?.performance);
  const canPlay = rows.length > 0 && running === undefined;
  const totalSec = plannedTotalSec(rows);
  const usualSec = usualTotalSec(
    rows,
    useUsualLengths(rows.flatMap(({ songId }) => songId ?? [])),
  );
  const targetSec = typedTarget.safeParse(target).data;
  return (
    <Column
      gap={8}
      style={[styles.footer, { backgroundColor: card, borderColor: border }]}
    >
      <Row>
        <Figure
          label="Planned"
          size="large"
          testID="set-total"
          value={formatDuration(totalSec)}
        />
        {targetSec ? (
          <Figure
            label="Difference"
            size="large"
            testID="set-difference"
            value={formatDifference(totalSec - targetSec)}
            tone={toneOfDifference(totalSec - targetSec)}
          />
        ) : null}
        {usualSec !== null && (
          <Figure
            label="Usually"
            size="large"
            testID="set-usual"
            value={formatDuration(usualSec)}
            tone={toneOfDifference(usualSec - (targetSec ?? usualSec))}
          />
        )}
      </Row>
      <Row>
        <Button
          label="Stand by"
          variant="outline"
          disabled={!canPlay}
          onPress={onStandBy}
        />
        <Button
          style={styles.start}
          size="small"
          label="Start performance"
          icon={Play}
          disabled={!canPlay}
          onPress={onStart}
        />
      </Row>
      {running && (
        <Caption>
          {running.setId === setId
            ? "This set is running now. Edits here will not change that performance."
            : "Another performance is still running."}
        </Caption>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  start: { flex: 1 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 10, borderTopWidth: 1 },
});
