import { Figure, toneOfDifference } from "@/components/ui/figure";
import { Row } from "@/components/ui/stack";
import { formatDifference, formatDuration } from "@/lib/format";
import type { Totals } from "@/lib/records/history";

export function TotalsRow({ totals }: { totals: Totals }) {
  const differenceSec = totals.actualSec - totals.plannedSec;
  return (
    <Row wraps>
      <Figure label="Planned" value={formatDuration(totals.plannedSec)} />
      <Figure label="Actual" value={formatDuration(totals.actualSec)} />
      <Figure
        label="Difference"
        value={formatDifference(differenceSec)}
        tone={toneOfDifference(differenceSec)}
      />
    </Row>
  );
}
