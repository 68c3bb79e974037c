import { sumBy } from "@/lib/collections";
import type {
  EventType,
  PerfEntry,
  PerfEvent,
} from "@/lib/records/performance";

export type Phase =
  "unstarted" | "running" | "paused" | "done" | "completed" | "aborted";

export type Plan = readonly Pick<PerfEntry, "plannedSec">[];

/** The performance as of its last event. */
export type TimerState = {
  phase: Phase;
  /** The `seq` that the next event must carry. */
  seq: number;
  /** The current entry, or the number of entries once none is left. */
  position: number;
  lastEventMs: number;
  /** Unpaused time on the current entry. */
  activeMs: number;
  /** Unpaused time on the entries that have ended. */
  playedMs: number;
  pausedMs: number;
  /** Planned time of the entries after the current one. */
  laterSec: number;
};

export type EntryResult = {
  position: number;
  outcome: "completed" | "skipped";
  actualSec: number;
};

/** What one event does: `result` is set when it ends an entry. */
export type Move = {
  state: TimerState;
  entryPosition: number | null;
  result: EntryResult | null;
};

const ALLOWED_FROM: Record<EventType, readonly Phase[]> = {
  start: ["unstarted"],
  pause: ["running"],
  resume: ["paused"],
  skip: ["running", "paused"],
  complete_entry: ["running", "paused"],
  finish: ["done"],
  abort: ["running", "paused", "done"],
};

const PHASE_AFTER = {
  start: "running",
  pause: "paused",
  resume: "running",
  finish: "completed",
  abort: "aborted",
} as const;

export function hasEnded(phase: Phase): phase is "completed" | "aborted" {
  return phase === "completed" || phase === "aborted";
}

function unstarted(plan: Plan): TimerState {
  return {
    phase: "unstarted",
    seq: 0,
    position: 0,
    lastEventMs: 0,
    activeMs: 0,
    playedMs: 0,
    pausedMs: 0,
    laterSec: sumBy(plan.slice(1), (entry) => entry.plannedSec),
  };
}

export function activeMsAt(state: TimerState, timeMs: number): number {
  const isRunning = state.phase === "running";
  return state.activeMs + (isRunning ? timeMs - state.lastEventMs : 0);
}

/** Applies one event, or returns null if the move is not allowed. */
export function move(
  plan: Plan,
  before: TimerState,
  { type, monoMs }: Pick<PerfEvent, "type" | "monoMs">,
): Move | null {
  if (!ALLOWED_FROM[type].includes(before.phase)) return null;
  if (monoMs < before.lastEventMs) return null;
  if (type === "start" && (monoMs !== 0 || plan.length === 0)) return null;

  const entryPosition = before.phase === "done" ? null : before.position;
  const pauseMs = before.phase === "paused" ? monoMs - before.lastEventMs : 0;
  const state: TimerState = {
    ...before,
    seq: before.seq + 1,
    lastEventMs: monoMs,
    activeMs: activeMsAt(before, monoMs),
    pausedMs: before.pausedMs + pauseMs,
  };
  if (type !== "skip" && type !== "complete_entry") {
    state.phase = PHASE_AFTER[type];
    return { state, entryPosition, result: null };
  }

  state.playedMs += state.activeMs;
  state.activeMs = 0;
  state.position += 1;
  const next = plan[state.position];
  if (next) state.laterSec -= next.plannedSec;
  else state.phase = "done";
  const result: EntryResult = {
    position: before.position,
    outcome: type === "skip" ? "skipped" : "completed",
    // Rounding the running total makes the entries add up to the set's length.
    actualSec:
      Math.round(state.playedMs / 1000) - Math.round(before.playedMs / 1000),
  };
  return { state, entryPosition, result };
}

/** Folds a whole trail. Throws, naming the event, if it breaks a rule. */
export function replay(plan: Plan, events: readonly PerfEvent[]) {
  let state = unstarted(plan);
  const results: EntryResult[] = [];
  for (const event of events) {
    const next = event.seq === state.seq ? move(plan, state, event) : null;
    if (!next || next.entryPosition !== event.entryPosition) {
      throw new Error(
        `Event ${event.seq} (${event.type}) cannot follow the events before it.`,
      );
    }
    state = next.state;
    if (next.result) results.push(next.result);
  }
  return { state, results };
}
