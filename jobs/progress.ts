import type { Pace } from "@/lib/pace";
import { nextTurn } from "@/platform/nextTurn";

const TURN_MS = 30;
/** Coarse, because a screen reader speaks each change. */
const PERCENT_STEP = 5;

export type OnProgress = (step: string) => void;

/** Announces a step of a job. Its pace reports on it, and shares the thread. */
export function beginStep(name: string, onProgress: OnProgress): Pace {
  let turnBeganMs = performance.now();
  onProgress(`${name}…`);
  return async (done) => {
    if (performance.now() - turnBeganMs < TURN_MS) return;
    const percent = Math.floor((done * 100) / PERCENT_STEP) * PERCENT_STEP;
    onProgress(`${name}… ${percent}%`);
    await nextTurn();
    turnBeganMs = performance.now();
  };
}
