import { batches, groupBy } from "./collections";

/**
 * A long job awaits this between pieces, with the share of its work that is
 * done, from 0 to 1. The caller may show that, and let other work run.
 */
export type Pace = (done: number) => Promise<void>;

export const unpaced: Pace = async () => {};

/** For a job that handles `total` things, and says how many after each piece. */
export function counting(pace: Pace, total: number) {
  let done = 0;
  return (count: number) => pace((done += count) / (total || 1));
}

export type Tick = ReturnType<typeof counting>;

/** The pace of one part of a job. */
export const between =
  (from: number, to: number, pace: Pace): Pace =>
  (done) =>
    pace(from + done * (to - from));

/** For work of some microseconds an item. */
const LIGHT_BATCH = 500;

export async function eachInTurns<T>(
  items: readonly T[],
  tick: Tick,
  visit: (item: T) => void,
) {
  for (const batch of batches(items, LIGHT_BATCH)) {
    for (const item of batch) visit(item);
    await tick(batch.length);
  }
}

export async function filterInTurns<T>(
  items: readonly T[],
  tick: Tick,
  isKept: (item: T) => boolean,
) {
  const kept: T[] = [];
  await eachInTurns(items, tick, (item) => isKept(item) && kept.push(item));
  return kept;
}

export async function groupInTurns<T>(
  items: readonly T[],
  tick: Tick,
  keyOf: (item: T) => string,
) {
  const groups = new Map<string, T[]>();
  for (const batch of batches(items, LIGHT_BATCH)) {
    for (const [key, group] of groupBy(batch, keyOf)) {
      const earlier = groups.get(key);
      if (earlier) earlier.push(...group);
      else groups.set(key, group);
    }
    await tick(batch.length);
  }
  return groups;
}
