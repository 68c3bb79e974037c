import { Card, CardBody } from "@/components/ui/card";
import { Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { formatDate, formatTimestamp } from "@/lib/dates";
import { formatDuration } from "@/lib/format";
import { EVENT_WORDS } from "@/lib/records/history";
import type { Correction, PerfEvent } from "@/lib/records/performance";

type EventProps = { event: PerfEvent; title: string | undefined };

export function EventLine({ event, title }: EventProps) {
  return (
    <Row testID="performance-event" gap={12} align="baseline">
      <Text variant="mono" tone="onMuted">
        {formatTimestamp(event.at)}
      </Text>
      <Text variant="label" style={{ flex: 1 }}>
        {EVENT_WORDS[event.type]}
        {title !== undefined && <Caption> · {title}</Caption>}
      </Text>
    </Row>
  );
}

type CorrectionProps = { correction: Correction; title: string | undefined };

export function CorrectionCard({ correction, title }: CorrectionProps) {
  const { oldSec, newSec, reason, at } = correction;
  return (
    <Card testID="correction-row">
      <CardBody>
        <Text variant="strong">{title}</Text>
        <Text variant="mono">
          {formatDuration(oldSec)} → {formatDuration(newSec)}
        </Text>
        <Text>{reason}</Text>
        <Caption>{formatDate(at)}</Caption>
      </CardBody>
    </Card>
  );
}
