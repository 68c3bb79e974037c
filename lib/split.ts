// A forgotten tap leaves one entry far too long, and the next with almost nothing.
import type { ReviewedEntry } from "./records/history";

type Played = Pick<ReviewedEntry, "plannedSec" | "effectiveSec">;

export type Split<Entry = ReviewedEntry> = {
  first: Entry;
  second: Entry;
  totalSec: number;
  /** The first one's share of the total, as they were planned. */
  firstSec: number;
};

export const SPLIT_REASON = "Forgot to tap";

/** `entries` are in the order played. */
export function findSplits<Entry extends Played>(entries: Entry[]) {
  return entries.flatMap((first, index): Split<Entry>[] => {
    const second = entries[index + 1];
    if (first.effectiveSec === null || !second || second.effectiveSec === null)
      return [];
    const ranOver =
      first.effectiveSec - first.plannedSec > second.plannedSec / 2;
    if (!ranOver || second.effectiveSec >= second.plannedSec / 4) return [];
    const totalSec = first.effectiveSec + second.effectiveSec;
    const share = first.plannedSec / (first.plannedSec + second.plannedSec);
    return [
      { first, second, totalSec, firstSec: Math.round(totalSec * share) },
    ];
  });
}
