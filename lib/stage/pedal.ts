import { isUndoOffered } from "@/lib/timer/readout";
import type { TimerState } from "@/lib/timer/state";

/** What page-turner pedals send, by the keys' names on the web. */
export const PEDAL_KEYS = {
  ArrowRight: { name: "Right", goes: "on" },
  ArrowDown: { name: "Down", goes: "on" },
  PageDown: { name: "Page Down", goes: "on" },
  ArrowLeft: { name: "Left", goes: "back" },
  ArrowUp: { name: "Up", goes: "back" },
  PageUp: { name: "Page Up", goes: "back" },
} as const;

export const pedalKey = (key: string) =>
  Object.hasOwn(PEDAL_KEYS, key)
    ? PEDAL_KEYS[key as keyof typeof PEDAL_KEYS]
    : null;

type Stage = { timer: TimerState; timeMs: number; awayMs: number | null };

/** No key finishes, aborts or skips. */
export function pedalCommand(key: string, { timer, timeMs, awayMs }: Stage) {
  const goes = pedalKey(key)?.goes;
  if (goes === "back") {
    return awayMs === null && isUndoOffered(timer, timeMs) ? "undo" : null;
  }
  if (goes !== "on") return null;
  if (awayMs !== null) return "enter";
  if (timer.phase === "unstarted") return "start";
  if (timer.phase === "paused") return "resume";
  return timer.phase === "running" ? "complete_entry" : null;
}
