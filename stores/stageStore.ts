import { createStore } from "zustand/vanilla";

import type { Database } from "@/db/database";
import { toIso } from "@/lib/format";
import type { PerfEntry, Performance, Trail } from "@/lib/records/performance";
import { hasEnded, move, replay, type TimerState } from "@/lib/timer/fold";
import { readoutAt, type Readout } from "@/lib/timer/readout";
import {
  isLocked,
  lockAfter,
  lockAll,
  nextUnlockMs,
  type TapLocks,
  type TapType,
} from "@/lib/timer/tapLocks";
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
  commitEvent,
  commitStart,
  loadRunning,
} from "./stageWrites";
import { createTicker, type Ticker } from "./ticker";

type Tap = { type: TapType; seq: number; monoMs: number; at: string };

type Gig = {
  performance: Performance;
  /** As planned. Their outcomes are in the database, not here. */
  entries: PerfEntry[];
  timer: TimerState;
  locks: TapLocks;
  /** A tap that could not be written, kept with its own time for Retry. */
  failedTap: Tap | null;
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
  /** The performance that ended last, whose summary follows the stage. */
  endedId: string | null;
};

export type StageStore = ReturnType<typeof createStageStore>;

/** The live performance. Every command commits first and publishes second. */
export function createStageStore(
  database: Database,
  clock: Clock,
  onEntryEnded: () => void,
) {
  const state = createStore<StageState>(() => ({
    live: null,
    isOnStage: false,
    endedId: null,
  }));
  let session: { gig: Gig; ticker: Ticker } | null = null;
  let isWriting = false;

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

  function open(trail: Trail, from: Checkpoint, awayMs: number | null) {
    const { performance, entries, events } = trail;
    const gig: Gig = {
      performance,
      entries,
      timer: replay(entries, events).state,
      locks: lockAll(wholeMs(from)),
      failedTap: null,
      awayMs,
    };
    close();
    const ticker = createTicker({
      clock,
      from,
      onTick: (now) => publish(gig, now),
      save: (now) => commitCheckpoint(database, performance.id, now),
    });
    session = { gig, ticker };
    ticker.tick();
    state.setState({ isOnStage: true, endedId: null });
  }

  /** Locks the buttons, which may have come up under a finger. */
  function enter() {
    if (!session) return;
    update({ awayMs: null, locks: lockAll(wholeMs(session.ticker.sample())) });
    state.setState({ isOnStage: true });
  }

  function show(timer: TimerState, change: Partial<Gig> = {}) {
    if (!session) return;
    if (!hasEnded(timer.phase)) return update({ ...change, timer });
    const endedId = session.gig.performance.id;
    close();
    state.setState({ live: null, isOnStage: false, endedId });
  }

  async function write(tap: Tap, now: Checkpoint) {
    // A tap made during a write saw the state before it, so it is stale too.
    if (!session || isWriting || tap.seq !== session.gig.timer.seq) return;
    const { performance, entries, timer, locks } = session.gig;
    const next = move(entries, timer, tap);
    if (!next) return;
    const event = {
      ...tap,
      id: newId(),
      performanceId: performance.id,
      entryPosition: next.entryPosition,
    };
    isWriting = true;
    const written = await commitEvent(database, event, next, now).catch(
      () => null,
    );
    isWriting = false;
    if (!session) return;
    if (!written) return update({ failedTap: tap });
    show(written, {
      failedTap: null,
      locks: lockAfter(locks, tap.type, wholeMs(session.ticker.sample())),
    });
    if (written.position > timer.position) onEntryEnded();
  }

  return {
    state,
    close,

    /** At launch: brings a running performance back, behind the prompt. */
    async restore() {
      const running = await loadRunning(database);
      if (!running) return;
      const now = afterLaunch(running.saved, clock.read());
      open(running.trail, now, now.timeMs - running.saved.timeMs);
    },

    /** Reads the trail afresh, keeping the timeline. */
    async rebuild() {
      const running = await loadRunning(database);
      if (!running || !session) return;
      const { performance, entries, events } = running.trail;
      show(replay(entries, events).state, { performance, entries });
    },

    async start(setId: string, pressed: ClockReading) {
      const trail = await commitStart(database, setId, pressed.wallMs);
      open(trail, advance({ ...pressed, timeMs: 0 }, clock.read(), true), null);
    },

    /** `seq` is the one on screen. A lock judges a touch by when it began. */
    async tap(type: TapType, seq: number, heldMs = 0) {
      if (!session) return;
      const now = session.ticker.sample();
      const monoMs = wholeMs(now);
      const { locks, awayMs } = session.gig;
      if (awayMs !== null && type !== "abort") return;
      if (isLocked(locks, type, monoMs - heldMs)) return;
      await write({ type, seq, monoMs, at: toIso(now.wallMs) }, now);
    },

    async retry() {
      if (!session?.gig.failedTap) return;
      await write(session.gig.failedTap, session.ticker.sample());
    },

    /** Back to stage, and the restore prompt's Resume. It writes no event. */
    enter,
    leave: () => state.setState({ isOnStage: false }),
    forgetEnded: () => state.setState({ endedId: null }),
  };
}
