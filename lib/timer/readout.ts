import { activeMsAt, type Plan, type TimerState } from "./fold";

/** The stage's figures at one moment. */
export type Readout = {
  /** Negative in an overrun. */
  countdownSec: number;
  /** The entry's progress from 0 to 1, stepping with the digits. */
  progress: number;
  elapsedSec: number;
  remainingSec: number;
  /** The planned time still to play: the set ends this long from now. */
  leftMs: number;
  overTargetSec: number | null;
  /** When the digits next change, on the performance's timeline. */
  changesAtMs: number;
};

export function readoutAt(
  plan: Plan,
  targetSec: number | null,
  state: TimerState,
  timeMs: number,
): Readout {
  const plannedSec = plan[state.position]?.plannedSec ?? 0;
  const activeMs = activeMsAt(state, timeMs);
  const activeSec = Math.floor(activeMs / 1000);
  const countdownSec = plannedSec - activeSec;
  const leftMs =
    Math.max(0, plannedSec * 1000 - activeMs) + state.laterSec * 1000;
  const slotMs = (state.phase === "done" ? state.lastEventMs : timeMs) + leftMs;
  // In a pause the countdown stands still, and the time over target moves.
  const movingMs = state.phase === "running" ? activeMs : timeMs + leftMs;
  return {
    countdownSec,
    progress: countdownSec > 0 ? activeSec / plannedSec : 1,
    elapsedSec: Math.round(state.playedMs / 1000) + activeSec,
    remainingSec: Math.max(0, countdownSec) + state.laterSec,
    leftMs,
    overTargetSec:
      targetSec === null ? null : Math.floor(slotMs / 1000) - targetSec,
    changesAtMs: timeMs + 1000 - (movingMs % 1000),
  };
}

const CLOSING_SEC = 30;

export function isClosing({ countdownSec }: Readout): boolean {
  return countdownSec <= CLOSING_SEC;
}

export function statusWord(state: TimerState, { countdownSec }: Readout) {
  if (state.phase === "paused") return "PAUSED";
  return countdownSec < 0 ? "OVER" : "";
}
