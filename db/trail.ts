import { groupBy } from "@/lib/collections";
import { DamagedData, messageOf } from "@/lib/errors";
import type {
  Correction,
  PerfEntry,
  PerfEvent,
  Performance,
  Trail,
} from "@/lib/records/performance";
import { replay } from "@/lib/timer/fold";
import { hasEnded, resultsOf } from "@/lib/timer/state";
import type { Change } from "@/lib/timer/taps";
import type { SavedCheckpoint } from "@/lib/timer/timeline";
import type { Sql } from "./database";
import { insertRows } from "./rows";
import { statement, type Statement } from "./statement";

export async function findRunningId(sql: Sql): Promise<string | null> {
  const row = await sql.getFirstAsync<{ id: string }>(
    "SELECT id FROM performances WHERE status = 'running'",
    [],
  );
  return row?.id ?? null;
}

/** A performance's rows of a table, as a JSON list. */
function listOf(table: string, columns: string, order: string) {
  const pairs = columns.split(/\s+/).map((name) => `'${name}', ${name}`);
  return `(SELECT json_group_array(json_object(${pairs.join()})) FROM (
    SELECT * FROM ${table} WHERE performanceId = performances.id ORDER BY ${order}))`;
}

const ENTRY_COLUMNS = `id performanceId position kind songId title cue key bpm
  plannedSec actualSec outcome playedOrder`;
const EVENT_COLUMNS = `id performanceId seq type entryPosition targetPosition
  at monoMs`;

/** For one query: each takes several trips to SQLite, and the prompt waits. */
const TRAIL_COLUMNS = `performances.*,
  ${listOf("perfEntries", ENTRY_COLUMNS, "position")} AS entries,
  ${listOf("events", EVENT_COLUMNS, "seq")} AS events`;

type TrailRow = Performance & { entries: string; events: string };

const trailOf = ({ entries, events, ...performance }: TrailRow): Trail => ({
  performance,
  entries: JSON.parse(entries),
  events: JSON.parse(events),
});

export async function getTrail(sql: Sql, id: string) {
  const row = await sql.getFirstAsync<TrailRow>(
    `SELECT ${TRAIL_COLUMNS} FROM performances WHERE id = ?`,
    [id],
  );
  return row && trailOf(row);
}

/** With the state that it folds to. A trail that does not fold is damage. */
function replayed(trail: Trail | null) {
  try {
    if (!trail?.events.length) throw new Error("A performance has no events.");
    return { ...trail, timer: replay(trail.entries, trail.events) };
  } catch (error) {
    throw new DamagedData(messageOf(error));
  }
}

export const getReplayedTrail = async (sql: Sql, id: string) =>
  replayed(await getTrail(sql, id));

/** The running performance, with its checkpoint if it has one. */
export async function getRunning(sql: Sql) {
  const row = await sql.getFirstAsync<
    TrailRow & { timeMs: number | null; wallMs: number }
  >(
    `SELECT ${TRAIL_COLUMNS}, timeMs, wallMs
     FROM performances LEFT JOIN checkpoint ON performanceId = id
     WHERE status = 'running'`,
    [],
  );
  if (!row) return null;
  const { timeMs, wallMs, ...trailRow } = row;
  return {
    trail: replayed(trailOf(trailRow)),
    checkpoint: timeMs === null ? null : { timeMs, wallMs },
  };
}

/** A backup may list events in any order; the guards take them in one. */
const inSeqOrder = (events: PerfEvent[]) =>
  [...groupBy(events, (event) => event.performanceId).values()].flatMap(
    (trail) => trail.sort((a, b) => a.seq - b.seq),
  );

/** Performances go in last: once one exists, the guards seal its rows. */
export async function insertPerformances(
  sql: Sql,
  records: {
    performances: Performance[];
    perfEntries: PerfEntry[];
    events: PerfEvent[];
    corrections: Correction[];
  },
) {
  await insertRows(sql, "perfEntries", records.perfEntries);
  await insertRows(sql, "events", inSeqOrder(records.events));
  await insertRows(sql, "corrections", records.corrections);
  await insertRows(sql, "performances", records.performances);
}

/** Does nothing if it was queued behind the event that ended the performance. */
export function checkpointStatement(id: string, now: SavedCheckpoint) {
  return statement`INSERT OR REPLACE INTO checkpoint
    SELECT id, ${now.timeMs}, ${now.wallMs} FROM performances
    WHERE id = ${id} AND status = 'running'`;
}

/** An event, and the checkpoint or, at the end, the results. They hold no user's text. */
export function eventStatements(
  { event, after: { timer } }: Change,
  now: SavedCheckpoint,
): Statement[] {
  const { id, performanceId, seq, type, entryPosition, targetPosition } = event;
  const insert = statement`INSERT INTO events
    (id, performanceId, seq, type, entryPosition, targetPosition, at, monoMs)
    VALUES (${id}, ${performanceId}, ${seq}, ${type}, ${entryPosition},
      ${targetPosition}, ${event.at}, ${event.monoMs})`;
  if (!hasEnded(timer.phase)) {
    return [insert, checkpointStatement(performanceId, now)];
  }
  return [
    insert,
    statement`UPDATE perfEntries SET outcome = value ->> 'outcome',
        actualSec = value ->> 'actualSec', playedOrder = value ->> 'playedOrder'
      FROM json_each(${JSON.stringify(resultsOf(timer))})
      WHERE performanceId = ${performanceId} AND position = value ->> 'position'`,
    statement`UPDATE performances SET status = ${timer.phase}, endedAt = ${event.at}
      WHERE id = ${performanceId}`,
    statement`DELETE FROM checkpoint`,
  ];
}

/** An entry added on stage. Its `add` event must be the last in the trail. */
export const insertAddedEntry = (sql: Sql, entry: PerfEntry) =>
  insertRows(sql, "perfEntries", [entry]);
