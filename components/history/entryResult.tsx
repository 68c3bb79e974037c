import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { toneOfDifference } from "@/components/ui/figure";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { useColors } from "@/hooks/useColors";
import { formatDifference, formatDuration } from "@/lib/format";
import { outcomeInWords, type ReviewedEntry } from "@/lib/records/history";

export function EntryResult({ entry }: { entry: ReviewedEntry }) {
  const { plannedSec, actualSec, effectiveSec, correctedAt } = entry;
  const { border } = useColors();
  const isPlain = entry.outcome === "completed" && !entry.isAdded;
  return (
    <Row
      testID="performance-entry"
      align="baseline"
      style={[styles.row, { borderColor: border }]}
    >
      <Text variant="smallMono" tone="onMuted" style={styles.number}>
        {entry.number}
      </Text>
      <Column fills>
        <Row align="baseline">
          <Text variant="strong" numberOfLines={2} style={styles.title}>
            {entry.title}
          </Text>
          {effectiveSec !== null && (
            <Text
              variant="mono"
              tone={toneOfDifference(effectiveSec - plannedSec)}
            >
              {formatDifference(effectiveSec - plannedSec)}
            </Text>
          )}
        </Row>
        <Row wraps align="baseline" style={styles.times}>
          <Time label="Planned" sec={plannedSec} />
          <Time label="Actual" sec={actualSec} testID="entry-actual" />
          {correctedAt !== null && (
            <Time label="Corrected" sec={effectiveSec} tone="link" />
          )}
          <Text
            variant="small"
            tone={isPlain ? "onMuted" : "foreground"}
            style={styles.outcome}
          >
            {outcomeInWords(entry)}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

type TimeProps = {
  label: string;
  sec: number | null;
  testID?: string;
  tone?: "link";
};

function Time({ label, sec, ...value }: TimeProps) {
  return (
    <Row gap={4} align="baseline">
      <Caption style={styles.label}>{label}</Caption>
      <Text variant="smallMono" {...value}>
        {sec === null ? "–" : formatDuration(sec)}
      </Text>
    </Row>
  );
}

export function SplitOffer({
  titles,
  onPress,
}: {
  titles: string;
  onPress(): void;
}) {
  return (
    <Row>
      <Caption style={styles.title}>Forgot to tap between {titles}?</Caption>
      <Button
        label="Split"
        accessibilityHint={titles}
        variant="secondary"
        onPress={onPress}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 6, borderBottomWidth: 1 },
  number: { minWidth: 18, textAlign: "right" },
  title: { flex: 1 },
  times: { rowGap: 0 },
  label: { fontSize: 12 },
  outcome: { flexGrow: 1, fontSize: 12, textAlign: "right" },
});
