import { toIso } from "@/lib/format";

const MINUTE_MS = 60_000;
const DAY_MINUTES = 1440;
/** A curfew missed by less than this is tonight's, not tomorrow's. */
const LOOK_BACK_MS = 4 * 60 * MINUTE_MS;
/** Clocks change only on a quarter of an hour. */
const STEP_MINUTES = 15;

function minuteOfDay(wallMs: number) {
  const date = new Date(wallMs);
  return date.getHours() * 60 + date.getMinutes();
}

const minutesFrom = (from: number, to: number) =>
  (to - from + DAY_MINUTES) % DAY_MINUTES;

/** When the local clock first reads `offStageBy` (HH:mm), or jumps past it. */
export function curfewAt(offStageBy: string | null, startWallMs: number) {
  if (offStageBy === null) return null;
  const wanted =
    Number(offStageBy.slice(0, 2)) * 60 + Number(offStageBy.slice(3));
  let wallMs = Math.floor((startWallMs - LOOK_BACK_MS) / MINUTE_MS) * MINUTE_MS;
  for (;;) {
    const reading = minuteOfDay(wallMs);
    const left = minutesFrom(reading, wanted) || DAY_MINUTES;
    wallMs +=
      Math.min(left, STEP_MINUTES - (reading % STEP_MINUTES)) * MINUTE_MS;
    const moved = minutesFrom(reading, minuteOfDay(wallMs));
    const hasGoneBack = moved > DAY_MINUTES / 2;
    if (moved >= left && !hasGoneBack) return toIso(wallMs);
  }
}
