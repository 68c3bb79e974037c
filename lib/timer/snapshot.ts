import { sumBy } from "@/lib/collections";
import type { Trail } from "@/lib/records/performance";
import type { SetPlan } from "@/lib/records/setlist";

/** Copies a set into a new performance, so that later edits cannot reach it. */
export function snapshotSet(
  set: SetPlan,
  startedAt: string,
  newId: () => string,
): Trail {
  const performanceId = newId();
  return {
    performance: {
      id: performanceId,
      setId: set.id,
      setName: set.name,
      startedAt,
      endedAt: null,
      status: "running",
      plannedTotalSec: sumBy(set.entries, (entry) => entry.durationSec),
      targetSec: set.targetSec,
    },
    entries: set.entries.map((entry, position) => ({
      id: newId(),
      performanceId,
      position,
      kind: entry.kind,
      title: entry.title,
      cue: entry.cue,
      key: entry.key,
      bpm: entry.bpm,
      plannedSec: entry.durationSec,
      actualSec: null,
      outcome: "not_reached",
    })),
    events: [
      {
        id: newId(),
        performanceId,
        seq: 0,
        type: "start",
        entryPosition: 0,
        at: startedAt,
        monoMs: 0,
      },
    ],
  };
}
