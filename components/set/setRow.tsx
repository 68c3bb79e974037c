import { router } from "expo-router";

import { Card, CardButton } from "@/components/ui/card";
import { toneOfDifference } from "@/components/ui/figure";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { formatDate, formatDuration } from "@/lib/format";
import type { SetSummary } from "@/lib/records/setlist";
import { countOf, dotted } from "@/lib/text";

export function SetRow({ set }: { set: SetSummary }) {
  const { id, plannedSec, targetSec } = set;
  const event = dotted(set.eventAt && formatDate(set.eventAt), set.venueName);
  return (
    <Card testID="set-row">
      <Row gap={0}>
        <Column fills>
          <CardButton
            onPress={() =>
              router.navigate({ pathname: "/set/[id]", params: { id } })
            }
          >
            <Text variant="strong" numberOfLines={2}>
              {set.name}
            </Text>
            {event ? <Caption numberOfLines={2}>{event}</Caption> : null}
            <Caption>
              {countOf(set.entryCount, "entry", "entries")} ·{" "}
              <Text
                variant="mono"
                tone={toneOfDifference(plannedSec - (targetSec ?? plannedSec))}
              >
                {formatDuration(plannedSec)}
              </Text>
              {targetSec !== null && (
                <>
                  {" of "}
                  <Text variant="mono">{formatDuration(targetSec)}</Text>
                </>
              )}
            </Caption>
          </CardButton>
        </Column>
      </Row>
    </Card>
  );
}
