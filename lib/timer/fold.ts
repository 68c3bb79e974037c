import { LIMITS } from "@/constants/limits";
import { sumBy } from "@/lib/collections";
import type { EventType, PerfEvent } from "@/lib/records/performance";
import {
  activeMsAt,
  endedCount,
  type EntryResult,
  type Phase,
  type Plan,
  type TimerState,
} from "./state";
import { prepend, splitAt, splitAtNext, withFirst } from "./waiting";

type Event = Pick<PerfEvent, "type" | "monoMs" | "at" | "targetPosition">;

/**
 * What an event does to a copy of the state, whose clocks have been brought up
 * to it. False if it cannot. `waitMs` is the time spent with nothing to play.
 */
type Effect = (
  state: TimerState,
  context: { plan: Plan; target: number; waitMs: number },
) => boolean;

const PLAYING: Phase[] = ["running", "paused"];
const LIVE: Phase[] = [...PLAYING, "done"];

const RULES: Record<
  EventType,
  { from: Phase[]; effect: Effect; hasTarget?: true }
> = {
  start: { from: ["unstarted"], effect: enter("running") },
  pause: { from: ["running"], effect: enter("paused") },
  resume: { from: ["paused"], effect: enter("running") },
  skip: { from: PLAYING, effect: endEntry("skipped") },
  complete_entry: { from: PLAYING, effect: endEntry("completed") },
  finish: { from: ["done"], effect: enter("completed") },
  abort: { from: LIVE, effect: enter("aborted") },
  undo: { from: LIVE, effect: undo },
  play_now: { from: LIVE, effect: playNow, hasTarget: true },
  play_next: { from: LIVE, effect: playNext, hasTarget: true },
  drop: { from: LIVE, effect: markDropped(true), hasTarget: true },
  keep: { from: LIVE, effect: markDropped(false), hasTarget: true },
  add: { from: LIVE, effect: add, hasTarget: true },
};

function enter(phase: Phase): Effect {
  return (state) => {
    state.phase = phase;
    return true;
  };
}

function countLater(
  state: TimerState,
  plan: Plan,
  position: number,
  by: 1 | -1,
) {
  state.laterCount += by;
  state.laterSec += by * (plan[position]?.plannedSec ?? 0);
}

function putFirst(state: TimerState, plan: Plan, position: number) {
  state.waiting = withFirst(position, state.waiting);
  countLater(state, plan, position, 1);
}

/** Makes the first waiting entry that is not dropped current. */
function moveOn(state: TimerState, plan: Plan) {
  const next = splitAtNext(state.waiting);
  state.current = next?.entry.position ?? null;
  if (!next) return false;
  state.waiting = prepend(next.ahead, next.entry.rest);
  countLater(state, plan, next.entry.position, -1);
  return true;
}

function overtakeLastEnded(state: TimerState) {
  state.lastEnded &&= { ...state.lastEnded, isOvertaken: true };
}

function endEntry(outcome: EntryResult["outcome"]): Effect {
  return (state, { plan }) => {
    if (state.current === null) return false;
    const playedMs = state.playedMs + state.activeMs;
    state.lastEnded = {
      result: {
        position: state.current,
        outcome,
        // Rounding the running total makes the entries add up to the set's length.
        actualSec:
          Math.round(playedMs / 1000) - Math.round(state.playedMs / 1000),
        playedOrder: endedCount(state),
      },
      activeMs: state.activeMs,
      endedMs: state.lastEventMs,
      endedAt: state.lastEventAt,
      wasPaused: state.phase === "paused",
      isOvertaken: false,
      before: state.lastEnded,
    };
    state.playedMs = playedMs;
    state.activeMs = 0;
    if (!moveOn(state, plan)) state.phase = "done";
    return true;
  };
}

function undo(...[state, { plan, waitMs }]: Parameters<Effect>) {
  const ended = state.lastEnded;
  if (!ended) return false;
  if (state.current === null) {
    state.phase = ended.wasPaused ? "paused" : "running";
    state[ended.wasPaused ? "pausedMs" : "activeMs"] += waitMs;
  } else {
    putFirst(state, plan, state.current);
  }
  state.current = ended.result.position;
  state.lastEnded = ended.before;
  state.activeMs += ended.activeMs;
  state.playedMs -= ended.activeMs;
  return true;
}

function playNext(...[state, { plan, target }]: Parameters<Effect>) {
  const found = splitAt(state.waiting, ({ position }) => position === target);
  if (!found) return false;
  state.waiting = prepend(found.ahead, found.entry.rest);
  if (!found.entry.isDropped) countLater(state, plan, target, -1);
  putFirst(state, plan, target);
  return true;
}

function playNow(...[state, context]: Parameters<Effect>) {
  const displaced = state.current;
  if (!playNext(state, context)) return false;
  // With nothing current, this is an encore like any other.
  if (displaced === null) return true;
  moveOn(state, context.plan);
  putFirst(state, context.plan, displaced);
  overtakeLastEnded(state);
  return true;
}

function markDropped(isDropped: boolean): Effect {
  return (state, { plan, target }) => {
    const found = splitAt(state.waiting, ({ position }) => position === target);
    if (!found || found.entry.isDropped === isDropped) return false;
    state.waiting = prepend(found.ahead, { ...found.entry, isDropped });
    countLater(state, plan, target, isDropped ? -1 : 1);
    return true;
  };
}

function add(...[state, { plan, target }]: Parameters<Effect>) {
  const isNew = target === state.entryCount && target < plan.length;
  if (!isNew || target >= LIMITS.entriesPerSet) return false;
  state.entryCount += 1;
  putFirst(state, plan, target);
  return true;
}

/** Before the start, with the first `entryCount` entries of the plan. */
export function unstarted(plan: Plan, entryCount = plan.length): TimerState {
  const later = plan.slice(1, entryCount);
  return {
    phase: "unstarted",
    seq: 0,
    lastEventMs: 0,
    lastEventAt: "",
    current: entryCount > 0 ? 0 : null,
    waiting: prepend(
      later.map((_, index) => ({ position: index + 1, isDropped: false })),
      null,
    ),
    lastEnded: null,
    entryCount,
    laterCount: later.length,
    laterSec: sumBy(later, (entry) => entry.plannedSec),
    activeMs: 0,
    playedMs: 0,
    pausedMs: 0,
  };
}

/** Applies one event, or returns null if the move is not allowed. */
export function move(
  plan: Plan,
  before: TimerState,
  { type, monoMs, at, targetPosition }: Event,
): TimerState | null {
  const { from, effect, hasTarget = false } = RULES[type];
  if (!from.includes(before.phase)) return null;
  if (hasTarget !== (targetPosition !== null)) return null;
  if (monoMs < before.lastEventMs) return null;
  if (type === "start" && (monoMs !== 0 || before.current === null))
    return null;

  const waitMs = monoMs - before.lastEventMs;
  const state: TimerState = {
    ...before,
    seq: before.seq + 1,
    lastEventMs: monoMs,
    lastEventAt: at,
    activeMs: activeMsAt(before, monoMs),
    pausedMs: before.pausedMs + (before.phase === "paused" ? waitMs : 0),
  };
  if (!effect(state, { plan, target: targetPosition ?? -1, waitMs }))
    return null;

  const isEncore = state.phase === "done" && moveOn(state, plan);
  if (isEncore) {
    state.phase = "running";
    state.pausedMs += waitMs;
    overtakeLastEnded(state);
  }
  return state;
}

/** How many entries the set had at the start. The rest were added on stage. */
export const startingCount = (plan: Plan, events: readonly Event[]) =>
  plan.length - events.filter(({ type }) => type === "add").length;

/** Folds a whole trail. Throws, naming the event, if it breaks a rule. */
export function replay(plan: Plan, events: readonly PerfEvent[]): TimerState {
  let state = unstarted(plan, startingCount(plan, events));
  for (const event of events) {
    const follows =
      event.seq === state.seq && event.entryPosition === state.current;
    const next = follows ? move(plan, state, event) : null;
    if (!next) {
      throw new Error(
        `Event ${event.seq} (${event.type}) cannot follow the events before it.`,
      );
    }
    state = next;
  }
  return state;
}
