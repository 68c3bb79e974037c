import { PATIENCE_MS } from "@/db/connection";
import type { Database } from "@/db/database";
import { UnknownOutcome } from "@/lib/errors";
import {
  changeOf,
  isStillMeant,
  type SavedGig,
  type Tap,
} from "@/lib/timer/taps";
import type { Checkpoint } from "@/lib/timer/timeline";
import type { Clock } from "@/platform/clock";
import { newId } from "@/platform/ids";
import { commitChange, loadTrail } from "./stageWrites";

/** A tap that is not on screen, kept with its own time for Retry. */
export type UnsavedTap = Tap & { trouble: "failed" | "unanswered" | "unknown" };

type Options = {
  database: Database;
  clock: Clock;
  gig: SavedGig;
  now(): Checkpoint;
  /** `tap` is the one that moved the trail on. */
  onSaved(gig: SavedGig, tap: Pick<Tap, "type">): void;
  onUnsaved(tap: UnsavedTap | null): void;
};

export type TapWriter = ReturnType<typeof createTapWriter>;

/** Writes one performance's taps, one at a time, and finds out each one's fate. */
export function createTapWriter(options: Options) {
  const { database, clock, now, onSaved, onUnsaved } = options;
  let { gig } = options;
  let unsaved: UnsavedTap | null = null;
  let writing: Promise<void> | null = null;
  /** The trail may hold an event that the stage does not show. */
  let isInDoubt = false;

  function setUnsaved(tap: UnsavedTap | null) {
    unsaved = tap;
    onUnsaved(tap);
  }

  function adopt(saved: SavedGig, tap: Pick<Tap, "type">) {
    gig = saved;
    isInDoubt = false;
    unsaved = null;
    onSaved(saved, tap);
  }

  /** Shows what the trail holds, and resolves to its events. */
  async function catchUp() {
    isInDoubt = false;
    const { events, ...stored } = await loadTrail(
      database,
      gig.performance.id,
    ).catch((error) => {
      isInDoubt = true;
      throw error;
    });
    const last = events.at(-1);
    if (last && last.type !== "start" && stored.timer.seq > gig.timer.seq) {
      adopt(stored, { type: last.type });
    } else if (unsaved?.trouble === "unknown") {
      setUnsaved({ ...unsaved, trouble: "failed" });
    }
    return events;
  }

  async function commit(tap: Tap): Promise<void> {
    const [before, wasInDoubt] = [gig, isInDoubt];
    const change = changeOf(before, tap, newId);
    if (!change) return;
    try {
      await commitChange(database, change, now());
      adopt(change.after, tap);
    } catch (error) {
      // An earlier tap, thought lost, may have taken this one's place.
      const events = await catchUp().catch(() => null);
      if (!events || events.length <= before.timer.seq) {
        const mayBeSaved =
          !events && (wasInDoubt || error instanceof UnknownOutcome);
        return setUnsaved({
          ...tap,
          trouble: mayBeSaved ? "unknown" : "failed",
        });
      }
      const isSaved = events.some(({ id }) => id === tap.id);
      if (!isSaved && isStillMeant(tap, before.timer, gig.timer)) {
        await commit(tap);
      }
    }
  }

  /** Resolves to false if another tap was still being written. */
  async function write(tap: Tap) {
    if (writing) return false;
    const cancelWake = clock.wakeAfter(PATIENCE_MS, () =>
      setUnsaved({ ...tap, trouble: "unanswered" }),
    );
    writing = commit(tap).finally(() => {
      cancelWake();
      writing = null;
      if (unsaved?.trouble === "unanswered") setUnsaved(null);
    });
    await writing;
    return true;
  }

  async function stopWaiting() {
    if (unsaved?.trouble !== "unanswered") return;
    database.interrupt();
    await writing;
  }

  return {
    write,

    async retry() {
      await stopWaiting();
      if (unsaved) await write(unsaved);
    },

    async dismiss() {
      await stopWaiting();
      if (!writing) setUnsaved(null);
    },

    /** For when the storage works again, so that the stage mends itself. */
    settleDoubt() {
      if (isInDoubt && !writing) catchUp().catch(() => {});
    },
  };
}
