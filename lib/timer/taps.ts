import type { EventType, PerfEvent } from "@/lib/records/performance";
import type { TimerState } from "./fold";

export type TapType = Exclude<EventType, "start">;

/** An event that has its time, but not yet its place in the trail. */
export type Tap = Pick<PerfEvent, "id" | "monoMs" | "at"> & { type: TapType };

/** Whether a tap made on seeing one state means the same in a later one. */
export function isStillMeant({ type }: Tap, seen: TimerState, now: TimerState) {
  const isAboutEntry = type === "skip" || type === "complete_entry";
  return !isAboutEntry || seen.position === now.position;
}
