import { Card, CardBody } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { formatDate, formatTimestamp } from "@/lib/dates";
import { formatDuration } from "@/lib/format";
import {
  EVENT_WORDS,
  outcomeInWords,
  type ReviewedEntry,
} from "@/lib/records/history";
import type { Correction, PerfEvent } from "@/lib/records/performance";

export function EntryResult({ entry }: { entry: ReviewedEntry }) {
  const { actualSec, effectiveSec, correctedAt } = entry;
  return (
    <Card testID="performance-entry">
      <CardBody>
        <Row align="flex-start">
          <Text variant="strong" style={{ flex: 1 }}>
            {entry.number}. {entry.title}
          </Text>
          <Caption>{outcomeInWords(entry)}</Caption>
        </Row>
        <Row wraps>
          <Figure label="Planned" value={formatDuration(entry.plannedSec)} />
          <Figure
            label="Actual"
            testID="entry-actual"
            value={actualSec === null ? "–" : formatDuration(actualSec)}
          />
          {correctedAt !== null && effectiveSec !== null ? (
            <Figure
              label="Corrected"
              tone="link"
              value={formatDuration(effectiveSec)}
            />
          ) : (
            <Column fills />
          )}
        </Row>
      </CardBody>
    </Card>
  );
}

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
