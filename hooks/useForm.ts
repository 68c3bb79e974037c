import { useState } from "react";
import type { ZodType } from "zod";

export type FieldBinding = {
  value: string;
  onChangeText(value: string): void;
  error: string | undefined;
  /** Changes when the field should take the focus. */
  focusRequest: number | undefined;
};

/** Text fields checked by a schema. Errors show from the first submit on. */
export function useForm<Values extends Record<string, string>, Output>(
  schema: ZodType<Output, Values>,
  initial: Values,
) {
  const [values, setValues] = useState(initial);
  const [refused, setRefused] = useState<{ count: number; name: unknown }>();
  const issues = refused && schema.safeParse(values).error?.issues;

  return {
    values,
    isEdited: Object.keys(values).some((key) => values[key] !== initial[key]),

    field: (name: keyof Values & string): FieldBinding => ({
      value: values[name] ?? "",
      onChangeText: (value) => setValues((old) => ({ ...old, [name]: value })),
      error: issues?.find((issue) => issue.path[0] === name)?.message,
      focusRequest: refused?.name === name ? refused.count : undefined,
    }),

    reset() {
      setValues(initial);
      setRefused(undefined);
    },

    /** The checked values, or null after pointing at the first bad field. */
    submit(): Output | null {
      const result = schema.safeParse(values);
      if (result.success) return result.data;
      const name = result.error.issues[0]?.path[0];
      setRefused({ count: (refused?.count ?? 0) + 1, name });
      return null;
    },
  };
}
