import * as z from "zod";

import { LIMITS } from "@/constants/limits";
import * as field from "./fields";
import { entryKind } from "./setlist";

export const performanceSchema = z.strictObject({
  id: field.id,
  setId: field.optional(field.id),
  setName: field.requiredText(LIMITS.name, "The set's name is empty"),
  startedAt: field.instant,
  endedAt: field.optional(field.instant),
  status: z.enum(["running", "completed", "aborted"]),
  plannedTotalSec: field.wholeNumber,
  targetSec: field.optional(field.slotSeconds),
  /** The curfew, as it fell on the night. */
  offStageAt: field.optional(field.instant),
});

export const perfEntrySchema = z.strictObject({
  id: field.id,
  performanceId: field.id,
  position: field.wholeNumber,
  kind: entryKind,
  /** A plain value: the song may since have been deleted. */
  songId: field.optional(field.id),
  title: field.requiredText(LIMITS.name, "The title is empty"),
  cue: field.optional(field.text(LIMITS.cue)),
  key: field.optional(field.text(LIMITS.name)),
  bpm: field.optional(field.bpm),
  plannedSec: field.slotSeconds,
  actualSec: field.optional(field.wholeNumber),
  outcome: z.enum(["completed", "skipped", "not_reached"]),
  playedOrder: field.optional(field.wholeNumber),
});

export const perfEventSchema = z.strictObject({
  id: field.id,
  performanceId: field.id,
  seq: field.wholeNumber,
  type: z.enum([
    "start",
    "pause",
    "resume",
    "skip",
    "complete_entry",
    "finish",
    "abort",
    "undo",
    "play_now",
    "play_next",
    "drop",
    "keep",
    "add",
  ]),
  /** The entry that was current. */
  entryPosition: field.optional(field.wholeNumber),
  /** The entry that was moved, dropped, kept or added. */
  targetPosition: field.optional(field.wholeNumber),
  at: field.instant,
  monoMs: field.wholeNumber,
});

export const correctionSchema = z.strictObject({
  id: field.id,
  performanceId: field.id,
  perfEntryId: field.id,
  oldSec: field.wholeNumber,
  newSec: field.correctedSeconds,
  reason: field.requiredText(LIMITS.reason, "Enter a reason"),
  at: field.instant,
});

export type Performance = z.output<typeof performanceSchema>;
export type PerfEntry = z.output<typeof perfEntrySchema>;
export type PerfEvent = z.output<typeof perfEventSchema>;
export type Correction = z.output<typeof correctionSchema>;
export type EventType = PerfEvent["type"];

/** All that the stage is rebuilt from. */
export type Trail = {
  performance: Performance;
  entries: PerfEntry[];
  events: PerfEvent[];
};
