import { isSameValue } from "@/lib/collections";
import { instantAfter, stampsForSave } from "@/lib/records/revision";
import type { Song, SongDraft, SongSummary } from "@/lib/records/song";
import { searchForm, searchSpellings, sortKey, tagKey } from "@/lib/search";
import type { Sql } from "./database";
import { deleteRowsOf, insertRows, updateRows } from "./rows";

const SELECT_SONGS = `
  SELECT id, title, artist, key, bpm, targetSec, tags, notes, cue,
    createdAt, updatedAt
  FROM songs`;

const SELECT_SUMMARIES =
  "SELECT id, title, artist, key, bpm, cue, targetSec FROM songs";

type SongRow = Omit<Song, "tags"> & { tags: string };

const toSong = (row: SongRow): Song => ({
  ...row,
  tags: JSON.parse(row.tags) as string[],
});

export async function getSong(sql: Sql, id: string): Promise<Song | null> {
  const row = await sql.getFirstAsync<SongRow>(`${SELECT_SONGS} WHERE id = ?`, [
    id,
  ]);
  return row && toSong(row);
}

export async function getAllSongs(sql: Sql): Promise<Song[]> {
  const source = `${SELECT_SONGS} ORDER BY sortKey, searchText, id`;
  return (await sql.getAllAsync<SongRow>(source, [])).map(toSong);
}

export function listSongs(
  sql: Sql,
  limit: number,
  query: string,
  tag: string | null,
) {
  const words = searchSpellings(query);
  // instr, unlike LIKE, has no wildcards.
  const conditions = words.map(
    (spellings) =>
      `(${spellings.map(() => "instr(searchText, ?)").join(" OR ")})`,
  );
  if (tag !== null) {
    conditions.push("id IN (SELECT songId FROM songTags WHERE tagKey = ?)");
  }
  return sql.getAllAsync<SongSummary>(
    `${SELECT_SUMMARIES} WHERE ${conditions.join(" AND ") || "TRUE"}
     ORDER BY sortKey, searchText LIMIT ?`,
    [...words.flat(), ...(tag === null ? [] : [tagKey(tag)]), limit],
  );
}

export function getSongSummaries(sql: Sql, ids: string[]) {
  return sql.getAllAsync<SongSummary>(
    `${SELECT_SUMMARIES} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

export async function isLibraryEmpty(sql: Sql): Promise<boolean> {
  return (await sql.getFirstAsync("SELECT 1 FROM songs LIMIT 1", [])) === null;
}

export async function listTags(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ tag: string }>(
    "SELECT min(tag) AS tag FROM songTags GROUP BY tagKey",
    [],
  );
  return rows
    .map(({ tag }) => tag)
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

const indexOf = ({ title, artist, tags }: Song) => ({
  sortKey: sortKey(title),
  searchText: searchForm([title, artist, ...tags].join("\n")),
});

/** For a migration, after the rules of search or sorting have changed. */
export async function reindexSongs(sql: Sql) {
  const rows = await sql.getAllAsync<SongRow>("SELECT * FROM songs", []);
  await updateRows(
    sql,
    "songs",
    rows.map((row) => ({ id: row.id, ...indexOf(toSong(row)) })),
  );
}

/** Adds or overwrites songs as they are, with what search derives from them. */
export async function putSongs(sql: Sql, songs: Song[]) {
  const rows = songs.map((song) => ({
    ...song,
    tags: JSON.stringify(song.tags),
    ...indexOf(song),
  }));
  const tagRows = songs.flatMap(({ id, tags }) =>
    Array.from(
      new Map(tags.map((tag) => [tagKey(tag), tag])),
      ([key, tag]) => ({ tagKey: key, songId: id, tag }),
    ),
  );
  await insertRows(sql, "songs", rows, { updatesSameId: true });
  await deleteRowsOf(sql, "songTags", "songId", songs);
  await insertRows(sql, "songTags", tagRows);
}

/** An unchanged song keeps its updatedAt, which decides a later merge. */
export async function saveSong(sql: Sql, draft: SongDraft, nowMs: number) {
  const saved = await getSong(sql, draft.id);
  if (isSameValue(saved, { ...saved, ...draft })) return;
  await putSongs(sql, [{ ...draft, ...stampsForSave(saved, nowMs) }]);
}

export function listSetsUsing(sql: Sql, songId: string) {
  return sql.getAllAsync<{ id: string; name: string; updatedAt: string }>(
    `SELECT id, name, updatedAt FROM setlists
     WHERE id IN (SELECT setId FROM entries WHERE songId = ?) ORDER BY sortKey`,
    [songId],
  );
}

/** Also takes the song out of its sets, which counts as a change to each. */
export async function deleteSong(sql: Sql, id: string, nowMs: number) {
  for (const set of await listSetsUsing(sql, id)) {
    await sql.runAsync("UPDATE setlists SET updatedAt = ? WHERE id = ?", [
      instantAfter(set.updatedAt, nowMs),
      set.id,
    ]);
  }
  await sql.runAsync("DELETE FROM entries WHERE songId = ?", [id]);
  await sql.runAsync("DELETE FROM songs WHERE id = ?", [id]);
}
