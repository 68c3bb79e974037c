import { isSameValue } from "@/lib/collections";
import { duplicateOf } from "@/lib/records/duplicate";
import { toEntryDraft } from "@/lib/records/entry";
import { stampsForSave } from "@/lib/records/revision";
import type {
  PlannedEntry,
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
  const entries = await sql.getAllAsync<PlannedEntry>(
    "SELECT * FROM plannedEntries WHERE setId = ? ORDER BY position",
    [id],
  );
  return { ...set, entries };
}

export function listSets(sql: Sql, limit: number) {
  return sql.getAllAsync<SetSummary>(
    `SELECT id, name, eventAt, venueName, targetSec,
       (SELECT count(*) FROM entries WHERE setId = setlists.id) AS entryCount,
       (SELECT coalesce(sum(durationSec), 0) FROM plannedEntries
        WHERE setId = setlists.id) AS plannedSec
     FROM setlists ORDER BY sortKey LIMIT ?`,
    [limit],
  );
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
