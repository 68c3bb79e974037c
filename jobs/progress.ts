import type { Pace } from "@/lib/pace";
import { nextTurn } from "@/platform/nextTurn";

/** A tap may have to wait for one turn, and its answer for another. */
const TURN_MS = 10;
/** Coarse, because a screen reader speaks each change. */
const PERCENT_STEP = 5;

export type OnProgress = (step: string) => void;

/**
 * Announces a step of a job. Its pace reports on it, and shares the thread.
 * Between turns it also awaits `giveWay`: a transaction of many calls would
 * otherwise wait a turn for each of them.
 */
export function beginStep(
  name: string,
  onProgress: OnProgress,
  giveWay?: () => Promise<unknown>,
): Pace {
  let turnBeganMs = performance.now();
  onProgress(`${name}…`);
  return async (done) => {
    if (performance.now() - turnBeganMs < TURN_MS) return;
    const percent = Math.floor((done * 100) / PERCENT_STEP) * PERCENT_STEP;
    onProgress(`${name}… ${percent}%`);
    await nextTurn();
    await giveWay?.();
    turnBeganMs = performance.now();
  };
}
