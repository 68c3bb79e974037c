// The rules of a set's entry that need no schema, and so no zod at launch.
import type { EntryDraft } from "./setlist";

export const UNLABELLED_BREAK = "Break";

/** Drops whatever was joined to an entry. */
export function toEntryDraft(entry: EntryDraft): EntryDraft {
  const { id, kind, songId, breakLabel, plannedSec } = entry;
  return { id, kind, songId, breakLabel, plannedSec };
}
