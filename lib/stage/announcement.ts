import { placeInSet, statusWord, type Readout } from "@/lib/timer/readout";
import type { TimerState } from "@/lib/timer/state";

const SPOKEN_STATUS = {
  READY: "Standing by",
  PAUSED: "Paused",
  OVER: "Over time",
  "": "Running",
};

/** For a screen reader. It changes with the entry or status, not the seconds. */
export function stageAnnouncement(
  entries: readonly { title: string }[],
  timer: TimerState,
  readout: Readout,
): string {
  const entry = entries[timer.current ?? -1];
  if (!entry) return "End of the set. Finish to see the summary.";
  const status = SPOKEN_STATUS[statusWord(timer, readout)];
  return `${status}. ${entry.title}, ${placeInSet(timer)}.`;
}
