import type { RecordCounts } from "@/lib/backup/counts";
import { Refusal } from "@/lib/errors";
import type { Payload } from "@/lib/records/payload";
import type { Sql } from "./database";
import { getAllSetlists, putSetlists } from "./setlists";
import { getAllSongs, putSongs } from "./songs";
import { findRunningId, insertPerformances } from "./trail";

/** Every record. A running performance is no part of a backup, so it refuses. */
export async function getPayload(sql: Sql): Promise<Payload> {
  if (await findRunningId(sql)) {
    throw new Refusal("Finish or abort the running performance first.");
  }
  const all = <Row>(table: string, order: string) =>
    sql.getAllAsync<Row>(`SELECT * FROM ${table} ORDER BY ${order}`, []);
  return {
    songs: await getAllSongs(sql),
    setlists: await getAllSetlists(sql),
    entries: await all("entries", "setId, position"),
    performances: await all("performances", "id"),
    perfEntries: await all("perfEntries", "performanceId, position"),
    events: await all("events", "performanceId, seq"),
    corrections: await all("corrections", "id"),
  };
}

/** Overwrites songs and sets of the same id. History must be new here. */
export async function putPayload(sql: Sql, payload: Payload) {
  await putSongs(sql, payload.songs);
  await putSetlists(sql, payload.setlists, payload.entries);
  await insertPerformances(sql, payload);
}

/** The settings stay. Everything else goes with its parent. */
export function deleteAllRecords(sql: Sql) {
  return sql.execAsync(
    "DELETE FROM performances; DELETE FROM setlists; DELETE FROM songs",
  );
}

export function countRecords(sql: Sql) {
  return sql.getFirstAsync<RecordCounts>(
    `SELECT (SELECT count(*) FROM songs) AS songs,
       (SELECT count(*) FROM setlists) AS sets,
       (SELECT count(*) FROM performances) AS performances`,
    [],
  );
}
