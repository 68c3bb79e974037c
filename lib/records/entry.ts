// The rules of a set's entry. They need no schema, and so no zod at launch.
import type { EntryDraft, JoinedEntry, PlannedEntry } from "./setlist";

export const UNLABELLED_BREAK = "Break";

export const breakTitle = (label: string | null) => label || UNLABELLED_BREAK;

/** A set entry's `plannedSec` is only an override. Without one, its song decides. */
export const durationSecOf = (
  entry: Pick<JoinedEntry, "plannedSec" | "songSec">,
) => entry.plannedSec ?? entry.songSec ?? 0;

export function toPlannedEntry({
  songTitle,
  ...entry
}: JoinedEntry): PlannedEntry {
  return {
    ...entry,
    title: songTitle ?? breakTitle(entry.breakLabel),
    durationSec: durationSecOf(entry),
  };
}

/** Drops whatever was joined to an entry. */
export function toEntryDraft(entry: EntryDraft): EntryDraft {
  const { id, kind, songId, breakLabel, plannedSec } = entry;
  return { id, kind, songId, breakLabel, plannedSec };
}
