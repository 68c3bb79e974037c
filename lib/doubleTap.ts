/** Where and when a finger or a pointer came down, on the input's own clock. */
export type TouchStart = { x: number; y: number; atMs: number };

const WINDOW_MS = 350;
const RADIUS = 32;

/**
 * Tells a double tap's second touch from a tap that is meant. It judges a touch
 * as it begins, so what arrives under the finger meanwhile makes no difference.
 */
export function createDoubleTapJudge() {
  let touch: TouchStart | null = null;
  /** The last touch that pressed something, timed at its lift. */
  let pressed: TouchStart | null = null;

  return {
    /** Returns whether the touch only repeats the last press. */
    begin(start: TouchStart): boolean {
      touch = start;
      return (
        pressed !== null &&
        start.atMs - pressed.atMs < WINDOW_MS &&
        Math.hypot(start.x - pressed.x, start.y - pressed.y) < RADIUS
      );
    },

    /** The touch has pressed a control. Returns how long it was held. */
    press(liftMs: number): number {
      if (!touch) return 0;
      const heldMs = Math.max(0, liftMs - touch.atMs);
      pressed = { ...touch, atMs: liftMs };
      touch = null;
      return heldMs;
    },

    /** The next touch is meant, as it is after typing. */
    forget() {
      pressed = null;
    },
  };
}
