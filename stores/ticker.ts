import {
  advance,
  isSaveDue,
  type Checkpoint,
  type SavedCheckpoint,
} from "@/lib/timer/timeline";
import type { Clock } from "@/platform/clock";

type Options = {
  clock: Clock;
  from: Checkpoint;
  /** Draws the moment, and returns when on the timeline to be called next. */
  onTick(now: Checkpoint): number;
  /** The app is in front again, and the timeline has caught up. */
  onReturn(): void;
  save(now: Checkpoint): Promise<void>;
};

export type Ticker = ReturnType<typeof createTicker>;

/** Keeps one performance's timeline: samples the clocks, wakes and saves. */
export function createTicker({ clock, from, onTick, onReturn, save }: Options) {
  let now = from;
  /** Null when a save is owed. */
  let saved: SavedCheckpoint | null = null;
  let isActive = clock.isAppActive();
  let cancelWake = () => {};

  function sample(): Checkpoint {
    now = advance(now, clock.read(), !isActive);
    return now;
  }

  function tick() {
    cancelWake();
    const wakeAtMs = onTick(sample());
    cancelWake = clock.wakeAfter(Math.ceil(wakeAtMs - now.timeMs), tick);
    if (saved && !isSaveDue(saved, now)) return;
    saved = now;
    save(now).catch(() => {
      saved = null;
    });
  }

  const stopWatching = clock.onAppActiveChange((isNowActive) => {
    saved = null;
    // The step that ends here belongs to the old state.
    tick();
    isActive = isNowActive;
    if (isActive) onReturn();
  });

  return {
    sample,
    tick,
    stop() {
      cancelWake();
      stopWatching();
    },
  };
}
