/** Both of the device's clocks at one moment. */
export type ClockReading = {
  /** Steady, but stops while the phone sleeps and restarts with the app. */
  perfMs: number;
  /** Survives both, but users and networks move it. */
  wallMs: number;
};

/** A reading, and where it falls on the performance's own timeline. */
export type Checkpoint = ClockReading & { timeMs: number };

/** `perfMs` means nothing to another process, so it is not stored. */
export type SavedCheckpoint = Omit<Checkpoint, "perfMs">;

const MISSED_TICKS_MS = 2000;
const CLOCK_JITTER_MS = 50;
const SAVE_EVERY_MS = 5000;
const WALL_JUMP_MS = 1000;

/**
 * Trusts the steady clock, except across a gap in which it may have stopped.
 * Taking the larger step every time would gain seconds an hour from jitter.
 */
export function advance(
  last: Checkpoint,
  now: ClockReading,
  wasAway: boolean,
): Checkpoint {
  const perfStepMs = Math.max(0, now.perfMs - last.perfMs);
  const wallStepMs = now.wallMs - last.wallMs;
  const isGap = wasAway || perfStepMs > MISSED_TICKS_MS;
  const hasSlept = isGap && wallStepMs - perfStepMs > CLOCK_JITTER_MS;
  return { ...now, timeMs: last.timeMs + (hasSlept ? wallStepMs : perfStepMs) };
}

export function afterLaunch(saved: SavedCheckpoint, now: ClockReading) {
  return advance({ ...saved, perfMs: now.perfMs }, now, true);
}

/** The one rounding, for events and display alike. */
export const wholeMs = (checkpoint: SavedCheckpoint) =>
  Math.round(checkpoint.timeMs);

export function isSaveDue(saved: SavedCheckpoint, now: SavedCheckpoint) {
  const passedMs = now.timeMs - saved.timeMs;
  const wallJumpMs = Math.abs(now.wallMs - saved.wallMs - passedMs);
  return passedMs >= SAVE_EVERY_MS || wallJumpMs > WALL_JUMP_MS;
}
