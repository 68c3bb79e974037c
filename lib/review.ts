// An ended performance as History and the exports tell it.
import { sumBy } from "./collections";
import type {
  EffectiveEntry,
  ReviewedEntry,
  StageTimes,
} from "./records/history";
import type { PerfEntry, PerfEvent } from "./records/performance";
import { startingCount } from "./timer/fold";
import { later, timesOver, type Slot } from "./timer/readout";
import { onStageSecOf, type TimerState } from "./timer/state";
import { listWaiting } from "./timer/waiting";

/** Release 1.0.0 stored no order, as it played every entry in its place. */
export const playedOrderOf = (entry: PerfEntry) =>
  entry.outcome === "not_reached"
    ? null
    : (entry.playedOrder ?? entry.position);

/** In the order played, then the rest by position. */
export function reviewEntries(
  entries: EffectiveEntry[],
  events: PerfEvent[],
  timer: TimerState,
): ReviewedEntry[] {
  const firstAdded = startingCount(entries, events);
  const dropped = new Set(
    listWaiting(timer.waiting).flatMap(({ position, isDropped }) =>
      isDropped ? position : [],
    ),
  );
  return inOrderPlayed(entries).map((entry, index) => ({
    ...entry,
    number: index + 1,
    isAdded: entry.position >= firstAdded,
    isDropped: dropped.has(entry.position),
  }));
}

/** Time on stage includes pauses, and what corrections have changed. */
export function stageTimesOf(
  slot: Slot,
  entries: EffectiveEntry[],
  timer: TimerState,
): StageTimes {
  const correctedSec = sumBy(
    entries,
    ({ effectiveSec, actualSec }) => (effectiveSec ?? 0) - (actualSec ?? 0),
  );
  const ended = timer.lastEnded;
  const over =
    ended &&
    timesOver(
      slot,
      later(
        { timeMs: ended.endedMs, wallMs: Date.parse(ended.endedAt) },
        correctedSec * 1000,
      ),
    );
  return {
    overTargetSec: over?.target ?? null,
    overCurfewSec: over?.curfew ?? null,
    // The entries' times are rounded and the stage's is cut, so they may exceed it.
    onStageSec: Math.max(0, onStageSecOf(timer) + correctedSec),
    pausedSec: Math.round(timer.pausedMs / 1000),
  };
}

function inOrderPlayed<Entry extends PerfEntry>(entries: Entry[]) {
  const rank = (entry: Entry) =>
    playedOrderOf(entry) ?? entries.length + entry.position;
  return [...entries].sort((a, b) => rank(a) - rank(b));
}

/** The entry that an event is about. An Undo's is the one that it brought back. */
export function subjectOf(event: PerfEvent, trail: PerfEvent[]) {
  const about =
    event.type === "undo"
      ? trail[event.seq + 1]?.entryPosition
      : event.targetPosition;
  return about ?? event.entryPosition;
}
