// What the set editor holds but has not saved. Drafts are no part of a backup.
import {
  rowsOfDraft,
  type SetEdits,
  type TypedSet,
} from "@/lib/input/setEdits";
import type { SetPlan } from "@/lib/records/setlist";
import type { Sql } from "./database";
import { getSetPlan } from "./setlists";
import { getSongSummaries } from "./songs";

export type DraftSummary = { id: string; name: string; entryCount: number };

export function listDrafts(sql: Sql) {
  return sql.getAllAsync<DraftSummary>(
    `SELECT setId AS id, typed ->> '$.values.name' AS name,
       json_array_length(typed, '$.entries') AS entryCount
     FROM setDrafts ORDER BY rowid DESC`,
    [],
  );
}

export async function putDraft(sql: Sql, setId: string, typed: TypedSet) {
  await sql.runAsync("INSERT OR REPLACE INTO setDrafts VALUES (?, ?)", [
    setId,
    JSON.stringify(typed),
  ]);
}

export async function deleteDraft(sql: Sql, setId: string) {
  await sql.runAsync("DELETE FROM setDrafts WHERE setId = ?", [setId]);
}

export type SetToEdit = {
  id: string;
  saved: SetPlan | null;
  draft: SetEdits | null;
};

/** Null if there is neither a set nor a draft. */
export async function getSetToEdit(
  sql: Sql,
  id: string,
): Promise<SetToEdit | null> {
  const saved = await getSetPlan(sql, id);
  const row = await sql.getFirstAsync<{ typed: string }>(
    "SELECT typed FROM setDrafts WHERE setId = ?",
    [id],
  );
  if (!row) return saved && { id, saved, draft: null };
  const { values, entries } = JSON.parse(row.typed) as TypedSet;
  const songs = await getSongSummaries(
    sql,
    entries.flatMap(({ songId }) => songId ?? []),
  );
  return { id, saved, draft: { values, rows: rowsOfDraft(entries, songs) } };
}
