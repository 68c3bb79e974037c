// Turns what was typed into a value, which the record's own schema then checks.
import * as z from "zod";

import { durationInWords } from "@/lib/format";
import { storable } from "@/lib/text";
import { parseDuration } from "./duration";
import type { Parsed } from "./parsed";

export const clean = (typed: string) => storable(typed).trim();

export const typedText = z.string().transform(clean);
export const typedOptionalText = typedText.transform((text) => text || null);

export function typedWith<T>(parse: (typed: string) => Parsed<T>) {
  return z.string().transform((typed, context) => {
    const { value, error } = parse(typed);
    if (error === undefined) return value;
    context.addIssue({ code: "custom", message: error });
    return z.NEVER;
  });
}

export function blankOr<T>(parse: (typed: string) => Parsed<T>) {
  return (typed: string): Parsed<T | null> =>
    clean(typed) === "" ? { value: null } : parse(typed);
}

export const typedDuration = typedWith(parseDuration);

/** What a duration field understood, in words; empty until it is valid. */
export function durationEcho(
  schema: z.ZodType<number | null, string>,
  typed: string,
): string {
  const sec = schema.safeParse(typed).data ?? null;
  return sec === null ? "" : durationInWords(sec);
}
