import { Card, CardBody } from "@/components/ui/card";
import { Figure, toneOfDifference } from "@/components/ui/figure";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { useColors } from "@/hooks/useColors";
import { formatTimeOfDay } from "@/lib/dates";
import { formatDifference, formatDuration } from "@/lib/format";
import type { PerformanceDetail } from "@/lib/records/history";
import { TotalsRow } from "./totalsRow";

export function SummaryCard({ detail }: { detail: PerformanceDetail }) {
  const { targetSec, offStageAt, overTargetSec, overCurfewSec } = detail;
  const { border } = useColors();
  return (
    <Card>
      <CardBody style={{ gap: 10 }}>
        <Column>
          <Caption>On stage</Caption>
          <Text
            variant="figure"
            testID="summary-on-stage"
            style={{ fontSize: 36 }}
          >
            {formatDuration(detail.onStageSec)}
          </Text>
        </Column>
        {(targetSec !== null || offStageAt !== null) && (
          <Row wraps>
            {targetSec !== null && (
              <Against
                label={`Target ${formatDuration(targetSec)}`}
                testID="summary-target"
                sec={overTargetSec}
              />
            )}
            {offStageAt !== null && (
              <Against
                label={`Curfew ${formatTimeOfDay(Date.parse(offStageAt))}`}
                testID="summary-curfew"
                sec={overCurfewSec}
              />
            )}
          </Row>
        )}
        <Column
          gap={4}
          style={{ paddingTop: 10, borderTopWidth: 1, borderColor: border }}
        >
          <TotalsRow totals={detail} />
          <Caption>
            Time paused{" "}
            <Text variant="smallMono">{formatDuration(detail.pausedSec)}</Text>
          </Caption>
        </Column>
      </CardBody>
    </Card>
  );
}

type AgainstProps = { label: string; testID: string; sec: number | null };

function Against({ sec, ...figure }: AgainstProps) {
  return (
    <Figure
      {...figure}
      size="large"
      value={sec === null ? "–" : formatDifference(sec)}
      tone={toneOfDifference(sec ?? 0)}
    />
  );
}
