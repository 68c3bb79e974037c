import { indexById } from "@/lib/collections";
import type { SetPlan } from "@/lib/records/setlist";
import type { SongSummary } from "@/lib/records/song";
import {
  breakRow,
  savedRow,
  songRow,
  withDuration,
  type EntryRow,
} from "./entryRows";
import { setFormValues, type SetFormValues } from "./setForm";

/** All that the set editor holds. */
export type SetEdits = { values: SetFormValues; rows: EntryRow[] };

type TypedEntry = Pick<
  EntryRow,
  "id" | "songId" | "breakLabel" | "typedDuration"
>;

/** The part of it that the user put in, which is what a draft keeps. */
export type TypedSet = { values: SetFormValues; entries: TypedEntry[] };

export function editsOfSaved(saved: SetPlan | null): SetEdits {
  return {
    values: setFormValues(saved),
    rows: saved?.entries.map(savedRow) ?? [],
  };
}

export function typedSetOf({ values, rows }: SetEdits): TypedSet {
  return {
    values,
    entries: rows.map(({ id, songId, breakLabel, typedDuration }) => ({
      id,
      songId,
      breakLabel,
      typedDuration,
    })),
  };
}

export const nameOfDraft = ({ name }: { name: string }) =>
  name.trim() || "New set";

/** Songs are as the library has them now, and a deleted one is left out. */
export function rowsOfDraft(entries: TypedEntry[], songs: SongSummary[]) {
  const songsById = indexById(songs);
  return entries.flatMap(({ id, songId, breakLabel, typedDuration }) => {
    const song = songsById.get(songId ?? "");
    if (songId !== null && !song) return [];
    const row = song
      ? songRow(id, song)
      : breakRow(id, { breakLabel, plannedSec: null });
    return withDuration(row, typedDuration);
  });
}
