import type { ReactNode } from "react";
import { View } from "react-native";
import type { ZodType } from "zod";

import { TOUCH_SIZE } from "@/constants/theme";
import { durationEcho } from "@/lib/input/typed";
import { Alert } from "./alert";
import { Chip } from "./chip";
import { useFieldOrder } from "./fieldOrder";
import { Input, type InputProps } from "./input";
import { Column, Row } from "./stack";
import { Caption, Text } from "./text";

type FieldProps = InputProps & {
  /** What was understood. An empty one keeps its line, so nothing jumps. */
  echo?: string;
  echoTestID?: string;
  /** Another reading of what was typed. One tap types it instead. */
  offer?: string;
  /** A control inside the field, at its end. */
  trailing?: ReactNode;
};

export function Field({
  echo,
  echoTestID,
  offer,
  trailing,
  ...input
}: FieldProps) {
  const { input: ref, moveOn } = useFieldOrder();
  return (
    <Column gap={6}>
      <Text variant="label" aria-hidden>
        {input.label}
      </Text>
      <View>
        <Input
          ref={ref}
          style={!!trailing && { paddingRight: TOUCH_SIZE }}
          {...input}
          onEnter={input.multiline ? undefined : (input.onEnter ?? moveOn)}
        />
        {trailing && (
          <View style={{ position: "absolute", right: 0 }}>{trailing}</View>
        )}
      </View>
      <FieldError message={input.error} label={input.label} />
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

type FieldErrorProps = {
  message: string | undefined;
  /** Tells a listener which field it is. */
  label?: string;
};

export function FieldError({ message, label }: FieldErrorProps) {
  if (!message) return null;
  return (
    <Alert text={label ? `${label}: ${message}` : message}>
      <Text variant="small" tone="destructive">
        {message}
      </Text>
    </Alert>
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
