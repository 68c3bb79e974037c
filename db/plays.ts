import {
  PLAYS_CONSIDERED,
  usualLength,
  type UsualLength,
} from "@/lib/usualLength";
import type { Sql } from "./connection";

/** Of the songs that have one, by id. `idsJson` is a JSON list. */
export async function getUsualLengths(sql: Sql, idsJson: string) {
  // The first three conditions are those of the index `playsBySong`.
  const rows = await sql.getAllAsync<{ id: string; playsSec: string }>(
    `SELECT id, (
       SELECT json_group_array((SELECT effectiveSec FROM effectiveEntries
         WHERE performanceId = play.performanceId AND position = play.position))
       FROM (
         SELECT performanceId, position FROM perfEntries
         CROSS JOIN performances ON performances.id = performanceId
         WHERE kind = 'song' AND outcome = 'completed'
           AND coalesce(songId, 'title:' || perfEntries.title)
             IN (songs.id, 'title:' || songs.title)
         ORDER BY julianday(startedAt) DESC, coalesce(playedOrder, position) DESC
         LIMIT ${PLAYS_CONSIDERED}
       ) AS play
     ) AS playsSec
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
