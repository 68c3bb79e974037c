import { createStore } from "zustand/vanilla";

import type { Database } from "@/db/database";
import { toIso } from "@/lib/format";
import { hasEnded } from "@/lib/timer/fold";
import { readoutAt, type Readout } from "@/lib/timer/readout";
import {
  isLocked,
  lockAfter,
  lockAll,
  nextUnlockMs,
  type TapLocks,
} from "@/lib/timer/tapLocks";
import type { TapType } from "@/lib/timer/taps";
import {
  advance,
  afterLaunch,
  wholeMs,
  type Checkpoint,
  type ClockReading,
} from "@/lib/timer/timeline";
import type { Clock } from "@/platform/clock";
import { newId } from "@/platform/ids";
import {
  commitCheckpoint,
  commitStart,
  loadRunning,
  loadTrail,
} from "./stageWrites";
import {
  createTapWriter,
  type SavedGig,
  type TapWriter,
  type UnsavedTap,
} from "./tapWriter";
import { createTicker, type Ticker } from "./ticker";

type Gig = SavedGig & {
  locks: TapLocks;
  unsavedTap: UnsavedTap | null;
  /** How long the app was away; set while the restore prompt is up. */
  awayMs: number | null;
};

export type LiveGig = Gig & {
  readout: Readout;
  timeMs: number;
  wallMs: number;
};

export type StageState = {
  live: LiveGig | null;
  /** False while the tabs are in front, with or without a timer going. */
  isOnStage: boolean;
  /** A performance that has ended, until its summary has been shown. */
  endedId: string | null;
};

export type StageStore = ReturnType<typeof createStageStore>;

/** The live performance. Every command commits first and publishes second. */
export function createStageStore(
  database: Database,
  clock: Clock,
  onEntryChanged: () => void,
) {
  const state = createStore<StageState>(() => ({
    live: null,
    isOnStage: false,
    endedId: null,
  }));
  let session: { gig: Gig; ticker: Ticker; writer: TapWriter } | null = null;

  function publish(gig: Gig, now: Checkpoint): number {
    const { entries, performance, timer, locks } = gig;
    const timeMs = wholeMs(now);
    const readout = readoutAt(entries, performance.targetSec, timer, timeMs);
    state.setState({ live: { ...gig, readout, timeMs, wallMs: now.wallMs } });
    return Math.min(readout.changesAtMs, nextUnlockMs(locks, timeMs));
  }

  function update(change: Partial<Gig>) {
    if (!session) return;
    Object.assign(session.gig, change);
    session.ticker.tick();
  }

  function close() {
    session?.ticker.stop();
    session = null;
  }

  function show(saved: SavedGig, { type }: { type: TapType }) {
    if (!session) return;
    if (hasEnded(saved.timer.phase)) {
      close();
      const endedId = saved.performance.id;
      return state.setState({ live: null, isOnStage: false, endedId });
    }
    const { gig, ticker } = session;
    const hasEntryChanged = saved.timer.position !== gig.timer.position;
    const locks = lockAfter(gig.locks, type, wholeMs(ticker.sample()));
    update({ ...saved, locks, unsavedTap: null });
    if (hasEntryChanged) onEntryChanged();
  }

  function open(
    { performance, entries, timer }: SavedGig,
    from: Checkpoint,
    awayMs: number | null,
  ) {
    close();
    const saved = { performance, entries, timer };
    const locks = lockAll(wholeMs(from));
    const gig: Gig = { ...saved, locks, unsavedTap: null, awayMs };
    const ticker = createTicker({
      clock,
      from,
      onTick: (now) => publish(gig, now),
      save: (now) =>
        commitCheckpoint(database, performance.id, now).then(
          writer.settleDoubt,
        ),
    });
    const writer: TapWriter = createTapWriter({
      database,
      clock,
      gig: saved,
      now: ticker.sample,
      onSaved: show,
      onUnsaved: (unsavedTap) => update({ unsavedTap }),
    });
    session = { gig, ticker, writer };
    ticker.tick();
    state.setState({ isOnStage: true, endedId: null });
  }

  /** Brings back the running performance, if any, behind the prompt. */
  async function restore() {
    const running = await loadRunning(database);
    if (!running) return;
    const now = afterLaunch(running.saved, clock.read());
    open(running.trail, now, now.timeMs - running.saved.timeMs);
  }

  return {
    state,
    close,
    restore,

    /** Reads the trail afresh, keeping the timeline. */
    async rebuild() {
      if (!session) return;
      const trail = await loadTrail(database, session.gig.performance.id);
      if (session) open(trail, session.ticker.sample(), session.gig.awayMs);
    },

    async start(setId: string, pressed: ClockReading) {
      try {
        const trail = await commitStart(database, setId, pressed.wallMs);
        const now = advance({ ...pressed, timeMs: 0 }, clock.read(), true);
        open(trail, now, null);
      } catch (error) {
        if (session) throw error;
        // This start, or an earlier one, may have been saved unconfirmed.
        await restore().catch(() => {});
        if (!state.getState().live) throw error;
      }
    },

    /** `seq` is the one on screen. A lock judges a touch by when it began. */
    async tap(type: TapType, seq: number, heldMs = 0) {
      if (!session) return;
      const now = session.ticker.sample();
      const monoMs = wholeMs(now);
      const { locks, awayMs, timer } = session.gig;
      if (seq !== timer.seq || (awayMs !== null && type !== "abort")) return;
      if (isLocked(locks, type, monoMs - heldMs)) return;
      const at = toIso(now.wallMs);
      await session.writer.write({ id: newId(), type, monoMs, at });
    },

    retry: async () => session?.writer.retry(),
    dismiss: async () => session?.writer.dismiss(),

    /** Back to stage, and the restore prompt's Resume. It writes no event. */
    enter() {
      if (!session) return;
      const { gig, ticker, writer } = session;
      // Whoever resumes no longer wants an Abort that failed.
      if (gig.unsavedTap?.type === "abort") void writer.dismiss();
      // The buttons may have come up under a finger.
      update({ awayMs: null, locks: lockAll(wholeMs(ticker.sample())) });
      state.setState({ isOnStage: true });
    },

    leave: () => state.setState({ isOnStage: false }),
    forgetEnded: () => state.setState({ endedId: null }),
  };
}
