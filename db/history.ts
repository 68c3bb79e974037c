import { Refusal } from "@/lib/errors";
import type {
  EffectiveEntry,
  PerformanceDetail,
  PerformanceSummary,
} from "@/lib/records/history";
import type { Correction } from "@/lib/records/performance";
import { instantAfter } from "@/lib/records/revision";
import { reviewEntries, stageTimesOf } from "@/lib/review";
import type { Period, PeriodTotals } from "@/lib/stats";
import type { Sql } from "./database";
import { insertRows } from "./rows";
import { getReplayedTrail } from "./trail";

const IN_PERIOD =
  "julianday(startedAt) >= julianday(?) AND julianday(startedAt) < julianday(?)";

const OLDEST_FIRST = "ORDER BY julianday(at), id";

/** Ended performances, newest first. */
export function listPerformances(sql: Sql, limit: number, period?: Period) {
  return sql.getAllAsync<PerformanceSummary>(
    `SELECT * FROM performanceSummaries ${period ? `WHERE ${IN_PERIOD}` : ""}
     ORDER BY julianday(startedAt) DESC LIMIT ?`,
    period ? [period.since, period.until, limit] : [limit],
  );
}

/** Null when the period holds no performance. */
export function getPeriodTotals(sql: Sql, { since, until }: Period) {
  return sql.getFirstAsync<PeriodTotals>(
    `SELECT count(*) AS count, sum(status = 'aborted') AS abortedCount,
       sum(plannedSec) AS plannedSec, sum(actualSec) AS actualSec,
       sum(skippedCount) AS skippedCount,
       max(max(plannedSec, actualSec)) AS longestSec
     FROM performanceSummaries WHERE ${IN_PERIOD} HAVING count(*) > 0`,
    [since, until],
  );
}

export async function getPerformanceDetail(
  sql: Sql,
  id: string,
): Promise<PerformanceDetail | null> {
  const summary = await sql.getFirstAsync<PerformanceSummary>(
    "SELECT * FROM performanceSummaries WHERE id = ?",
    [id],
  );
  if (!summary) return null;
  const entries = await sql.getAllAsync<EffectiveEntry>(
    "SELECT * FROM effectiveEntries WHERE performanceId = ? ORDER BY position",
    [id],
  );
  const { events, timer } = await getReplayedTrail(sql, id);
  const corrections = await sql.getAllAsync<Correction>(
    `SELECT * FROM corrections WHERE performanceId = ? ${OLDEST_FIRST}`,
    [id],
  );
  return {
    ...summary,
    entries: reviewEntries(entries, events, timer),
    events,
    corrections,
    ...stageTimesOf(summary, entries, timer),
  };
}

export function getAllCorrections(sql: Sql) {
  return sql.getAllAsync<Correction>(
    `SELECT * FROM corrections ${OLDEST_FIRST}`,
    [],
  );
}

export async function addCorrection(
  sql: Sql,
  fields: Pick<Correction, "id" | "perfEntryId" | "newSec" | "reason">,
  nowMs: number,
) {
  const entry = await sql.getFirstAsync<EffectiveEntry>(
    "SELECT * FROM effectiveEntries WHERE id = ?",
    [fields.perfEntryId],
  );
  if (!entry || entry.effectiveSec === null) {
    throw new Refusal("Only a completed or skipped entry can be corrected.");
  }
  const correction: Correction = {
    ...fields,
    performanceId: entry.performanceId,
    oldSec: entry.effectiveSec,
    at: instantAfter(entry.correctedAt, nowMs),
  };
  await insertRows(sql, "corrections", [correction]);
}

/** Its entries, events and corrections go with it. */
export async function deletePerformance(sql: Sql, id: string) {
  await sql.runAsync("DELETE FROM performances WHERE id = ?", [id]);
}
