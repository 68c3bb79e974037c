import type { Performance } from "@/lib/records/performance";
import { activeMsAt, endedCount, type Plan, type TimerState } from "./state";

/** The two things that say when a set must be over. */
export type Slot = Pick<Performance, "targetSec" | "offStageAt">;

export type Moment = { timeMs: number; wallMs: number };

export type TimeOver = { sec: number; against: "Target" | "Curfew" };

/** The stage's figures at one moment. */
export type Readout = {
  /** Negative in an overrun. */
  countdownSec: number;
  /** The entry's progress from 0 to 1, stepping with the digits. */
  progress: number;
  elapsedSec: number;
  remainingSec: number;
  /** On the wall clock, if the rest goes to plan. */
  entryEndsWallMs: number;
  endsWallMs: number;
  over: TimeOver | null;
  /** When the digits next change, on the performance's timeline. */
  changesAtMs: number;
};

/** For a set that ends at that moment. */
export function timesOver({ targetSec, offStageAt }: Slot, end: Moment) {
  return {
    target:
      targetSec === null ? null : Math.floor(end.timeMs / 1000) - targetSec,
    curfew:
      offStageAt === null
        ? null
        : Math.floor((end.wallMs - Date.parse(offStageAt)) / 1000),
  };
}

/** The worse of the two. */
export function timeOver(slot: Slot, end: Moment): TimeOver | null {
  const { target, curfew } = timesOver(slot, end);
  if (curfew !== null && (target === null || curfew > target)) {
    return { sec: curfew, against: "Curfew" };
  }
  return target === null ? null : { sec: target, against: "Target" };
}

export const later = ({ timeMs, wallMs }: Moment, ms: number): Moment => ({
  timeMs: timeMs + ms,
  wallMs: wallMs + ms,
});

/** The slot has not begun before the start, and stands still after the last entry. */
function slotMoment(state: TimerState, now: Moment): Moment {
  if (state.phase === "unstarted") return { timeMs: 0, wallMs: now.wallMs };
  if (state.phase !== "done") return now;
  return { timeMs: state.lastEventMs, wallMs: Date.parse(state.lastEventAt) };
}

export function readoutAt(
  plan: Plan,
  slot: Slot,
  state: TimerState,
  now: Moment,
): Readout {
  const { timeMs } = now;
  const plannedSec = plan[state.current ?? -1]?.plannedSec ?? 0;
  const activeMs = activeMsAt(state, timeMs);
  const activeSec = Math.floor(activeMs / 1000);
  const countdownSec = plannedSec - activeSec;
  const entryLeftMs = Math.max(0, plannedSec * 1000 - activeMs);
  const entryEnd = later(slotMoment(state, now), entryLeftMs);
  const end = later(entryEnd, state.laterSec * 1000);
  // In a pause the countdown stands still, and the time over moves.
  const movingMs = state.phase === "running" ? activeMs : timeMs + entryLeftMs;
  return {
    countdownSec,
    progress: countdownSec > 0 ? activeSec / plannedSec : 1,
    elapsedSec: Math.round(state.playedMs / 1000) + activeSec,
    remainingSec: Math.max(0, countdownSec) + state.laterSec,
    entryEndsWallMs: entryEnd.wallMs,
    endsWallMs: end.wallMs,
    over: timeOver(slot, end),
    changesAtMs: timeMs + 1000 - (movingMs % 1000),
  };
}

const CLOSING_SEC = 30;

export function isClosing({ countdownSec }: Readout): boolean {
  return countdownSec <= CLOSING_SEC;
}

export function statusWord(state: TimerState, { countdownSec }: Readout) {
  if (state.phase === "unstarted") return "READY";
  if (state.phase === "paused") return "PAUSED";
  return countdownSec < 0 ? "OVER" : "";
}

/** "3 of 14". Dropped entries are left out. */
export function placeInSet(state: TimerState): string {
  const reached = endedCount(state) + (state.current === null ? 0 : 1);
  return `${reached} of ${reached + state.laterCount}`;
}

const UNDO_OFFER_MS = 30_000;

/** Undo is on the stage itself only briefly, so that a stray one costs little. */
export function isUndoOffered({ lastEnded }: TimerState, timeMs: number) {
  if (!lastEnded || lastEnded.isOvertaken) return false;
  return timeMs - lastEnded.endedMs < UNDO_OFFER_MS;
}
