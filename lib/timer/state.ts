import type { PerfEntry } from "@/lib/records/performance";
import type { Waiting } from "./waiting";

export type Phase =
  "unstarted" | "running" | "paused" | "done" | "completed" | "aborted";

/** Every entry, added ones included, by position. */
export type Plan = readonly Pick<PerfEntry, "plannedSec">[];

export type EntryResult = {
  position: number;
  outcome: "completed" | "skipped";
  actualSec: number;
  /** Counts from 0. */
  playedOrder: number;
};

/** An ended entry, with all that Undo needs, and the ones that ended before it. */
export type Ended = {
  result: EntryResult;
  activeMs: number;
  endedMs: number;
  endedAt: string;
  wasPaused: boolean;
  /** A Play now or an encore has come since. */
  isOvertaken: boolean;
  before: Ended | null;
};

/**
 * The performance as of its last event. A position is only an entry's identity,
 * and each entry is current, waiting or ended.
 */
export type TimerState = {
  phase: Phase;
  /** The `seq` that the next event must carry. */
  seq: number;
  lastEventMs: number;
  lastEventAt: string;
  /** Null once nothing is left to play. */
  current: number | null;
  waiting: Waiting;
  lastEnded: Ended | null;
  /** How many entries there are, and so the position of the next one added. */
  entryCount: number;
  /** The number and planned time of the waiting entries that are not dropped. */
  laterCount: number;
  laterSec: number;
  /** Unpaused time on the current entry. */
  activeMs: number;
  /** Unpaused time on the entries that have ended. */
  playedMs: number;
  pausedMs: number;
};

export function hasEnded(phase: Phase): phase is "completed" | "aborted" {
  return phase === "completed" || phase === "aborted";
}

export function activeMsAt(state: TimerState, timeMs: number): number {
  const isRunning = state.phase === "running";
  return state.activeMs + (isRunning ? timeMs - state.lastEventMs : 0);
}

export const endedCount = ({ lastEnded }: TimerState) =>
  lastEnded ? lastEnded.result.playedOrder + 1 : 0;

/** The ended entries, in the order played. */
export function resultsOf(state: TimerState): EntryResult[] {
  const results = [];
  for (let ended = state.lastEnded; ended; ended = ended.before) {
    results.push(ended.result);
  }
  return results.reverse();
}

/** From the start to the end of the last ended entry, pauses included. */
export const onStageSecOf = ({ lastEnded }: TimerState) =>
  Math.floor((lastEnded?.endedMs ?? 0) / 1000);
