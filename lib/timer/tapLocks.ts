import type { TimerState } from "./state";
import { changesEntry, type TapType } from "./taps";

export const LOCK_MS = 600;

/** Until when each group of buttons ignores taps, so a double tap counts once. */
export type TapLocks = { advanceUntilMs: number; toggleUntilMs: number };

function groupOf(type: TapType, state: TimerState): keyof TapLocks | null {
  if (type === "pause" || type === "resume") return "toggleUntilMs";
  return changesEntry(type, state) ? "advanceUntilMs" : null;
}

type Gig = { locks: TapLocks; timer: TimerState };

export function lockAll(timeMs: number): TapLocks {
  return { advanceUntilMs: timeMs + LOCK_MS, toggleUntilMs: timeMs + LOCK_MS };
}

export function lockAdvance(locks: TapLocks, timeMs: number): TapLocks {
  return { ...locks, advanceUntilMs: timeMs + LOCK_MS };
}

/** `gig` is as it was when the tap was made. */
export function lockAfter(
  { locks, timer }: Gig,
  type: TapType,
  timeMs: number,
) {
  const group = groupOf(type, timer);
  return group ? { ...locks, [group]: timeMs + LOCK_MS } : locks;
}

export function isLocked({ locks, timer }: Gig, type: TapType, timeMs: number) {
  const group = groupOf(type, timer);
  return group !== null && timeMs < locks[group];
}

/** Infinity when nothing is locked. */
export function nextUnlockMs(locks: TapLocks, timeMs: number): number {
  return Math.min(...Object.values(locks).filter((until) => until > timeMs));
}
