import { recordCount, type RecordCounts } from "@/lib/backup/counts";
import { batches, groupBy } from "@/lib/collections";
import { Refusal } from "@/lib/errors";
import { counting, unpaced } from "@/lib/pace";
import type { Payload } from "@/lib/records/payload";
import type { Sql } from "./database";
import { countingRows, readInPages } from "./pages";
import { insertRows } from "./rows";
import { getAllSetlists, putSetlists } from "./setlists";
import { getAllSongs, putSongs } from "./songs";
import { findRunningId, insertPerformances } from "./trail";

/** Every record. A running performance is no part of a backup, so it refuses. */
export async function getPayload(sql: Sql, pace = unpaced): Promise<Payload> {
  if (await findRunningId(sql)) {
    throw new Refusal("Finish or abort the running performance first.");
  }
  const tick = await countingRows(
    sql,
    ["entries", "performances", "perfEntries", "events", "corrections"],
    pace,
  );
  return {
    songs: await getAllSongs(sql),
    setlists: await getAllSetlists(sql),
    entries: await readInPages(sql, "entries", ["setId", "position"], tick),
    performances: await readInPages(sql, "performances", ["id"], tick),
    perfEntries: await readInPages(
      sql,
      "perfEntries",
      ["performanceId", "position"],
      tick,
    ),
    events: await readInPages(sql, "events", ["performanceId", "seq"], tick),
    corrections: await readInPages(sql, "corrections", ["id"], tick),
  };
}

/** Gives a way to pick out the children of some of the parents. */
function childrenBy<Child>(
  children: Child[],
  parentOf: (child: Child) => string,
) {
  const groups = groupBy(children, parentOf);
  return (parents: { id: string }[]) =>
    parents.flatMap(({ id }) => groups.get(id) ?? []);
}

const performanceOf = (row: { performanceId: string }) => row.performanceId;

/** Overwrites songs and sets of the same id. History must be new here. */
export async function putPayload(sql: Sql, payload: Payload, pace = unpaced) {
  const tick = counting(pace, recordCount(payload));
  for (const songs of batches(payload.songs, 500)) {
    await putSongs(sql, songs);
    await tick(songs.length);
  }

  const entriesOf = childrenBy(payload.entries, (entry) => entry.setId);
  for (const setlists of batches(payload.setlists, 200)) {
    const entries = entriesOf(setlists);
    await putSetlists(sql, setlists, entries);
    await tick(setlists.length + entries.length);
  }

  const perfEntriesOf = childrenBy(payload.perfEntries, performanceOf);
  const eventsOf = childrenBy(payload.events, performanceOf);
  for (const performances of batches(payload.performances, 200)) {
    const [perfEntries, events] = [
      perfEntriesOf(performances),
      eventsOf(performances),
    ];
    await insertPerformances(sql, {
      performances,
      perfEntries,
      events,
      corrections: [],
    });
    await tick(performances.length + perfEntries.length + events.length);
  }
  // Last, as some belong to performances that were here already.
  await insertRows(sql, "corrections", payload.corrections);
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
