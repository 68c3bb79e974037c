import { sumBy } from "./collections";

/** How many of a song's newest completed plays count. */
export const PLAYS_CONSIDERED = 8;
const FEWEST_PLAYS = 3;

export type UsualLength = { sec: number; plays: number; leftOut: number };

function median(values: number[]) {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (
    ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2
  );
}

/** The mean of the plays, without those that were plainly a wrong tap. */
export function usualLength(playsSec: number[]): UsualLength | null {
  if (playsSec.length < FEWEST_PLAYS) return null;
  const medianSec = median(playsSec);
  const kept = playsSec.filter(
    (sec) => sec >= medianSec / 2 && sec <= medianSec * 2,
  );
  return {
    sec: Math.round(sumBy(kept, (sec) => sec) / kept.length),
    plays: playsSec.length,
    leftOut: playsSec.length - kept.length,
  };
}
