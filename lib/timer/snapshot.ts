import { sumBy } from "@/lib/collections";
import { toIso } from "@/lib/format";
import type { PerfEntry, Trail } from "@/lib/records/performance";
import type { SetPlan } from "@/lib/records/setlist";
import { curfewAt } from "./curfew";

/** What is played, apart from where and how it went. */
export type EntryContent = Pick<
  PerfEntry,
  "kind" | "songId" | "title" | "cue" | "key" | "bpm" | "plannedSec"
>;

export function snapshotEntry(
  { kind, songId, title, cue, key, bpm, plannedSec }: EntryContent,
  place: Pick<PerfEntry, "id" | "performanceId" | "position">,
): PerfEntry {
  return {
    ...place,
    kind,
    songId,
    title,
    cue,
    key,
    bpm,
    plannedSec,
    actualSec: null,
    outcome: "not_reached",
    playedOrder: null,
  };
}

/** Copies a set into a new performance, so that later edits cannot reach it. */
export function snapshotSet(
  set: SetPlan,
  startWallMs: number,
  newId: () => string,
): Trail {
  const performanceId = newId();
  const startedAt = toIso(startWallMs);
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
      offStageAt: curfewAt(set.offStageBy, startWallMs),
    },
    entries: set.entries.map((entry, position) =>
      snapshotEntry(
        { ...entry, plannedSec: entry.durationSec },
        { id: newId(), performanceId, position },
      ),
    ),
    events: [
      {
        id: newId(),
        performanceId,
        seq: 0,
        type: "start",
        entryPosition: 0,
        targetPosition: null,
        at: startedAt,
        monoMs: 0,
      },
    ],
  };
}
