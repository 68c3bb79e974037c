import type {
  Correction,
  PerfEntry,
  PerfEvent,
  Performance,
  Trail,
} from "@/lib/records/performance";
import { hasEnded, type Move } from "@/lib/timer/fold";
import type { SavedCheckpoint } from "@/lib/timer/timeline";
import type { Sql } from "./database";
import { insertRows } from "./rows";

export async function findRunningId(sql: Sql): Promise<string | null> {
  const row = await sql.getFirstAsync<{ id: string }>(
    "SELECT id FROM performances WHERE status = 'running'",
    [],
  );
  return row?.id ?? null;
}

export function getEvents(sql: Sql, performanceId: string) {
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
  await insertRows(sql, "events", records.events);
  await insertRows(sql, "corrections", records.corrections);
  await insertRows(sql, "performances", records.performances);
}

/** Writes an event with the rows that it changes. */
export async function appendEvent(sql: Sql, event: PerfEvent, move: Move) {
  const { performanceId } = event;
  await insertRows(sql, "events", [event]);
  if (move.result) {
    const { outcome, actualSec, position } = move.result;
    await sql.runAsync(
      `UPDATE perfEntries SET outcome = ?, actualSec = ?
       WHERE performanceId = ? AND position = ?`,
      [outcome, actualSec, performanceId, position],
    );
  }
  if (hasEnded(move.state.phase)) {
    await sql.runAsync(
      "UPDATE performances SET status = ?, endedAt = ? WHERE id = ?",
      [move.state.phase, event.at, performanceId],
    );
  }
}

export function getCheckpoint(sql: Sql, performanceId: string) {
  return sql.getFirstAsync<SavedCheckpoint>(
    "SELECT timeMs, wallMs FROM checkpoint WHERE performanceId = ?",
    [performanceId],
  );
}

export async function saveCheckpoint(
  sql: Sql,
  performanceId: string,
  { timeMs, wallMs }: SavedCheckpoint,
) {
  await sql.runAsync("INSERT OR REPLACE INTO checkpoint VALUES (?, ?, ?)", [
    performanceId,
    timeMs,
    wallMs,
  ]);
}

export async function clearCheckpoint(sql: Sql) {
  await sql.runAsync("DELETE FROM checkpoint", []);
}
