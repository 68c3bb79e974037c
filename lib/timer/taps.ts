import type {
  EventType,
  PerfEntry,
  PerfEvent,
  Performance,
} from "@/lib/records/performance";
import { move } from "./fold";
import { snapshotEntry, type EntryContent } from "./snapshot";
import type { TimerState } from "./state";

export type TapType = Exclude<EventType, "start">;

/** What the user asks for. */
export type Wish = {
  type: TapType;
  /** The waiting entry that it is about. */
  position?: number;
  /** What an `add` adds. */
  song?: EntryContent;
};

/** A wish that has its time, but not yet its place in the trail. */
export type Tap = Wish & Pick<PerfEvent, "id" | "monoMs" | "at">;

/** A performance as of its last saved event. Its entries are as planned. */
export type SavedGig = {
  performance: Performance;
  entries: PerfEntry[];
  timer: TimerState;
};

export type Change = {
  event: PerfEvent;
  added: PerfEntry | null;
  after: SavedGig;
};

/** What a tap would write, or null if it is not allowed. */
export function changeOf(
  gig: SavedGig,
  tap: Tap,
  newId: () => string,
): Change | null {
  const { id, type, at, monoMs, song } = tap;
  const performanceId = gig.performance.id;
  const added = song
    ? snapshotEntry(song, {
        id: newId(),
        performanceId,
        position: gig.entries.length,
      })
    : null;
  const entries = added ? [...gig.entries, added] : gig.entries;
  const event = {
    id,
    performanceId,
    seq: gig.timer.seq,
    type,
    entryPosition: gig.timer.current,
    targetPosition: added?.position ?? tap.position ?? null,
    at,
    monoMs,
  };
  const timer = move(entries, gig.timer, event);
  return timer && { event, added, after: { ...gig, entries, timer } };
}

const ABOUT_THE_CURRENT: TapType[] = [
  "skip",
  "complete_entry",
  "undo",
  "play_now",
];

/** After the last entry, anything but Abort leaves the end of the set. */
export const changesEntry = (type: TapType, { phase }: TimerState) =>
  ABOUT_THE_CURRENT.includes(type) || (phase === "done" && type !== "abort");

/** Whether a tap made on seeing one state means the same in a later one. */
export const isStillMeant = (
  { type }: Tap,
  seen: TimerState,
  now: TimerState,
) =>
  seen.current === now.current ||
  !(changesEntry(type, seen) || changesEntry(type, now));
