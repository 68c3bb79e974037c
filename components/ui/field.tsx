import type { ZodType } from "zod";

import { durationEcho } from "@/lib/input/typed";
import { Chip } from "./chip";
import { Input, type InputProps } from "./input";
import { Column, Row } from "./stack";
import { Caption, Text } from "./text";

type FieldProps = InputProps & {
  /** What was understood. An empty one keeps its line, so nothing jumps. */
  echo?: string;
  echoTestID?: string;
  /** Another reading of what was typed. One tap types it instead. */
  offer?: string;
};

export function Field({ echo, echoTestID, offer, ...input }: FieldProps) {
  return (
    <Column gap={6}>
      <Text variant="label" aria-hidden>
        {input.label}
      </Text>
      <Input {...input} />
      <FieldError message={input.error} />
      {!input.error && echo !== undefined && (
        <Caption testID={echoTestID} style={{ minHeight: 19 }}>
          {echo}
        </Caption>
      )}
      {offer !== undefined && (
        <Row wraps>
          <Caption>Did you mean</Caption>
          <Chip label={offer} onPress={() => input.onChangeText?.(offer)} />
        </Row>
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" tone="destructive">
      {message}
    </Text>
  );
}

export function DurationField({
  schema,
  ...field
}: FieldProps & { schema: ZodType<number | null, string> }) {
  return (
    <Field
      variant="duration"
      placeholder="m:ss"
      echo={durationEcho(schema, field.value ?? "")}
      echoTestID="duration-echo"
      {...field}
    />
  );
}
