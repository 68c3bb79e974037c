import type { Sql } from "@/db/database";
import { reindexSetlists } from "@/db/setlists";
import { reindexSongs } from "@/db/songs";

const TABLES = `
CREATE TABLE setDrafts (
  setId TEXT PRIMARY KEY NOT NULL,
  typed TEXT NOT NULL
) STRICT;
`;

export async function toV2(sql: Sql) {
  await sql.execAsync(TABLES);
  await reindexSongs(sql);
  await reindexSetlists(sql);
}
