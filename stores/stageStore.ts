import { createStore } from "zustand/vanilla";

import type { Database } from "@/db/database";
import { toIso } from "@/lib/format";
import { curfewAt } from "@/lib/timer/curfew";
import { unstarted } from "@/lib/timer/fold";
import { readoutAt, type Readout } from "@/lib/timer/readout";
import { snapshotSet } from "@/lib/timer/snapshot";
import { hasEnded } from "@/lib/timer/state";
import {
  isLocked,
  lockAdvance,
  lockAfter,
  lockAll,
  nextUnlockMs,
  type TapLocks,
} from "@/lib/timer/tapLocks";
import type { SavedGig, Wish } from "@/lib/timer/taps";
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
  loadSetToPlay,
  loadTrail,
} from "./stageWrites";
import { createTapWriter, type TapWriter, type UnsavedTap } from "./tapWriter";
import { createTicker, type Ticker } from "./ticker";

type Gig = SavedGig & {
  locks: TapLocks;
  unsavedTap: UnsavedTap | null;
  /** How long the app was away; set while the restore prompt is up. */
  awayMs: number | null;
  /** Until the start, a curfew is only a time of day. */
  standbyCurfew?: string | null;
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

  const isStandingBy = () => session?.gig.timer.phase === "unstarted";
  const isStarted = () => session !== null && !isStandingBy();

  function publish(gig: Gig, now: Checkpoint): number {
    const { entries, performance, timer, locks } = gig;
    const moment = { timeMs: wholeMs(now), wallMs: now.wallMs };
    const slot = gig.standbyCurfew
      ? { ...performance, offStageAt: curfewAt(gig.standbyCurfew, now.wallMs) }
      : performance;
    const readout = readoutAt(entries, slot, timer, moment);
    state.setState({ live: { ...gig, readout, ...moment } });
    return Math.min(readout.changesAtMs, nextUnlockMs(locks, moment.timeMs));
  }

  function update(change: Partial<Gig>) {
    if (!session) return;
    Object.assign(session.gig, change);
    session.ticker.tick();
  }

  /** The stage shows again, perhaps under a finger. A stray Pause costs little. */
  function uncover() {
    if (!session) return;
    const { gig, ticker } = session;
    update({ locks: lockAdvance(gig.locks, wholeMs(ticker.sample())) });
  }

  function close() {
    session?.ticker.stop();
    session = null;
  }

  function show(saved: SavedGig, { type }: Wish) {
    if (!session) return;
    if (hasEnded(saved.timer.phase)) {
      close();
      const endedId = saved.performance.id;
      return state.setState({ live: null, isOnStage: false, endedId });
    }
    const { gig, ticker } = session;
    const hasEntryChanged = saved.timer.current !== gig.timer.current;
    const locks = lockAfter(gig, type, wholeMs(ticker.sample()));
    update({ ...saved, locks, unsavedTap: null });
    if (hasEntryChanged) onEntryChanged();
  }

  function open(
    { performance, entries, timer }: SavedGig,
    from: Checkpoint,
    extras: Partial<Pick<Gig, "awayMs" | "standbyCurfew">> = {},
  ) {
    close();
    const saved = { performance, entries, timer };
    const locks = lockAll(wholeMs(from));
    const gig: Gig = {
      ...saved,
      locks,
      unsavedTap: null,
      awayMs: null,
      ...extras,
    };
    const ticker = createTicker({
      clock,
      from,
      onTick: (now) => publish(gig, now),
      onReturn: uncover,
      async save(now) {
        if (isStandingBy()) return;
        await commitCheckpoint(database, performance.id, now);
        writer.settleDoubt();
      },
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
    open(running.trail, now, { awayMs: now.timeMs - running.saved.timeMs });
  }

  return {
    state,
    close,
    restore,
    uncover,

    /** Reads the trail afresh, keeping the timeline. */
    async rebuild() {
      if (!session || isStandingBy()) return;
      const trail = await loadTrail(database, session.gig.performance.id);
      if (session)
        open(trail, session.ticker.sample(), { awayMs: session.gig.awayMs });
    },

    /** Opens the stage on a set that has not begun. Nothing is written. */
    async standBy(setId: string) {
      const set = await loadSetToPlay(database, setId);
      const now = clock.read();
      const { performance, entries } = snapshotSet(set, now.wallMs, newId);
      const gig = { performance, entries, timer: unstarted(entries) };
      open(gig, { ...now, timeMs: 0 }, { standbyCurfew: set.offStageBy });
    },

    async start(setId: string, pressed: ClockReading) {
      try {
        const trail = await commitStart(database, setId, pressed.wallMs);
        const now = advance({ ...pressed, timeMs: 0 }, clock.read(), true);
        open(trail, now);
      } catch (error) {
        if (isStarted()) throw error;
        // This start, or an earlier one, may have been saved unconfirmed.
        await restore().catch(() => {});
        if (!isStarted()) throw error;
      }
    },

    /** `seq` is the one on screen. A lock judges a touch by when it began. */
    async tap(wish: Wish, seq: number, heldMs = 0) {
      if (!session) return false;
      const now = session.ticker.sample();
      const monoMs = wholeMs(now);
      const { type } = wish;
      const { awayMs, timer } = session.gig;
      if (seq !== timer.seq || (awayMs !== null && type !== "abort"))
        return false;
      if (isLocked(session.gig, type, monoMs - heldMs)) return false;
      const at = toIso(now.wallMs);
      return session.writer.write({ ...wish, id: newId(), monoMs, at });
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

    leave() {
      if (isStandingBy()) close();
      state.setState({ isOnStage: false, ...(!session && { live: null }) });
    },

    forgetEnded: () => state.setState({ endedId: null }),
  };
}
