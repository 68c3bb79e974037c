import {
  PLAYS_CONSIDERED,
  usualLength,
  type UsualLength,
} from "@/lib/usualLength";
import type { Sql } from "./connection";

/** The conditions of the index `playsBySong`, for one of `songs`. */
const IS_PLAY = `kind = 'song' AND outcome = 'completed'
  AND coalesce(songId, 'title:' || perfEntries.title)
    IN (songs.id, 'title:' || songs.title)`;

/** From this many, walking back through the gigs beats sorting every play. */
const MANY_PLAYS = 64;

/** A JSON list. SQLite reads the tables of a CROSS JOIN in the order given. */
const newestPlaysSec = (tables: string) => `(
  SELECT json_group_array((SELECT effectiveSec FROM effectiveEntries
    WHERE performanceId = play.performanceId AND position = play.position))
  FROM (
    SELECT performanceId, position FROM ${tables}
    WHERE performances.id = performanceId AND ${IS_PLAY}
    ORDER BY julianday(startedAt) DESC, coalesce(playedOrder, position) DESC
    LIMIT ${PLAYS_CONSIDERED}
  ) AS play
)`;

/** Of the songs that have one, by id. `idsJson` is a JSON list. */
export async function getUsualLengths(sql: Sql, idsJson: string) {
  const rows = await sql.getAllAsync<{ id: string; playsSec: string }>(
    `SELECT id, CASE
       WHEN (SELECT TRUE FROM perfEntries WHERE ${IS_PLAY}
         LIMIT 1 OFFSET ${MANY_PLAYS - 1})
       THEN ${newestPlaysSec("performances CROSS JOIN perfEntries")}
       ELSE ${newestPlaysSec("perfEntries CROSS JOIN performances")}
     END AS playsSec
     FROM songs WHERE id IN (SELECT value FROM json_each(?))`,
    [idsJson],
  );
  const lengths = new Map<string, UsualLength>();
  for (const { id, playsSec } of rows) {
    const usual = usualLength(JSON.parse(playsSec) as number[]);
    if (usual) lengths.set(id, usual);
  }
  return lengths;
}
