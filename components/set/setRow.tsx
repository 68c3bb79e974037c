import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Timer from "lucide-react-native/icons/timer";

import { Button } from "@/components/ui/button";
import { Card, CardButton } from "@/components/ui/card";
import { Confirmation } from "@/components/ui/confirmation";
import { DeleteButton } from "@/components/ui/deleteButton";
import { FailureNotice } from "@/components/ui/failureNotice";
import { toneOfDifference } from "@/components/ui/figure";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { useSetActions } from "@/hooks/useSets";
import { useIsPerforming } from "@/hooks/useStage";
import { formatDate } from "@/lib/dates";
import { formatDuration } from "@/lib/format";
import type { SetSummary } from "@/lib/records/setlist";
import { countOf, dotted } from "@/lib/text";

export function SetRow({ set }: { set: SetSummary }) {
  const { id, plannedTotalSec, targetSec } = set;
  const { standBy, duplicate, remove } = useSetActions(id);
  const isPerforming = useIsPerforming();
  const event = dotted(set.eventAt && formatDate(set.eventAt), set.venueName);
  return (
    <Card testID="set-row">
      <CardButton
        onPress={() => router.navigate({ pathname: "/set", params: { id } })}
      >
        <Text variant="strong" numberOfLines={2}>
          {set.name}
        </Text>
        {event ? <Caption numberOfLines={2}>{event}</Caption> : null}
        <Caption>
          {countOf(set.entryCount, "entry", "entries")} ·{" "}
          <Text
            variant="smallMono"
            tone={toneOfDifference(
              plannedTotalSec - (targetSec ?? plannedTotalSec),
            )}
          >
            {formatDuration(plannedTotalSec)}
          </Text>
          {targetSec !== null && (
            <>
              {" of "}
              <Text variant="smallMono">{formatDuration(targetSec)}</Text>
            </>
          )}
        </Caption>
      </CardButton>
      <Row gap={0} style={{ paddingHorizontal: 6, paddingBottom: 2 }}>
        <Button
          label="Stand by"
          accessibilityHint={set.name}
          icon={Timer}
          variant="link"
          size="small"
          disabled={set.entryCount === 0 || isPerforming}
          onPress={() => standBy.run()}
        />
        <Column fills />
        <Button
          label="Duplicate"
          accessibilityHint={set.name}
          icon={Copy}
          variant="ghost"
          size="icon"
          onPress={() => duplicate.run()}
        />
        <DeleteButton
          size="icon"
          accessibilityHint={set.name}
          confirmation={(close) => (
            <Confirmation
              title={`Delete “${set.name}”?`}
              message="Its songs stay in your library, and its performances stay in History."
              verb="Delete"
              onConfirm={remove.run}
              onClose={close}
            />
          )}
        />
      </Row>
      <FailureNotice
        failure={standBy.failure ?? duplicate.failure ?? remove.failure}
      />
    </Card>
  );
}
