import type { TapType } from "./taps";

const LOCK_MS = 600;

/** Until when each group of buttons ignores taps, so a double tap counts once. */
export type TapLocks = { advanceUntilMs: number; toggleUntilMs: number };

const GROUP = {
  skip: "advanceUntilMs",
  complete_entry: "advanceUntilMs",
  finish: "advanceUntilMs",
  pause: "toggleUntilMs",
  resume: "toggleUntilMs",
  abort: null,
} as const;

export function lockAll(timeMs: number): TapLocks {
  return { advanceUntilMs: timeMs + LOCK_MS, toggleUntilMs: timeMs + LOCK_MS };
}

export function lockAfter(locks: TapLocks, type: TapType, timeMs: number) {
  const group = GROUP[type];
  return group ? { ...locks, [group]: timeMs + LOCK_MS } : locks;
}

export function isLocked(locks: TapLocks, type: TapType, timeMs: number) {
  const group = GROUP[type];
  return group !== null && timeMs < locks[group];
}

/** Infinity when nothing is locked. */
export function nextUnlockMs(locks: TapLocks, timeMs: number): number {
  return Math.min(...Object.values(locks).filter((until) => until > timeMs));
}
