import * as z from "zod";

import { LIMITS } from "@/constants/limits";
import * as field from "./fields";

export const entryKind = z.enum(["song", "break"]);

export const setlistSchema = z.strictObject({
  id: field.id,
  name: field.requiredText(LIMITS.name, "Enter a name"),
  eventName: field.optional(field.text(LIMITS.name)),
  /** A bare date when no time was given, so that it holds in any time zone. */
  eventAt: field.optional(z.union([field.instant, z.iso.date()])),
  venueName: field.optional(field.text(LIMITS.name)),
  venueNotes: field.optional(field.text(LIMITS.notes)),
  targetSec: field.optional(field.slotSeconds),
  /** A time of day, HH:mm. */
  offStageBy: field.optional(z.iso.time({ precision: -1 })),
  createdAt: field.instant,
  updatedAt: field.instant,
});

export const setEntrySchema = z
  .strictObject({
    id: field.id,
    setId: field.id,
    position: field.wholeNumber,
    kind: entryKind,
    songId: field.optional(field.id),
    breakLabel: field.optional(field.text(LIMITS.name)),
    /** An override, or the length of a break. */
    plannedSec: field.optional(field.slotSeconds),
  })
  .refine(
    ({ kind, songId, plannedSec }) =>
      kind === "song"
        ? songId !== null && (plannedSec ?? 0) <= LIMITS.songSec
        : songId === null && plannedSec !== null,
    "A song entry needs a song of at most 60:00, and a break needs a duration",
  );

export type Setlist = z.output<typeof setlistSchema>;
export type SetEntry = z.output<typeof setEntrySchema>;

export type EntryDraft = Omit<SetEntry, "setId" | "position">;
export type SetlistDraft = Omit<Setlist, "createdAt" | "updatedAt"> & {
  entries: EntryDraft[];
};

/** A set entry joined with its song. */
export type JoinedEntry = SetEntry & {
  songTitle: string | null;
  artist: string | null;
  key: string | null;
  bpm: number | null;
  cue: string | null;
  songSec: number | null;
};

export type PlannedEntry = Omit<JoinedEntry, "songTitle"> & {
  title: string;
  durationSec: number;
};

export type SetPlan = Setlist & { entries: PlannedEntry[] };

export type SetSummary = Pick<
  Setlist,
  "id" | "name" | "eventAt" | "venueName" | "targetSec"
> & { entryCount: number; plannedTotalSec: number };
