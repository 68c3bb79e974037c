import X from "lucide-react-native/icons/x";

import { Chip } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { Column, Row } from "@/components/ui/stack";
import type { FieldBinding } from "@/hooks/useForm";
import { joinTagField, splitTagField } from "@/lib/input/tags";

export function TagsField({ value, onChangeText, ...field }: FieldBinding) {
  const { chips, typing } = splitTagField(value);
  const without = (tag: string) => chips.filter((chip) => chip !== tag);
  return (
    <Column gap={8}>
      <Field
        {...field}
        label="Tags"
        placeholder="Separate tags with commas"
        autoCapitalize="none"
        value={typing}
        onChangeText={(typed) => onChangeText(joinTagField(chips, typed))}
        // With no tag to end, Enter moves on as in any field.
        onEnter={
          typing
            ? () => onChangeText(joinTagField([...chips, typing]))
            : undefined
        }
      />
      {chips.length > 0 && (
        <Row wraps>
          {chips.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={`Remove ${tag}`}
              icon={X}
              variant="secondary"
              onPress={() => onChangeText(joinTagField(without(tag), typing))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
