import * as z from "zod";

import { LIMITS } from "@/constants/limits";
import { characterCount, storable } from "@/lib/text";

export const id = z.string().min(1).max(64);
export const instant = z.iso.datetime({ offset: true });
export const wholeNumber = z.int().min(0);

export function text(maxCharacters: number) {
  return z
    .string()
    .refine((value) => storable(value) === value, "Has unreadable characters")
    .refine(
      (value) =>
        value.length <= maxCharacters || characterCount(value) <= maxCharacters,
      `Too long: use at most ${maxCharacters.toLocaleString("en")} characters`,
    );
}

export function requiredText(maxCharacters: number, whenEmpty: string) {
  return text(maxCharacters).min(1, whenEmpty);
}

/** Written as null when empty, and read as null or absent. */
export function optional<T extends z.ZodType>(schema: T) {
  return schema.nullable().default(null);
}

const ABOVE_ZERO = "Must be longer than 0 seconds";
const DAY_LIMIT = "Too long: the limit is 24 hours";

export const songSeconds = z
  .int()
  .min(1, ABOVE_ZERO)
  .max(LIMITS.songSec, "Too long: the limit for a song is 60:00");
export const slotSeconds = z
  .int()
  .min(1, ABOVE_ZERO)
  .max(LIMITS.longestSec, DAY_LIMIT);
export const correctedSeconds = wholeNumber.max(LIMITS.longestSec, DAY_LIMIT);

export const BPM_RULE = `Use a whole number from ${LIMITS.minBpm} to ${LIMITS.maxBpm}`;
export const bpm = z
  .int(BPM_RULE)
  .min(LIMITS.minBpm, BPM_RULE)
  .max(LIMITS.maxBpm, BPM_RULE);
