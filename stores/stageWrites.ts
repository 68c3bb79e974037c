// The transactions behind the stage.
import type { Database } from "@/db/database";
import { getSetPlan } from "@/db/setlists";
import {
  checkpointStatement,
  eventStatements,
  findRunningId,
  getCheckpoint,
  getReplayedTrail,
  insertPerformances,
} from "@/db/trail";
import { Refusal } from "@/lib/errors";
import { toIso } from "@/lib/format";
import type { Performance } from "@/lib/records/performance";
import { hasEnded, replay, type Move, type TimerState } from "@/lib/timer/fold";
import { snapshotSet } from "@/lib/timer/snapshot";
import type { Tap } from "@/lib/timer/taps";
import type { SavedCheckpoint } from "@/lib/timer/timeline";
import { newId } from "@/platform/ids";

/** The running performance, and the last time that it is known to have seen. */
export function loadRunning(database: Database) {
  return database.read(async (sql) => {
    const id = await findRunningId(sql);
    if (id === null) return null;
    const trail = await getReplayedTrail(sql, id);
    const saved = (await getCheckpoint(sql, id)) ?? {
      timeMs: trail.timer.lastEventMs,
      wallMs: Date.parse(trail.events.at(-1)?.at ?? ""),
    };
    return { trail, saved };
  });
}

export const loadTrail = (database: Database, id: string) =>
  database.read((sql) => getReplayedTrail(sql, id));

export function commitStart(database: Database, setId: string, wallMs: number) {
  return database.write(async (sql) => {
    if (await findRunningId(sql)) {
      throw new Refusal("Another performance is still running.");
    }
    const set = await getSetPlan(sql, setId);
    if (!set?.entries.length) throw new Refusal("This set has no entries.");
    const trail = snapshotSet(set, toIso(wallMs), newId);
    await insertPerformances(sql, {
      performances: [trail.performance],
      perfEntries: trail.entries,
      events: trail.events,
      corrections: [],
    });
    await sql.execAsync(
      checkpointStatement(trail.performance.id, { timeMs: 0, wallMs }),
    );
    return { ...trail, timer: replay(trail.entries, trail.events).state };
  });
}

export function commitEvent(
  database: Database,
  { performance, timer }: { performance: Performance; timer: TimerState },
  tap: Tap,
  move: Move,
  now: SavedCheckpoint,
) {
  const event = {
    ...tap,
    performanceId: performance.id,
    seq: timer.seq,
    entryPosition: move.entryPosition,
  };
  return database.writeAtOnce(eventStatements(event, move, now), {
    isQuiet: !hasEnded(move.state.phase),
  });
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
