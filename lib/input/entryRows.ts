import { sumBy } from "@/lib/collections";
import { formatDuration } from "@/lib/format";
import { breakTitle, durationSecOf } from "@/lib/records/entry";
import { songSeconds } from "@/lib/records/fields";
import type { EntryDraft, PlannedEntry } from "@/lib/records/setlist";
import type { SongSummary } from "@/lib/records/song";
import { parseDuration } from "./duration";
import { breakForm } from "./setForm";
import { blankOr, typedWith } from "./typed";

/** An entry as the set editor holds it. */
export type EntryRow = EntryDraft &
  Pick<PlannedEntry, "title" | "key" | "songSec"> & {
    typedDuration: string;
    /** Why `typedDuration` cannot be saved. */
    error?: string;
  };

const TYPED_DURATION = {
  song: typedWith(blankOr(parseDuration)).pipe(songSeconds.nullable()),
  break: breakForm.shape.plannedSec,
};

export function savedRow(entry: Omit<EntryRow, "typedDuration">): EntryRow {
  const { plannedSec } = entry;
  return {
    ...entry,
    typedDuration: plannedSec === null ? "" : formatDuration(plannedSec),
  };
}

export function songRow(id: string, song: SongSummary): EntryRow {
  return savedRow({
    id,
    kind: "song",
    songId: song.id,
    breakLabel: null,
    plannedSec: null,
    title: song.title,
    key: song.key,
    songSec: song.targetSec,
  });
}

export function breakRow(
  id: string,
  fields: Pick<EntryDraft, "breakLabel" | "plannedSec">,
): EntryRow {
  return savedRow({
    ...fields,
    id,
    kind: "break",
    songId: null,
    title: breakTitle(fields.breakLabel),
    key: null,
    songSec: null,
  });
}

export function withDuration(row: EntryRow, typedDuration: string): EntryRow {
  const { data, error } = TYPED_DURATION[row.kind].safeParse(typedDuration);
  return {
    ...row,
    typedDuration,
    plannedSec: data ?? null,
    error: error?.issues[0]?.message,
  };
}

/** The first entry that cannot be saved, and why. */
export function entryProblem(rows: EntryRow[]) {
  const index = rows.findIndex((row) => row.error);
  const row = rows[index];
  return (
    row && {
      message: `Check entry ${index + 1}, ${row.title}.`,
      detail: row.error,
    }
  );
}

export function movedRow(rows: EntryRow[], from: number, to: number) {
  if (to < 0 || to >= rows.length) return rows;
  const moved = [...rows];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

export function plannedTotalSec(rows: EntryRow[]): number {
  return sumBy(rows, durationSecOf);
}
