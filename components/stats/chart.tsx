// Horizontal bars, a row for each performance, so that ninety read as well as one.
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { toneOfDifference } from "@/components/ui/figure";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Heading, Text } from "@/components/ui/text";
import { useColors } from "@/hooks/useColors";
import { formatDay } from "@/lib/dates";
import { formatDifference, formatDuration } from "@/lib/format";
import type { PerformanceSummary } from "@/lib/records/history";
import { axisTicks } from "@/lib/stats";

const SERIES = [
  {
    label: "Planned",
    key: "plannedSec",
    color: "inputBorder",
    y: 2,
    height: 6,
  },
  { label: "Actual", key: "actualSec", color: "link", y: 10, height: 11 },
] as const;

const BARS_HEIGHT = 23;
const GRID = ["0.2%", "33.3%", "66.7%", "99.8%"];

/** The title, the legend and the axis. */
export function ChartHead({ longestSec }: { longestSec: number }) {
  const colors = useColors();
  return (
    <Column gap={8}>
      <Heading>Each performance</Heading>
      <Row gap={16} wraps>
        {SERIES.map(({ label, color, height }) => (
          <Row key={label} gap={6}>
            <View
              style={{ width: 18, height, backgroundColor: colors[color] }}
            />
            <Caption>{label}</Caption>
          </Row>
        ))}
        <Caption style={styles.unit}>Length (h:mm:ss)</Caption>
      </Row>
      <Row gap={0} style={[styles.axis, { borderColor: colors.inputBorder }]}>
        {axisTicks(longestSec).map((sec, index) => (
          <Text
            key={sec}
            variant="mono"
            tone="onMuted"
            maxFontSizeMultiplier={1}
            style={[
              styles.tick,
              index === 0 && styles.first,
              index === 3 && styles.last,
            ]}
          >
            {formatDuration(sec)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

type RowProps = { summary: PerformanceSummary; spanSec: number };

export function ChartRow({ summary, spanSec }: RowProps) {
  const colors = useColors();
  const { plannedSec, actualSec } = summary;
  return (
    <Column gap={2} testID="stats-bar">
      <Row>
        <Caption>{formatDay(summary.startedAt)}</Caption>
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {summary.setName}
        </Text>
        {summary.status === "aborted" && (
          <Text variant="label" tone="destructive">
            aborted
          </Text>
        )}
        <Text variant="mono" tone={toneOfDifference(actualSec - plannedSec)}>
          {formatDifference(actualSec - plannedSec)}
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Planned ${formatDuration(plannedSec)}, actual ${formatDuration(actualSec)}`}
      >
        <Svg width="100%" height={BARS_HEIGHT}>
          {GRID.map((x) => (
            <Line
              key={x}
              x1={x}
              x2={x}
              y2={BARS_HEIGHT}
              stroke={colors.border}
            />
          ))}
          {SERIES.map(({ label, key, color, y, height }) => (
            <Rect
              key={label}
              y={y}
              width={`${(100 * summary[key]) / spanSec}%`}
              height={height}
              rx={2}
              fill={colors[color]}
            />
          ))}
        </Svg>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  unit: { flexGrow: 1, textAlign: "right" },
  axis: { borderBottomWidth: 1 },
  tick: { flex: 2, fontSize: 11, textAlign: "center" },
  first: { flex: 1, textAlign: "left" },
  last: { flex: 1, textAlign: "right" },
  name: { flex: 1 },
});
