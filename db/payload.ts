import type { Payload } from "@/lib/records/payload";
import type { Sql } from "./database";
import { putSetlists } from "./setlists";
import { putSongs } from "./songs";
import { insertPerformances } from "./trail";

/** Overwrites songs and sets of the same id. History must be new here. */
export async function putPayload(sql: Sql, payload: Payload) {
  await putSongs(sql, payload.songs);
  await putSetlists(sql, payload.setlists, payload.entries);
  await insertPerformances(sql, payload);
}
