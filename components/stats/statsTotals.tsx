import { Card, CardBody } from "@/components/ui/card";
import { Figure, toneOfDifference } from "@/components/ui/figure";
import { Row } from "@/components/ui/stack";
import { Caption } from "@/components/ui/text";
import { formatDifference, formatDuration } from "@/lib/format";
import { meanDifferenceSec, type PeriodTotals } from "@/lib/stats";
import { countOf } from "@/lib/text";

export function StatsTotals({ totals }: { totals: PeriodTotals }) {
  const meanSec = meanDifferenceSec(totals);
  const skipped = countOf(totals.skippedCount, "entry", "entries");
  return (
    <Card>
      <CardBody style={{ gap: 10 }}>
        <Row>
          <Figure
            size="large"
            label="Performances"
            testID="stats-count"
            value={String(totals.count)}
          />
          <Figure
            size="large"
            label="Mean difference"
            testID="stats-mean"
            value={formatDifference(meanSec)}
            tone={toneOfDifference(meanSec)}
          />
        </Row>
        <Row>
          <Figure
            size="large"
            label="Planned"
            testID="stats-planned"
            value={formatDuration(totals.plannedSec)}
          />
          <Figure
            size="large"
            label="Actual"
            testID="stats-actual"
            value={formatDuration(totals.actualSec)}
          />
        </Row>
        <Caption>
          {totals.abortedCount} aborted, {skipped} skipped. Times cover
          completed and skipped entries, with your corrections.
        </Caption>
      </CardBody>
    </Card>
  );
}
