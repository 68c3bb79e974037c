import { isSameValue, sumBy } from "@/lib/collections";
import { duplicateOf } from "@/lib/records/duplicate";
import {
  durationSecOf,
  toEntryDraft,
  toPlannedEntry,
} from "@/lib/records/entry";
import { stampsForSave } from "@/lib/records/revision";
import type {
  JoinedEntry,
  SetEntry,
  Setlist,
  SetlistDraft,
  SetPlan,
  SetSummary,
} from "@/lib/records/setlist";
import { sortKey } from "@/lib/search";
import type { Sql } from "./database";
import { deleteRowsOf, insertRows, updateRows } from "./rows";

const SELECT_SETLISTS = `
  SELECT id, name, eventName, eventAt, venueName, venueNotes, targetSec,
    offStageBy, createdAt, updatedAt
  FROM setlists`;

export function getAllSetlists(sql: Sql) {
  return sql.getAllAsync<Setlist>(
    `${SELECT_SETLISTS} ORDER BY sortKey, id`,
    [],
  );
}

export async function getSetPlan(
  sql: Sql,
  id: string,
): Promise<SetPlan | null> {
  const set = await sql.getFirstAsync<Setlist>(
    `${SELECT_SETLISTS} WHERE id = ?`,
    [id],
  );
  if (!set) return null;
  const entries = await sql.getAllAsync<JoinedEntry>(
    "SELECT * FROM joinedEntries WHERE setId = ? ORDER BY position",
    [id],
  );
  return { ...set, entries: entries.map(toPlannedEntry) };
}

export async function listSets(sql: Sql, limit: number): Promise<SetSummary[]> {
  type Row = Omit<SetSummary, "entryCount" | "plannedTotalSec"> & {
    lengths: string;
  };
  const rows = await sql.getAllAsync<Row>(
    `SELECT id, name, eventAt, venueName, targetSec,
       (SELECT json_group_array(json_object('plannedSec', plannedSec, 'songSec', songSec))
        FROM joinedEntries WHERE setId = setlists.id) AS lengths
     FROM setlists ORDER BY sortKey LIMIT ?`,
    [limit],
  );
  return rows.map(({ lengths, ...set }) => {
    const entries = JSON.parse(lengths) as Pick<
      JoinedEntry,
      "plannedSec" | "songSec"
    >[];
    return {
      ...set,
      entryCount: entries.length,
      plannedTotalSec: sumBy(entries, durationSecOf),
    };
  });
}

/** Adds or overwrites sets as they are, each with its whole entry list. */
export async function putSetlists(
  sql: Sql,
  setlists: Setlist[],
  entries: SetEntry[],
) {
  const rows = setlists.map((set) => ({ ...set, sortKey: sortKey(set.name) }));
  await insertRows(sql, "setlists", rows, { updatesSameId: true });
  await deleteRowsOf(sql, "entries", "setId", setlists);
  await insertRows(sql, "entries", entries);
}

/** For a migration, after the rule of sorting has changed. */
export async function reindexSetlists(sql: Sql) {
  const sets = await sql.getAllAsync<Setlist>("SELECT * FROM setlists", []);
  await updateRows(
    sql,
    "setlists",
    sets.map(({ id, name }) => ({ id, sortKey: sortKey(name) })),
  );
}

/** An unchanged set keeps its updatedAt, which decides a later merge. */
export async function saveSetlist(
  sql: Sql,
  { entries, ...set }: SetlistDraft,
  nowMs: number,
) {
  const saved = await getSetPlan(sql, set.id);
  const isUnchanged =
    isSameValue(saved, { ...saved, ...set }) &&
    isSameValue(saved?.entries.map(toEntryDraft), entries);
  if (isUnchanged) return;
  await putSetlists(
    sql,
    [{ ...set, ...stampsForSave(saved, nowMs) }],
    entries.map((entry, position) => ({ ...entry, setId: set.id, position })),
  );
}

export async function duplicateSetlist(
  sql: Sql,
  id: string,
  newId: () => string,
  nowMs: number,
) {
  const set = await getSetPlan(sql, id);
  if (set) await saveSetlist(sql, duplicateOf(set, newId), nowMs);
}

export async function deleteSetlist(sql: Sql, id: string) {
  await sql.runAsync("DELETE FROM setlists WHERE id = ?", [id]);
}
