import dayjs from "dayjs";

import type { Totals } from "./records/history";

export const WINDOW_DAYS = [7, 30, 90] as const;

/** From `since`, up to but not including `until`. */
export type Period = { since: string; until: string };

export type PeriodTotals = Totals & {
  count: number;
  abortedCount: number;
  /** The longest planned or actual time of any one performance. */
  longestSec: number;
};

/** When the local day began, and how much of it is left. */
export function dayOf(nowMs: number) {
  const { since, until } = lastDays(1, nowMs);
  return { startMs: Date.parse(since), leftMs: Date.parse(until) - nowMs };
}

/** Today and the days before it, from local midnight to local midnight. */
export function lastDays(days: number, nowMs: number): Period {
  const midnight = (daysAhead: number) =>
    dayjs(nowMs).add(daysAhead, "day").startOf("day").toISOString();
  return { since: midnight(1 - days), until: midnight(1) };
}

/** Per performance. Halves round away from zero, so early and late are alike. */
export function meanDifferenceSec({
  actualSec,
  plannedSec,
  count,
}: PeriodTotals) {
  const mean = (actualSec - plannedSec) / count;
  return Math.sign(mean) * Math.round(Math.abs(mean));
}

const TICK_STEPS_SEC = [5, 15, 30, 60, 120, 300, 600, 900, 1200, 1800, 2700];

/** Four round ticks from 0 that span `longestSec`. */
export function axisTicks(longestSec: number): number[] {
  const leastSec = longestSec / 3;
  const stepSec =
    TICK_STEPS_SEC.find((step) => step >= leastSec) ??
    Math.ceil(leastSec / 3600) * 3600;
  return [0, 1, 2, 3].map((index) => index * stepSec);
}
