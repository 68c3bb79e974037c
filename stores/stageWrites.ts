// The transactions behind the stage. A write that reports failure may still
// have committed, so each asks the database before it gives up.
import type { Database } from "@/db/database";
import { getSetPlan } from "@/db/setlists";
import {
  checkpointStatement,
  eventStatements,
  findRunningId,
  getCheckpoint,
  getTrail,
  insertPerformances,
} from "@/db/trail";
import { Refusal } from "@/lib/errors";
import { toIso } from "@/lib/format";
import type { PerfEvent, Trail } from "@/lib/records/performance";
import { hasEnded, replay, type Move } from "@/lib/timer/fold";
import { snapshotSet } from "@/lib/timer/snapshot";
import type { SavedCheckpoint } from "@/lib/timer/timeline";
import { newId } from "@/platform/ids";

/** The running performance, and the last time that it is known to have seen. */
export function loadRunning(database: Database) {
  return database.read(async (sql) => {
    const id = await findRunningId(sql);
    const trail = id === null ? null : await getTrail(sql, id);
    if (!trail) return null;
    const lastEvent = trail.events.at(-1);
    if (!lastEvent) throw new Error("The running performance has no events.");
    const saved = (await getCheckpoint(sql, trail.performance.id)) ?? {
      timeMs: lastEvent.monoMs,
      wallMs: Date.parse(lastEvent.at),
    };
    return { trail, saved };
  });
}

export async function commitStart(
  database: Database,
  setId: string,
  wallMs: number,
): Promise<Trail> {
  const startedAt = toIso(wallMs);
  try {
    return await database.write(async (sql) => {
      if (await findRunningId(sql)) {
        throw new Refusal("Another performance is still running.");
      }
      const set = await getSetPlan(sql, setId);
      if (!set?.entries.length) throw new Refusal("This set has no entries.");
      const trail = snapshotSet(set, startedAt, newId);
      await insertPerformances(sql, {
        performances: [trail.performance],
        perfEntries: trail.entries,
        events: trail.events,
        corrections: [],
      });
      await sql.execAsync(
        checkpointStatement(trail.performance.id, { timeMs: 0, wallMs }),
      );
      return trail;
    });
  } catch (error) {
    const running = await loadRunning(database).catch(() => null);
    if (running?.trail.performance.startedAt !== startedAt) throw error;
    return running.trail;
  }
}

/** Resolves to the state that the trail now holds; rejects if it has not moved. */
export async function commitEvent(
  database: Database,
  event: PerfEvent,
  move: Move,
  now: SavedCheckpoint,
) {
  try {
    await database.writeAtOnce(eventStatements(event, move, now), {
      isQuiet: !hasEnded(move.state.phase),
    });
    return move.state;
  } catch (error) {
    const trail = await database.read((sql) =>
      getTrail(sql, event.performanceId),
    );
    if (!trail || trail.events.length <= event.seq) throw error;
    return replay(trail.entries, trail.events).state;
  }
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
