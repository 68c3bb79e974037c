// What the set editor holds but has not saved. Drafts are no part of a backup.
import {
  rowsOfDraft,
  type SetEdits,
  type TypedSet,
} from "@/lib/input/setEdits";
import type { SetPlan } from "@/lib/records/setlist";
import type { Sql } from "./database";
import { getSetPlan } from "./setlists";
import { getSongSummaries, listSetsUsing } from "./songs";

export type DraftSummary = { id: string; name: string; entryCount: number };

const ID_AND_NAME = "setId AS id, typed ->> '$.values.name' AS name";
const SONG_IDS =
  "SELECT value ->> 'songId' AS songId FROM json_each(typed, '$.entries')";

/** A draft opens without its deleted songs, so they are not counted. */
export function listDrafts(sql: Sql) {
  return sql.getAllAsync<DraftSummary>(
    `SELECT ${ID_AND_NAME},
       (SELECT count(*) FROM (${SONG_IDS})
        WHERE songId IS NULL OR songId IN (SELECT id FROM songs)) AS entryCount
     FROM setDrafts ORDER BY rowid DESC`,
    [],
  );
}

/** The saved sets that have the song, then those with it only in a draft. */
export async function listSetsAndDraftsUsing(sql: Sql, songId: string) {
  const sets = await listSetsUsing(sql, songId);
  const drafts = await sql.getAllAsync<{ id: string; name: string }>(
    `SELECT ${ID_AND_NAME} FROM setDrafts WHERE ? IN (${SONG_IDS})`,
    [songId],
  );
  return [
    ...sets.map(({ name }) => ({ name, isDraft: false })),
    ...drafts
      .filter((draft) => !sets.some(({ id }) => id === draft.id))
      .map(({ name }) => ({ name, isDraft: true })),
  ];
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
