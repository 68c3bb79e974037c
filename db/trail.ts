import { groupBy } from "@/lib/collections";
import { DamagedData, messageOf } from "@/lib/errors";
import type {
  Correction,
  PerfEntry,
  PerfEvent,
  Performance,
  Trail,
} from "@/lib/records/performance";
import { hasEnded, replay, type Move } from "@/lib/timer/fold";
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

function getEvents(sql: Sql, performanceId: string) {
  return sql.getAllAsync<PerfEvent>(
    "SELECT * FROM events WHERE performanceId = ? ORDER BY seq",
    [performanceId],
  );
}

export async function getTrail(sql: Sql, id: string): Promise<Trail | null> {
  const performance = await sql.getFirstAsync<Performance>(
    "SELECT * FROM performances WHERE id = ?",
    [id],
  );
  if (!performance) return null;
  const entries = await sql.getAllAsync<PerfEntry>(
    "SELECT * FROM perfEntries WHERE performanceId = ? ORDER BY position",
    [id],
  );
  return { performance, entries, events: await getEvents(sql, id) };
}

/** With the state that it folds to. A trail that does not fold is damage. */
export async function getReplayedTrail(sql: Sql, id: string) {
  const trail = await getTrail(sql, id);
  try {
    if (!trail?.events.length) throw new Error("A performance has no events.");
    return { ...trail, timer: replay(trail.entries, trail.events).state };
  } catch (error) {
    throw new DamagedData(messageOf(error));
  }
}

export type ReplayedTrail = Awaited<ReturnType<typeof getReplayedTrail>>;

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

export function getCheckpoint(sql: Sql, performanceId: string) {
  return sql.getFirstAsync<SavedCheckpoint>(
    "SELECT timeMs, wallMs FROM checkpoint WHERE performanceId = ?",
    [performanceId],
  );
}

/** Does nothing if it was queued behind the event that ended the performance. */
export function checkpointStatement(id: string, now: SavedCheckpoint) {
  return statement`INSERT OR REPLACE INTO checkpoint
    SELECT id, ${now.timeMs}, ${now.wallMs} FROM performances
    WHERE id = ${id} AND status = 'running'`;
}

/** An event, the rows that it changes and the checkpoint. */
export function eventStatements(
  { id, performanceId, seq, type, entryPosition, at, monoMs }: PerfEvent,
  { result, state: { phase } }: Move,
  now: SavedCheckpoint,
): Statement[] {
  const statements = [
    statement`INSERT INTO events
      (id, performanceId, seq, type, entryPosition, at, monoMs) VALUES
      (${id}, ${performanceId}, ${seq}, ${type}, ${entryPosition}, ${at}, ${monoMs})`,
  ];
  if (result) {
    statements.push(statement`UPDATE perfEntries
      SET outcome = ${result.outcome}, actualSec = ${result.actualSec}
      WHERE performanceId = ${performanceId} AND position = ${result.position}`);
  }
  if (!hasEnded(phase)) {
    return [...statements, checkpointStatement(performanceId, now)];
  }
  return [
    ...statements,
    statement`UPDATE performances SET status = ${phase}, endedAt = ${at}
      WHERE id = ${performanceId}`,
    statement`DELETE FROM checkpoint`,
  ];
}
