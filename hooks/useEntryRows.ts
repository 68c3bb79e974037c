import { useState } from "react";

import { LIMITS } from "@/constants/limits";
import {
  breakRow,
  movedRow,
  songRow,
  withDuration,
  type EntryRow,
} from "@/lib/input/entryRows";
import type { NewBreak } from "@/lib/input/setForm";
import type { SongSummary } from "@/lib/records/song";
import { newId } from "@/platform/ids";

export const SET_LIMIT = `A set holds at most ${LIMITS.entriesPerSet} entries.`;

export type EntryRows = ReturnType<typeof useEntryRows>;

/** The unsaved entry list of the set editor. */
export function useEntryRows(initial: EntryRow[]) {
  const [rows, setRows] = useState(initial);

  function add(...added: EntryRow[]) {
    setRows((old) =>
      old.length + added.length <= LIMITS.entriesPerSet
        ? [...old, ...added]
        : old,
    );
  }

  // Apart from `rows`, so that a row is redrawn only when it changes itself.
  const edit = {
    add,
    addSong: (song: SongSummary) => add(songRow(newId(), song)),
    addBreak: (fields: NewBreak) => add(breakRow(newId(), fields)),
    move: (from: number, to: number) =>
      setRows((old) => (from === to ? old : movedRow(old, from, to))),
    remove: (id: string) =>
      setRows((old) => old.filter((row) => row.id !== id)),
    setDuration: (id: string, typed: string) =>
      setRows((old) =>
        old.map((row) => (row.id === id ? withDuration(row, typed) : row)),
      ),
  };

  return {
    rows,
    edit,
    limitMessage: rows.length >= LIMITS.entriesPerSet ? SET_LIMIT : undefined,
  };
}
