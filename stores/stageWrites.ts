// The transactions behind the stage.
import type { Database, Sql } from "@/db/database";
import { getSetPlan } from "@/db/setlists";
import {
  checkpointStatement,
  eventStatements,
  findRunningId,
  getReplayedTrail,
  getRunning,
  insertAddedEntry,
  insertPerformances,
} from "@/db/trail";
import { Refusal } from "@/lib/errors";
import { replay } from "@/lib/timer/fold";
import { snapshotSet } from "@/lib/timer/snapshot";
import { hasEnded } from "@/lib/timer/state";
import type { Change } from "@/lib/timer/taps";
import type { SavedCheckpoint } from "@/lib/timer/timeline";
import { newId } from "@/platform/ids";

/** The running performance, and the last time that it is known to have seen. */
export function loadRunning(database: Database) {
  return database.readTables(async (sql) => {
    const running = await getRunning(sql);
    if (!running) return null;
    const { trail, checkpoint } = running;
    const saved = checkpoint ?? {
      timeMs: trail.timer.lastEventMs,
      wallMs: Date.parse(trail.events.at(-1)?.at ?? ""),
    };
    return { trail, saved };
  });
}

export const loadTrail = (database: Database, id: string) =>
  database.read((sql) => getReplayedTrail(sql, id));

async function getSetToPlay(sql: Sql, setId: string) {
  if (await findRunningId(sql)) {
    throw new Refusal("Another performance is still running.");
  }
  const set = await getSetPlan(sql, setId);
  if (!set?.entries.length) throw new Refusal("This set has no entries.");
  return set;
}

export const loadSetToPlay = (database: Database, setId: string) =>
  database.read((sql) => getSetToPlay(sql, setId));

export function commitStart(database: Database, setId: string, wallMs: number) {
  return database.write(async (sql) => {
    const trail = snapshotSet(await getSetToPlay(sql, setId), wallMs, newId);
    await insertPerformances(sql, {
      performances: [trail.performance],
      perfEntries: trail.entries,
      events: trail.events,
      corrections: [],
    });
    await sql.execAsync(
      checkpointStatement(trail.performance.id, { timeMs: 0, wallMs }),
    );
    return { ...trail, timer: replay(trail.entries, trail.events) };
  });
}

export function commitChange(
  database: Database,
  change: Change,
  now: SavedCheckpoint,
) {
  const { added, after } = change;
  const statements = eventStatements(change, now);
  const options = { isQuiet: !hasEnded(after.timer.phase) };
  if (!added) return database.writeAtOnce(statements, options);
  return database.write(async (sql) => {
    await sql.execAsync(statements.join(";\n"));
    await insertAddedEntry(sql, added);
  }, options);
}

export function commitCheckpoint(
  database: Database,
  performanceId: string,
  now: SavedCheckpoint,
) {
  return database.writeAtOnce([checkpointStatement(performanceId, now)], {
    isQuiet: true,
  });
}
