import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Card, CardBody, CardButton } from "@/components/ui/card";
import { FailureNotice } from "@/components/ui/failureNotice";
import { DurationField, Field } from "@/components/ui/field";
import { List } from "@/components/ui/list";
import { Scroll } from "@/components/ui/scroll";
import { Sheet } from "@/components/ui/sheet";
import { Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { useCorrectionEditor } from "@/hooks/useHistory";
import { formatDuration } from "@/lib/format";
import { correctionForm } from "@/lib/input/correctionForm";
import type { ReviewedEntry } from "@/lib/records/history";

type Props = { entries: ReviewedEntry[]; onClose(): void };

export function CorrectionSheet({ entries, onClose }: Props) {
  const [chosen, setChosen] = useState<ReviewedEntry | null>(null);
  const { form, save } = useCorrectionEditor(onClose);
  return (
    <Sheet
      title={chosen ? "Correction" : "Which entry?"}
      action={
        chosen && <Button label="Save" onPress={() => save.run(chosen.id)} />
      }
      onClose={onClose}
    >
      <FailureNotice failure={save.failure} />
      {chosen ? (
        <Scroll>
          <Card>
            <CardBody>
              <EntryLine entry={chosen} />
            </CardBody>
          </Card>
          <DurationField
            label="New duration"
            autoFocus
            schema={correctionForm.shape.newSec}
            {...form.field("newSec")}
          />
          <Field label="Reason" {...form.field("reason")} />
          <Caption>
            The recorded time is kept beside the correction. A correction cannot
            be removed, only followed by another.
          </Caption>
        </Scroll>
      ) : (
        <List
          data={entries}
          renderItem={({ item }) => (
            <Card>
              <CardButton
                testID="correction-entry"
                onPress={() => setChosen(item)}
              >
                <EntryLine entry={item} />
              </CardButton>
            </Card>
          )}
        />
      )}
    </Sheet>
  );
}

function EntryLine({ entry }: { entry: ReviewedEntry }) {
  return (
    <Row gap={12}>
      <Text variant="strong" style={{ flex: 1 }}>
        {entry.number}. {entry.title}
      </Text>
      <Text variant="mono">{formatDuration(entry.effectiveSec ?? 0)}</Text>
    </Row>
  );
}
