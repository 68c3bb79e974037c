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
