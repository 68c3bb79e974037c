import { DurationField, Field } from "@/components/ui/field";
import { Column, Row } from "@/components/ui/stack";
import { Heading } from "@/components/ui/text";
import type { SetEditorState } from "@/hooks/useSetEditor";
import { durationInWords } from "@/lib/format";
import {
  curfewAsPm,
  curfewEcho,
  dateEcho,
  targetAsHours,
  timeEcho,
  typedTarget,
} from "@/lib/input/setForm";

type Props = Pick<SetEditorState, "form">;

export function SetFields({ form }: Props) {
  const target = form.field("targetSec");
  const curfew = form.field("offStageBy");
  const hoursSec = targetAsHours(target.value);
  return (
    <Column gap={14} style={{ paddingBottom: 8 }}>
      <Field label="Name" {...form.field("name")} />
      <Row gap={12} align="flex-start">
        <Column fills>
          <DurationField
            label="Target time"
            placeholder="Minutes"
            schema={typedTarget}
            offer={hoursSec === null ? undefined : durationInWords(hoursSec)}
            {...target}
          />
        </Column>
        <Column fills>
          <Field
            label="Off stage by"
            placeholder="HH:MM"
            autoCorrect={false}
            echo={curfewEcho(curfew.value)}
            offer={curfewAsPm(curfew.value)}
            {...curfew}
          />
        </Column>
      </Row>
      <Heading>Running order</Heading>
    </Column>
  );
}

export function EventFields({ form }: Props) {
  return (
    <Column gap={14} style={{ paddingTop: 16 }}>
      <Heading>Gig details</Heading>
      <Field label="Event name" {...form.field("eventName")} />
      <Row gap={12} align="flex-start">
        <Column fills>
          <Field
            label="Event date"
            placeholder="YYYY-MM-DD"
            autoCorrect={false}
            echo={dateEcho(form.values.eventDate)}
            {...form.field("eventDate")}
          />
        </Column>
        <Column fills>
          <Field
            label="Event time"
            placeholder="HH:MM"
            autoCorrect={false}
            echo={timeEcho(form.values.eventTime)}
            {...form.field("eventTime")}
          />
        </Column>
      </Row>
      <Field label="Venue name" {...form.field("venueName")} />
      <Field label="Venue notes" multiline {...form.field("venueNotes")} />
    </Column>
  );
}
