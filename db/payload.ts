import { recordCount, type RecordCounts } from "@/lib/backup/counts";
import { batches, groupBy, sumBy } from "@/lib/collections";
import { Refusal } from "@/lib/errors";
import { counting, unpaced, type Pace } from "@/lib/pace";
import { performanceIdOf } from "@/lib/records/history";
import { RECORD_KINDS, type Payload } from "@/lib/records/payload";
import type { Sql } from "./database";
import { countingRows, paged, readInPages } from "./pages";
import { deleteRowsOf, insertRows } from "./rows";
import { getAllSetlists, putSetlists } from "./setlists";
import { getAllSongs, putSongs } from "./songs";
import { findRunningId, insertPerformances } from "./trail";

export async function refuseIfPerforming(sql: Sql) {
  if (await findRunningId(sql)) {
    throw new Refusal("Finish or abort the running performance first.");
  }
}

/** Every record. A running performance is no part of a backup, so it refuses. */
export async function getPayload(sql: Sql, pace = unpaced): Promise<Payload> {
  await refuseIfPerforming(sql);
  return getAllRecords(sql, pace);
}

/** Every record but those of a running performance. */
export async function getSettledPayload(sql: Sql, pace: Pace) {
  const runningId = await findRunningId(sql);
  const all = await getAllRecords(sql, pace);
  if (!runningId) return all;
  const isSettled = (part: { performanceId: string }) =>
    part.performanceId !== runningId;
  return {
    ...all,
    performances: all.performances.filter(({ id }) => id !== runningId),
    perfEntries: all.perfEntries.filter(isSettled),
    events: all.events.filter(isSettled),
  };
}

async function getAllRecords(sql: Sql, pace: Pace): Promise<Payload> {
  const tick = await countingRows(sql, RECORD_KINDS, pace);
  return {
    songs: await getAllSongs(paged(sql, tick)),
    setlists: await getAllSetlists(paged(sql, tick)),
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

  const perfEntriesOf = childrenBy(payload.perfEntries, performanceIdOf);
  const eventsOf = childrenBy(payload.events, performanceIdOf);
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

/**
 * Each goes with its parts. In batches, as one statement would take so long
 * that the storage seemed to have stopped answering.
 */
export async function deletePayload(sql: Sql, payload: Payload, pace: Pace) {
  const parents = ["performances", "setlists", "songs"] as const;
  const tick = counting(
    pace,
    sumBy(parents, (table) => payload[table].length),
  );
  for (const table of parents) {
    for (const batch of batches<{ id: string }>(payload[table], 100)) {
      await deleteRowsOf(sql, table, "id", batch);
      await tick(batch.length);
    }
  }
}

export function countRecords(sql: Sql) {
  return sql.getFirstAsync<RecordCounts>(
    `SELECT (SELECT count(*) FROM songs) AS songs,
       (SELECT count(*) FROM setlists) AS sets,
       (SELECT count(*) FROM performances) AS performances`,
    [],
  );
}
